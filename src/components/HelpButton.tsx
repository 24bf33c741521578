import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { AppNavigation } from "../navigation/routes";
import TextButton from "./TextButton";

export default function HelpButton() {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();

  return <TextButton label={t("common.getHelp")} onPress={() => navigation.navigate("Help")} />;
}
