import { useTranslation } from "react-i18next";

import type { RecoveryStep } from "../../data/recoverySteps";
import { useRegion } from "../../hooks/useRegion";
import { getStepContact } from "../../lib/stepContact";
import CallButton from "../CallButton";
import Typography from "../Typography";
import StepCard from "./StepCard";

type RecoveryStepCardProps = { step: RecoveryStep; index: number };

export default function RecoveryStepCard({ step, index }: RecoveryStepCardProps) {
  const { t } = useTranslation();
  const { contacts } = useRegion();
  const stepContact = contacts === null ? null : getStepContact(step, contacts, t);

  return (
    <StepCard index={index} title={t(`recovery.steps.${step}.title`)}>
      <Typography>{t(`recovery.steps.${step}.detail`)}</Typography>
      {stepContact !== null && <Typography>{stepContact.sentence}</Typography>}
      {stepContact?.phoneNumber !== undefined && (
        <CallButton
          variant={index === 0 ? "filled" : "tinted"}
          phoneNumber={stepContact.phoneNumber}
        />
      )}
    </StepCard>
  );
}
