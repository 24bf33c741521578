import { isImageInputType } from "@scamlight/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import BackButton from "../components/BackButton";
import Button from "../components/Button";
import DeleteCheckButton from "../components/DeleteCheckButton";
import HelpButton from "../components/HelpButton";
import RejectionNotice from "../components/input/RejectionNotice";
import ScreenContainer from "../components/ScreenContainer";
import StatusMessage from "../components/StatusMessage";
import { useCheck } from "../hooks/useCheck";
import { useOpenInput } from "../hooks/useOpenInput";
import { useServices } from "../hooks/useServices";
import { getUploadPath } from "../lib/check";
import type { ScreenProps } from "../navigation/routes";
import { useRejectionReason } from "../store/rejectionStore";

export default function FailedCheckScreen({ navigation, route }: ScreenProps<"FailedCheck">) {
  const { checkId } = route.params;
  const { t } = useTranslation();
  const { imageFiles } = useServices();
  const openInput = useOpenInput();
  const check = useCheck(checkId, "failed");
  const rejectionReason = useRejectionReason(checkId);
  const [isImageMissing, setIsImageMissing] = useState(false);
  const { inputType, text } = check;

  /** Skips the local quota test, because the server does not charge for the same check twice. */
  async function retryCheck(): Promise<void> {
    try {
      const imageBase64 = isImageInputType(inputType)
        ? await imageFiles.readBase64(getUploadPath(checkId))
        : null;
      navigation.navigate("Checking", {
        checkId,
        inputType,
        text,
        imageBase64,
        thumbnailBase64: null,
      });
    } catch {
      setIsImageMissing(true);
    }
  }

  return (
    <ScreenContainer
      navigationBar={
        <>
          <BackButton />
          <HelpButton />
        </>
      }
      notice={rejectionReason !== null && <RejectionNotice reason={rejectionReason} />}
      footer={
        <>
          {isImageMissing || rejectionReason === "unreadable_image" ? (
            <Button
              icon="image"
              label={t("failure.addImageAgain")}
              onPress={() => openInput(inputType)}
            />
          ) : (
            <Button icon="refresh" label={t("common.retry")} onPress={retryCheck} />
          )}
          <DeleteCheckButton check={check} />
        </>
      }
    >
      {isImageMissing ? (
        <StatusMessage
          tone="suspicious"
          icon="image"
          title={t("failure.imageMissingTitle")}
          detail={t("failure.imageMissingDetail")}
        />
      ) : (
        <StatusMessage
          tone="suspicious"
          icon="cloud-offline"
          title={t("failure.title")}
          detail={t("failure.detail")}
        />
      )}
    </ScreenContainer>
  );
}
