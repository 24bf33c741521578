import { getLocaleContacts } from "./localeContacts";

/** Returns the first next step for emergency or self-harm content. */
export function buildEmergencyStep(locale: string): string {
  const contacts = getLocaleContacts(locale);
  if (contacts === null) {
    return "If anyone is in danger, call your local emergency services now. If you feel you can’t go on, call a crisis line or someone you trust";
  }

  const { emergency, ambulance, crisisLine } = contacts;
  const ambulanceNote = ambulance === undefined ? "" : ` (ambulance: ${ambulance.phoneNumber})`;
  return `If anyone is in danger, call the emergency services on ${emergency.phoneNumber} now${ambulanceNote}. If you feel you can’t go on, call ${crisisLine.phoneNumber} (${crisisLine.name})`;
}
