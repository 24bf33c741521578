import {
  COUNTRY_CODES,
  getCountryContacts,
  type CountryCode,
  type CountryContacts,
} from "@scamlight/contract";

import { usePreferencesStore } from "../store/preferencesStore";
import { useServices } from "./useServices";

type Region = {
  country: CountryCode | "other";
  contacts: CountryContacts | null;
  /** The phone's language with the user's region. The model answers in this locale. */
  requestLocale: string;
  /** The app's language with the user's region, for dates and prices. */
  formatLocale: string;
};

export function useRegion(): Region {
  const { system } = useServices();
  const chosenCountry = usePreferencesStore((state) => state.country);
  const deviceLocale = system.getLocale();

  const regionCode = chosenCountry === "other" ? null : (chosenCountry ?? deviceLocale.regionCode);
  const regionSuffix = regionCode ? `-${regionCode}` : "";

  return {
    country: COUNTRY_CODES.find((countryCode) => countryCode === regionCode) ?? "other",
    contacts: getCountryContacts(regionCode),
    requestLocale: deviceLocale.languageCode + regionSuffix,
    formatLocale: `en${regionSuffix}`,
  };
}
