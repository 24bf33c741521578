import { COUNTRY_CODES } from "@scamlight/contract";
import { useTranslation } from "react-i18next";

import BackButton from "../components/BackButton";
import ListGroup from "../components/ListGroup";
import ListRow from "../components/ListRow";
import RadioIcon from "../components/RadioIcon";
import ScreenContainer from "../components/ScreenContainer";
import ScreenTitle from "../components/ScreenTitle";
import { useRegion } from "../hooks/useRegion";
import type { ScreenProps } from "../navigation/routes";
import { usePreferencesStore, type Preferences } from "../store/preferencesStore";

const COUNTRY_OPTIONS = [...COUNTRY_CODES, "other"] as const;

export default function CountryScreen({ navigation }: ScreenProps<"Country">) {
  const { t } = useTranslation();
  const { country: selectedCountry } = useRegion();
  const setPreferences = usePreferencesStore((state) => state.setPreferences);

  function selectCountry(country: Preferences["country"]): void {
    setPreferences({ country });
    navigation.goBack();
  }

  return (
    <ScreenContainer navigationBar={<BackButton />}>
      <ScreenTitle title={t("country.title")} subtitle={t("country.subtitle")} />
      <ListGroup>
        {COUNTRY_OPTIONS.map((country) => (
          <ListRow
            key={country}
            role="radio"
            aria-checked={country === selectedCountry}
            label={t(`country.names.${country}`)}
            accessory={<RadioIcon isSelected={country === selectedCountry} />}
            onPress={() => selectCountry(country)}
          />
        ))}
      </ListGroup>
    </ScreenContainer>
  );
}
