import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { AppNavigation } from "../../navigation/routes";
import TextButton from "../TextButton";

export default function LegalLinks({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();

  return (
    <View style={styles.row}>
      <TextButton
        label={t("legal.terms.title")}
        onPress={() => navigation.navigate("Legal", { page: "terms" })}
      />
      <TextButton
        label={t("legal.privacy.title")}
        onPress={() => navigation.navigate("Legal", { page: "privacy" })}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-around" },
});
