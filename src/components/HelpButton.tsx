import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { AppNavigation } from "../navigation/routes";
import { useAppTheme } from "../theme/useAppTheme";
import TextButton from "./TextButton";

export default function HelpButton() {
  const { t } = useTranslation();
  const { hasSpaceForIcons } = useAppTheme();
  const navigation = useNavigation<AppNavigation>();

  return (
    <TextButton
      label={hasSpaceForIcons ? t("common.getHelp") : t("common.help")}
      onPress={() => navigation.navigate("Help")}
    />
  );
}
