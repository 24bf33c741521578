import { useTranslation } from "react-i18next";

import { usePreferencesStore } from "../../store/preferencesStore";
import Card from "../Card";
import SegmentedControl from "../SegmentedControl";
import Typography from "../Typography";

export default function DisplayCard() {
  const { t } = useTranslation();
  const textScale = usePreferencesStore((state) => state.textScale);
  const appearance = usePreferencesStore((state) => state.appearance);
  const setPreferences = usePreferencesStore((state) => state.setPreferences);

  return (
    <Card>
      <Typography role="heading" variant="bodyBold">
        {t("settings.textSize")}
      </Typography>
      <SegmentedControl
        label={t("settings.textSize")}
        options={["large", "xlarge"]}
        selectedOption={textScale}
        getOptionLabel={(option) => t(`settings.textScales.${option}`)}
        onSelect={(option) => setPreferences({ textScale: option })}
      />
      <Typography role="heading" variant="bodyBold">
        {t("settings.appearance")}
      </Typography>
      <SegmentedControl
        label={t("settings.appearance")}
        options={["system", "light", "dark"]}
        selectedOption={appearance}
        getOptionLabel={(option) => t(`settings.appearances.${option}`)}
        onSelect={(option) => setPreferences({ appearance: option })}
      />
    </Card>
  );
}
