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

const SPACE_INSIDE_NUMBER = /(?<=\d) (?=\d)/g;
const NO_BREAK_SPACE = "\u00A0";

export default function CallButton({
  phoneNumber,
  label,
  icon = "call",
  variant,
}: CallButtonProps) {
  const { t } = useTranslation();
  const { system } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const buttonLabel = label ?? t("call.button", { phoneNumber });

  return (
    <>
      <Button
        icon={icon}
        variant={variant}
        label={buttonLabel.replace(SPACE_INSIDE_NUMBER, NO_BREAK_SPACE)}
        onPress={() => system.dialNumber(phoneNumber).catch(() => setHasFailed(true))}
      />
      {hasFailed && (
        <Notice isAlert tone="suspicious" icon="keypad" title={t("call.failed", { phoneNumber })} />
      )}
    </>
  );
}
