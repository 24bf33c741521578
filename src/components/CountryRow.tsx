import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { useRegion } from "../hooks/useRegion";
import type { AppNavigation } from "../navigation/routes";
import { useAppTheme } from "../theme/useAppTheme";
import ListRow from "./ListRow";
import Typography from "./Typography";

export default function CountryRow() {
  const { t } = useTranslation();
  const { colors, isSingleColumn } = useAppTheme();
  const navigation = useNavigation<AppNavigation>();
  const countryName = t(`country.names.${useRegion().country}`);

  return (
    <ListRow
      aria-label={t("country.changeLabel", { countryName })}
      icon="globe-outline"
      label={countryName}
      onPress={() => navigation.navigate("Country")}
      accessory={
        isSingleColumn ? undefined : (
          <Typography variant="bodyBold" color={colors.primary}>
            {t("common.change")}
          </Typography>
        )
      }
    />
  );
}
