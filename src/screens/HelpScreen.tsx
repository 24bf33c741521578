import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import BackButton from "../components/BackButton";
import Button from "../components/Button";
import IncidentOption from "../components/help/IncidentOption";
import Notice from "../components/Notice";
import ScreenContainer from "../components/ScreenContainer";
import ScreenTitle from "../components/ScreenTitle";
import { INCIDENTS, type Incident } from "../data/recoverySteps";
import type { ScreenProps } from "../navigation/routes";
import { recordEvent } from "../store/analyticsStore";
import { spacing } from "../theme/tokens";

export default function HelpScreen({ navigation }: ScreenProps<"Help">) {
  const { t } = useTranslation();
  const [incidents, setIncidents] = useState<Incident[]>([]);

  useEffect(() => recordEvent({ name: "help_opened" }), []);

  function toggleIncident(incident: Incident): void {
    setIncidents(
      incidents.includes(incident)
        ? incidents.filter((selected) => selected !== incident)
        : [...incidents, incident],
    );
  }

  return (
    <ScreenContainer
      navigationBar={<BackButton />}
      isFooterAlwaysFixed
      footer={
        <Button
          label={t("help.showSteps")}
          isDisabled={incidents.length === 0}
          onPress={() => navigation.navigate("Recovery", { incidents })}
        />
      }
    >
      <ScreenTitle title={t("help.title")} subtitle={t("help.subtitle")} />
      <Notice
        tone="scam"
        icon="call"
        title={t("help.liveCall")}
        onPress={() => navigation.navigate("LiveCall")}
      />
      <View style={styles.options}>
        {INCIDENTS.map((incident) => (
          <IncidentOption
            key={incident}
            incident={incident}
            isSelected={incidents.includes(incident)}
            onToggle={() => toggleIncident(incident)}
          />
        ))}
      </View>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.small },
});
