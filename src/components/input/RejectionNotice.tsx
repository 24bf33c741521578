import { useTranslation } from "react-i18next";

import type { RejectionReason } from "../../store/rejectionStore";
import type { IconName } from "../../theme/icons";
import Notice from "../Notice";

type RejectionNoticeProps = { reason: RejectionReason };

const REASON_ICONS: Record<RejectionReason, IconName> = {
  offline: "cloud-offline",
  rate_limited: "hourglass",
  unreadable_image: "eye-off",
  invalid_request: "alert-circle",
  payload_too_large: "alert-circle",
};

export default function RejectionNotice({ reason }: RejectionNoticeProps) {
  const { t } = useTranslation();

  return (
    <Notice
      isAlert
      tone="suspicious"
      icon={REASON_ICONS[reason]}
      title={t(`rejection.${reason}.title`)}
      detail={t(`rejection.${reason}.detail`)}
    />
  );
}
