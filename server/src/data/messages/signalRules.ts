import { ALARM_RULES } from "./rules/alarmRules";
import { CONTACT_RULES } from "./rules/contactRules";
import { DEAL_RULES } from "./rules/dealRules";
import { EMERGENCY_RULES, EMERGENCY_THEMES } from "./rules/emergencyRules";
import { EVERYDAY_RULES } from "./rules/everydayRules";
import { LURE_RULES } from "./rules/lureRules";
import { LURE_THEMES } from "./rules/lureThemes";
import { PAYMENT_RULES } from "./rules/paymentRules";
import { PERSONAL_ALARM_RULES } from "./rules/personalAlarmRules";
import { PERSONAL_THEMES } from "./rules/personalThemes";
import { PRESSURE_RULES } from "./rules/pressureRules";
import { REASSURANCE_RULES } from "./rules/reassuranceRules";
import { REQUEST_RULES } from "./rules/requestRules";
import { SENDER_RULES } from "./rules/senderRules";
import { CHANNEL_RULES, EXPOSURE_RULES } from "./rules/situationRules";
import { THREAT_THEMES } from "./rules/threatThemes";
import type { SignalRule } from "./rules/wordingRule";

/**
 * A theme is a loose vocabulary for one part of a story, for people who tell it in words that no
 * phrase expects. One theme means nothing, so a script always requires several.
 */
export const THEME_RULES = {
  ...THREAT_THEMES,
  ...PERSONAL_THEMES,
  ...LURE_THEMES,
  ...EMERGENCY_THEMES,
};

/** A story counts only if a scam script that matches the item uses it. */
export const STORY_RULES = {
  ...ALARM_RULES,
  ...PERSONAL_ALARM_RULES,
  ...LURE_RULES,
  ...DEAL_RULES,
};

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
