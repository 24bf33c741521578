import { useTranslation } from "react-i18next";

import type { PurchaseMessage } from "../../hooks/usePurchase";
import type { Tone } from "../../theme/colors";
import type { IconName } from "../../theme/icons";
import Notice from "../Notice";

type PurchaseNoticeProps = { message: PurchaseMessage };

const MESSAGE_APPEARANCE: Record<PurchaseMessage, { tone: Tone; icon: IconName }> = {
  pending: { tone: "primary", icon: "time" },
  unconfirmed: { tone: "primary", icon: "cloud-upload" },
  failed: { tone: "scam", icon: "alert-circle" },
  restored: { tone: "legit", icon: "checkmark-circle" },
  nothingToRestore: { tone: "suspicious", icon: "information-circle" },
  storeUnreachable: { tone: "suspicious", icon: "cloud-offline" },
};

export default function PurchaseNotice({ message }: PurchaseNoticeProps) {
  const { t } = useTranslation();

  return (
    <Notice
      isAlert
      {...MESSAGE_APPEARANCE[message]}
      title={t(`purchase.${message}.title`)}
      detail={t(`purchase.${message}.detail`)}
    />
  );
}
