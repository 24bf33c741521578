import type { CountryContacts } from "@scamlight/contract";
import type { TFunction } from "i18next";

import type { RecoveryStep } from "../data/recoverySteps";
import { describeOrganization, describeReportingBody } from "./reportingAdvice";

type StepContact = { sentence: string; phoneNumber?: string };

/** Returns who helps with step in the user's country, or null if the directory names nobody. */
export function getStepContact(
  step: RecoveryStep,
  { bankLine, identityHelp, reportingBody }: CountryContacts,
  t: TFunction,
): StepContact | null {
  if (step === "callBank" && bankLine !== undefined) {
    return { sentence: t("recovery.bankLine", bankLine), phoneNumber: bankLine.phoneNumber };
  }
  if (step === "protectIdentity" && identityHelp !== undefined) {
    const organization = describeOrganization(identityHelp, t);
    return {
      sentence: t("recovery.identityHelp", { organization }),
      phoneNumber: identityHelp.phoneNumber,
    };
  }
  if (step === "report") {
    return {
      sentence: describeReportingBody(reportingBody, t),
      phoneNumber: reportingBody.phoneNumber,
    };
  }
  return null;
}
