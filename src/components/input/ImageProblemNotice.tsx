import { useTranslation } from "react-i18next";

import Notice from "../Notice";

type ImageProblemNoticeProps = { problem: "emptyClipboard" | "decodeFailed" | "cameraFailed" };

export default function ImageProblemNotice({ problem }: ImageProblemNoticeProps) {
  const { t } = useTranslation();

  return (
    <Notice
      isAlert
      tone="suspicious"
      icon="alert-circle"
      title={t(`image.${problem}.title`)}
      detail={t(`image.${problem}.detail`)}
    />
  );
}
