import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import TextButton from "./TextButton";

type BackButtonProps = { label?: string; color?: string };

export default function BackButton({ label, color }: BackButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <TextButton
      icon="chevron-back"
      label={label ?? t("common.back")}
      color={color}
      onPress={navigation.goBack}
    />
  );
}
