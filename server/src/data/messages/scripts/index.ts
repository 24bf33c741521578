import { AUTHORITY_SCRIPTS } from "./authorityScripts";
import { BILLING_SCRIPTS } from "./billingScripts";
import { BUSINESS_SCRIPTS } from "./businessScripts";
import { GENERAL_SCRIPTS } from "./generalScripts";
import { OFFER_SCRIPTS } from "./offerScripts";
import { PERSONAL_SCRIPTS } from "./personalScripts";
import type { ScamScript } from "./scamScript";

const SCRIPTS = {
  ...PERSONAL_SCRIPTS,
  ...AUTHORITY_SCRIPTS,
  ...OFFER_SCRIPTS,
  ...BUSINESS_SCRIPTS,
  ...BILLING_SCRIPTS,
  ...GENERAL_SCRIPTS,
};

export type ScamScriptName = keyof typeof SCRIPTS;

/** Of two scripts that fit an item equally well, the earlier one is chosen. */
export const SCAM_SCRIPTS: Record<ScamScriptName, ScamScript> = SCRIPTS;
