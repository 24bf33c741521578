import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../hooks/useServices";
import type { IconName } from "../theme/icons";
import Button, { type ButtonVariant } from "./Button";
import Notice from "./Notice";

type CallButtonProps = {
  /** From the contact directory. Submitted or model-written numbers are never dialled. */
  phoneNumber: string;
  label?: string;
  icon?: IconName;
  variant?: ButtonVariant;
};

export default function CallButton({
  phoneNumber,
  label,
  icon = "call",
  variant,
}: CallButtonProps) {
  const { t } = useTranslation();
  const { system } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <>
      <Button
        icon={icon}
        variant={variant}
        label={label ?? t("call.button", { phoneNumber })}
        onPress={() => system.dialNumber(phoneNumber).catch(() => setHasFailed(true))}
      />
      {hasFailed && (
        <Notice isAlert tone="suspicious" icon="keypad" title={t("call.failed", { phoneNumber })} />
      )}
    </>
  );
}
