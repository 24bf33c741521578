import type { ImageInputType } from "@scamlight/contract";
import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { PreparedImage } from "../../lib/image";
import type { AppNavigation } from "../../navigation/routes";
import type { ImageDraft } from "../../store/imageDraftStore";
import { useRejectionReason } from "../../store/rejectionStore";
import { radii, spacing } from "../../theme/tokens";
import { useAppTheme } from "../../theme/useAppTheme";
import BackButton from "../BackButton";
import Button from "../Button";
import HelpButton from "../HelpButton";
import LoadingIndicator from "../LoadingIndicator";
import ScreenContainer from "../ScreenContainer";
import ScreenTitle from "../ScreenTitle";
import RejectionNotice from "./RejectionNotice";

type ImagePreviewProps = {
  inputType: ImageInputType;
  draft: ImageDraft;
  onReplace: () => void;
  notice: ReactNode;
  navigationAction?: ReactNode;
};

/** The Screenshot and Photo screens once an image has been chosen. */
export default function ImagePreview({
  inputType,
  draft,
  onReplace,
  notice,
  navigationAction,
}: ImagePreviewProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const navigation = useNavigation<AppNavigation>();
  const rejectionReason = useRejectionReason(draft.checkId);
  const isUnreadable = rejectionReason === "unreadable_image";
  const image = draft.status === "ready" ? draft.image : null;

  function submitImage({ recognizedText, base64, thumbnailBase64 }: PreparedImage): void {
    navigation.navigate("Checking", {
      checkId: draft.checkId,
      inputType,
      text: recognizedText,
      imageBase64: base64,
      thumbnailBase64,
    });
  }

  return (
    <ScreenContainer
      navigationBar={
        <>
          <BackButton />
          {rejectionReason === null ? navigationAction : <HelpButton />}
        </>
      }
      notice={notice || (rejectionReason !== null && <RejectionNotice reason={rejectionReason} />)}
      footer={
        <>
          {!isUnreadable && (
            <Button
              icon="search"
              label={t("input.check")}
              isDisabled={image === null}
              onPress={() => image !== null && submitImage(image)}
            />
          )}
          <Button
            variant={isUnreadable ? "filled" : "tinted"}
            icon={inputType === "photo" ? "camera-outline" : "images-outline"}
            label={t(`${inputType}.replace`)}
            onPress={onReplace}
          />
        </>
      }
    >
      <ScreenTitle
        title={t(`${inputType}.previewTitle`)}
        subtitle={t(`${inputType}.previewSubtitle`)}
      />
      <View style={[styles.panel, { backgroundColor: colors.border }]}>
        {image === null ? (
          <LoadingIndicator label={t("image.preparing")} />
        ) : (
          <Image
            accessible
            accessibilityLabel={t("image.previewLabel")}
            source={{ uri: `data:${image.mimeType};base64,${image.base64}` }}
            cachePolicy="none"
            contentFit="contain"
            style={styles.image}
          />
        )}
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radii.card, flexGrow: 1, minHeight: 200 },
  image: { inset: spacing.large, position: "absolute" },
});
