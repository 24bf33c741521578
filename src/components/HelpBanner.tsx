import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { AppNavigation } from "../navigation/routes";
import Notice from "./Notice";

type HelpBannerProps = { wording: "general" | "afterWarning" };

export default function HelpBanner({ wording }: HelpBannerProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();

  return (
    <Notice
      tone="suspicious"
      icon="help-buoy"
      title={t(`helpBanner.${wording}.title`)}
      detail={t(`helpBanner.${wording}.detail`)}
      onPress={() => navigation.navigate("Help")}
    />
  );
}
