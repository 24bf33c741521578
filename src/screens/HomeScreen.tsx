import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import Button from "../components/Button";
import Columns from "../components/Columns";
import HelpBanner from "../components/HelpBanner";
import HomeHeader from "../components/home/HomeHeader";
import InputTile from "../components/home/InputTile";
import Notice from "../components/Notice";
import ScreenContainer from "../components/ScreenContainer";
import { useIncomingItems } from "../hooks/useIncomingItems";
import { useQuota } from "../hooks/useQuota";
import type { ScreenProps } from "../navigation/routes";
import { useAppTheme } from "../theme/useAppTheme";

export default function HomeScreen({ navigation }: ScreenProps<"Home">) {
  const { t } = useTranslation();
  const { headerColors } = useAppTheme();
  const { entitlement, isUnlimited } = useQuota();

  // Home is mounted from the end of onboarding onwards, so an incoming item waits for that.
  useIncomingItems();

  return (
    <ScreenContainer headerColors={headerColors} header={<HomeHeader />}>
      {isUnlimited && entitlement.state === "past_due" && (
        <Notice
          tone="scam"
          icon="card"
          title={t("home.paymentProblem.title")}
          detail={t("home.paymentProblem.detail")}
          onPress={() => navigation.navigate("Settings")}
        />
      )}
      <Columns>
        <InputTile inputType="screenshot" />
        <InputTile inputType="photo" />
      </Columns>
      <Columns>
        <InputTile inputType="text" />
        <InputTile inputType="link" />
      </Columns>
      <InputTile inputType="describe" isFullWidth />
      <HelpBanner wording="general" />
      <View style={styles.bottomButtons}>
        <Columns>
          <Button
            variant="tinted"
            icon="time-outline"
            label={t("history.title")}
            onPress={() => navigation.navigate("History")}
          />
          <Button
            variant="tinted"
            icon="settings-outline"
            label={t("settings.title")}
            onPress={() => navigation.navigate("Settings")}
          />
        </Columns>
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  bottomButtons: { marginTop: "auto" },
});
