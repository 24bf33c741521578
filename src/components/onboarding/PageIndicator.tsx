import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../../theme/tokens";
import { useAppTheme } from "../../theme/useAppTheme";

type PageIndicatorProps = { pageIndex: number };

const PAGE_COUNT = 3;

export default function PageIndicator({ pageIndex }: PageIndicatorProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  return (
    <View
      accessible
      role="img"
      aria-label={t("onboarding.progress", { pageNumber: pageIndex + 1, pageCount: PAGE_COUNT })}
      style={styles.row}
    >
      {Array.from({ length: PAGE_COUNT }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === pageIndex && styles.currentDot,
            { backgroundColor: index === pageIndex ? colors.primary : colors.inputBorder },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.small, paddingTop: spacing.small },
  dot: { borderRadius: radii.pill, height: 10, width: 10 },
  currentDot: { width: 30 },
});
