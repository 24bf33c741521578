/** Every recovery step, most urgent first. The wording is in the locale file under recovery.steps. */
const STEPS_BY_URGENCY = [
  "disconnectDevice",
  "callBank",
  "contactPaymentService",
  "contactGiftCardIssuer",
  "contactCryptoExchange",
  "changePassword",
  "secureAccount",
  "protectIdentity",
  "cleanDevice",
  "closePage",
  "endContact",
  "report",
] as const;

export type RecoveryStep = (typeof STEPS_BY_URGENCY)[number];

export const INCIDENTS = [
  "openedLink",
  "gaveCardDetails",
  "gavePassword",
  "sentMoney",
  "paidByGiftCardOrCrypto",
  "gaveIdentityDetails",
  "allowedRemoteAccess",
] as const;

export type Incident = (typeof INCIDENTS)[number];

const STEPS_BY_INCIDENT: Record<Incident, RecoveryStep[]> = {
  openedLink: ["closePage"],
  gaveCardDetails: ["callBank"],
  gavePassword: ["changePassword", "secureAccount"],
  sentMoney: ["callBank", "contactPaymentService"],
  paidByGiftCardOrCrypto: ["contactGiftCardIssuer", "contactCryptoExchange"],
  gaveIdentityDetails: ["protectIdentity"],
  allowedRemoteAccess: ["disconnectDevice", "callBank", "changePassword", "cleanDevice"],
};

const STEPS_FOR_EVERY_INCIDENT: RecoveryStep[] = ["endContact", "report"];

/** Merges the steps of incidents into one list, most urgent first, without repeats. */
export function getRecoverySteps(incidents: Incident[]): RecoveryStep[] {
  const steps = [
    ...incidents.flatMap((incident) => STEPS_BY_INCIDENT[incident]),
    ...STEPS_FOR_EVERY_INCIDENT,
  ];
  return STEPS_BY_URGENCY.filter((step) => steps.includes(step));
}
