import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useAnalyticsStore } from "../store/analyticsStore";
import { radii } from "../theme/tokens";
import { useAppTheme } from "../theme/useAppTheme";
import ListRow from "./ListRow";

export default function AnalyticsSwitchRow() {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const isEnabled = useAnalyticsStore((state) => !state.analyticsOptOut);
  const setAnalyticsOptOut = useAnalyticsStore((state) => state.setAnalyticsOptOut);

  return (
    <ListRow
      role="switch"
      aria-checked={isEnabled}
      icon="stats-chart-outline"
      label={t("settings.analytics")}
      onPress={() => setAnalyticsOptOut(isEnabled)}
      accessory={
        <View
          style={[
            styles.track,
            isEnabled && styles.enabledTrack,
            { backgroundColor: isEnabled ? colors.primary : colors.inputBorder },
          ]}
        >
          <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, padding: 3, width: 52 },
  enabledTrack: { alignItems: "flex-end" },
  thumb: { borderRadius: radii.pill, height: 26, width: 26 },
});
