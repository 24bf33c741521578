import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { useRegion } from "../../hooks/useRegion";
import type { Check } from "../../lib/check";
import { describeCheckDetails } from "../../lib/resultText";
import { verdictColors } from "../../theme/colors";
import { radii, spacing } from "../../theme/tokens";
import { useAppTheme } from "../../theme/useAppTheme";
import Icon from "../Icon";
import TapTarget from "../TapTarget";
import Typography from "../Typography";
import HistoryRowContent from "./HistoryRowContent";

type HistoryRowProps = { check: Check; onOpen: () => void; onDelete: () => void };

export default function HistoryRow({ check, onOpen, onDelete }: HistoryRowProps) {
  const { t } = useTranslation();
  const { surfaceStyles } = useAppTheme();
  const { formatLocale } = useRegion();
  const [isSwiped, setIsSwiped] = useState(false);

  const title = check.status === "done" ? t(`verdict.${check.verdict}`) : t("history.notChecked");
  const details = describeCheckDetails(check, formatLocale, t);
  const snippet = check.snippet === "" ? t("history.noText") : check.snippet;
  const retryHint = check.status === "done" ? null : t("history.tapToRetry");
  const { backgroundColor, textColor } = verdictColors.scam;

  return (
    <ReanimatedSwipeable
      containerStyle={styles.container}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <TapTarget
          aria-hidden={!isSwiped}
          aria-label={t("common.delete")}
          onPress={onDelete}
          style={[styles.deleteAction, { backgroundColor }]}
        >
          <Icon name="trash" color={textColor} />
          <Typography variant="bodyBold" color={textColor}>
            {t("common.delete")}
          </Typography>
        </TapTarget>
      )}
    >
      <TapTarget
        testID="history-row"
        aria-label={[title, details, snippet, retryHint].filter(Boolean).join(". ")}
        accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === "delete" && onDelete()
        }
        onPress={isSwiped ? undefined : onOpen}
        style={[styles.row, surfaceStyles.normal]}
      >
        <HistoryRowContent
          check={check}
          title={title}
          details={details}
          snippet={snippet}
          retryHint={retryHint}
        />
      </TapTarget>
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.medium, overflow: "visible" },
  row: { borderRadius: radii.card, paddingHorizontal: spacing.large, paddingVertical: 14 },
  deleteAction: {
    alignItems: "center",
    borderRadius: radii.card,
    justifyContent: "center",
    marginLeft: spacing.small,
    paddingHorizontal: spacing.screen,
  },
});
