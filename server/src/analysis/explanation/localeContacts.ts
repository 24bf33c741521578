import { type CountryContacts, getCountryContacts } from "@scamlight/contract";

/** Returns the contacts for the region of locale, or null if it has none or the directory lacks it. */
export function getLocaleContacts(locale: string): CountryContacts | null {
  return getCountryContacts(new Intl.Locale(locale).region ?? null);
}
