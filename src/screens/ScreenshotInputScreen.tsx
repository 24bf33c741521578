import { useTranslation } from "react-i18next";

import BackButton from "../components/BackButton";
import Button from "../components/Button";
import CheckmarkList from "../components/CheckmarkList";
import ScreenshotIllustration from "../components/illustrations/ScreenshotIllustration";
import ImagePreview from "../components/input/ImagePreview";
import ImageProblemNotice from "../components/input/ImageProblemNotice";
import PermissionDenied from "../components/input/PermissionDenied";
import ScreenContainer from "../components/ScreenContainer";
import ScreenTitle from "../components/ScreenTitle";
import TextButton from "../components/TextButton";
import { useScreenshotPicker } from "../hooks/useScreenshotPicker";
import { useImageDraftStore } from "../store/imageDraftStore";

export default function ScreenshotInputScreen() {
  const { t } = useTranslation();
  const draft = useImageDraftStore((state) => state.screenshot);
  const { isLibraryDenied, isClipboardEmpty, pickScreenshot, pasteScreenshot, openSettings } =
    useScreenshotPicker();

  const clipboardNotice = isClipboardEmpty && <ImageProblemNotice problem="emptyClipboard" />;
  const pasteButton = (
    <Button
      variant="tinted"
      icon="clipboard-outline"
      label={t("screenshot.paste")}
      onPress={pasteScreenshot}
    />
  );

  if (isLibraryDenied) {
    return (
      <PermissionDenied
        inputType="screenshot"
        onOpenSettings={openSettings}
        alternative={pasteButton}
        notice={clipboardNotice}
      />
    );
  }
  if (draft !== null && draft.status !== "failed") {
    return (
      <ImagePreview
        inputType="screenshot"
        draft={draft}
        onReplace={pickScreenshot}
        notice={clipboardNotice}
        navigationAction={
          <TextButton label={t("screenshot.pasteShort")} onPress={pasteScreenshot} />
        }
      />
    );
  }
  return (
    <ScreenContainer
      navigationBar={<BackButton />}
      notice={
        clipboardNotice ||
        (draft?.status === "failed" && <ImageProblemNotice problem="decodeFailed" />)
      }
      footer={
        <>
          <Button icon="images" label={t("screenshot.choose")} onPress={pickScreenshot} />
          {pasteButton}
        </>
      }
    >
      <ScreenTitle title={t("screenshot.title")} subtitle={t("screenshot.subtitle")} />
      <ScreenshotIllustration />
      <CheckmarkList items={t("screenshot.tips", { returnObjects: true })} />
    </ScreenContainer>
  );
}
