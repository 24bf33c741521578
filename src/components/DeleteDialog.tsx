import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Modal, ScrollView, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { radii, spacing } from "../theme/tokens";
import { useAppTheme } from "../theme/useAppTheme";
import Button from "./Button";
import Card from "./Card";
import ContentColumn from "./ContentColumn";
import IconBadge from "./IconBadge";
import Notice from "./Notice";
import Typography from "./Typography";

type DeleteDialogProps = {
  subject: "check" | "history";
  /** If it rejects, the dialog stays open and says that the deletion failed. */
  onDelete: () => Promise<void>;
  onClose: () => void;
};

export default function DeleteDialog({ subject, onDelete, onClose }: DeleteDialogProps) {
  const { t } = useTranslation();
  const { colors, tints } = useAppTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? "none" : "fade"}
      onRequestClose={onClose}
    >
      <ScrollView
        style={{ backgroundColor: colors.scrim }}
        contentContainerStyle={[
          styles.backdrop,
          { paddingBottom: insets.bottom, paddingTop: insets.top },
        ]}
      >
        <ContentColumn>
          <Card style={styles.dialog}>
            <IconBadge isRound icon="trash" colorPair={tints.scam} />
            <Typography role="heading" variant="heading">
              {t(`deleteDialog.${subject}.title`)}
            </Typography>
            <Typography isMuted>{t(`deleteDialog.${subject}.detail`)}</Typography>
            {hasFailed && (
              <Notice isAlert tone="scam" icon="alert-circle" title={t("deleteDialog.failed")} />
            )}
            <Button
              variant="destructive"
              label={t(`deleteDialog.${subject}.confirm`)}
              onPress={() => onDelete().then(onClose, () => setHasFailed(true))}
            />
            <Button variant="tinted" label={t("common.cancel")} onPress={onClose} />
          </Card>
        </ContentColumn>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flexGrow: 1, justifyContent: "center" },
  dialog: { borderRadius: radii.header, marginVertical: spacing.large, padding: spacing.screen },
});
