import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import BackButton from "../components/BackButton";
import Button from "../components/Button";
import CheckmarkList from "../components/CheckmarkList";
import LetterIllustration from "../components/illustrations/LetterIllustration";
import ImagePreview from "../components/input/ImagePreview";
import ImageProblemNotice from "../components/input/ImageProblemNotice";
import PermissionDenied from "../components/input/PermissionDenied";
import ScreenContainer from "../components/ScreenContainer";
import ScreenTitle from "../components/ScreenTitle";
import { useCamera } from "../hooks/useCamera";
import { useServices } from "../hooks/useServices";
import type { ScreenProps } from "../navigation/routes";
import { useImageDraftStore } from "../store/imageDraftStore";
import { sizes } from "../theme/tokens";

export default function PhotoInputScreen({ navigation }: ScreenProps<"PhotoInput">) {
  const { t } = useTranslation();
  const { system } = useServices();
  const draft = useImageDraftStore((state) => state.photo);
  const { isDenied, hasFailed, takePhoto } = useCamera();

  const cameraNotice = hasFailed && <ImageProblemNotice problem="cameraFailed" />;

  if (isDenied) {
    return (
      <PermissionDenied
        inputType="photo"
        onOpenSettings={system.openSettings}
        alternative={
          <Button
            variant="tinted"
            label={t("photo.useScreenshot")}
            onPress={() => navigation.replace("ScreenshotInput")}
          />
        }
      />
    );
  }
  if (draft !== null && draft.status !== "failed") {
    return (
      <ImagePreview inputType="photo" draft={draft} onReplace={takePhoto} notice={cameraNotice} />
    );
  }
  return (
    <ScreenContainer
      navigationBar={<BackButton />}
      notice={
        cameraNotice ||
        (draft?.status === "failed" && <ImageProblemNotice problem="decodeFailed" />)
      }
      isFooterAlwaysFixed
      footer={
        <Button
          icon="camera"
          label={t("photo.take")}
          onPress={takePhoto}
          style={styles.captureButton}
        />
      }
    >
      <ScreenTitle title={t("photo.title")} subtitle={t("photo.subtitle")} />
      <LetterIllustration />
      <CheckmarkList items={t("photo.tips", { returnObjects: true })} />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  captureButton: { minHeight: sizes.captureButton },
});
