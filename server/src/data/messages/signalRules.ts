import { ALARM_RULES } from "./alarmRules";
import { CONTACT_RULES } from "./contactRules";
import { EMERGENCY_RULES } from "./emergencyRules";
import { EVERYDAY_RULES } from "./everydayRules";
import { LURE_RULES } from "./lureRules";
import { LURE_THEMES } from "./lureThemes";
import { PAYMENT_RULES } from "./paymentRules";
import { PRESSURE_RULES } from "./pressureRules";
import { REASSURANCE_RULES } from "./reassuranceRules";
import { REQUEST_RULES } from "./requestRules";
import { SENDER_RULES } from "./senderRules";
import { CHANNEL_RULES, EXPOSURE_RULES } from "./situationRules";
import { THREAT_THEMES } from "./threatThemes";
import type { SignalRule } from "./wordingRule";

/**
 * A theme is a loose vocabulary for one part of a story, for people who tell it in words that no
 * phrase expects. One theme means nothing, so a script always requires several.
 */
export const THEME_RULES = { ...THREAT_THEMES, ...LURE_THEMES };

/** A story counts only if the item's scam script uses it, so stray words in a long text add nothing. */
export const STORY_RULES = { ...ALARM_RULES, ...LURE_RULES };

/** These describe the item or its reader, so they hold inside a mention too. */
export const CONTEXT_RULES = {
  ...REASSURANCE_RULES,
  ...EVERYDAY_RULES,
  ...EXPOSURE_RULES,
  ...EMERGENCY_RULES,
  ...CHANNEL_RULES,
};

export const WORDING_RULES = {
  ...SENDER_RULES,
  ...PAYMENT_RULES,
  ...REQUEST_RULES,
  ...PRESSURE_RULES,
  ...STORY_RULES,
  ...THEME_RULES,
  ...CONTEXT_RULES,
};

export type SignalType = keyof typeof WORDING_RULES | keyof typeof CONTACT_RULES;

export const SIGNAL_RULES: Record<SignalType, SignalRule> = { ...WORDING_RULES, ...CONTACT_RULES };
