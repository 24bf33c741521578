import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../theme/tokens";
import { useAppTheme } from "../theme/useAppTheme";
import Typography from "./Typography";

type StepNumberProps = { index: number };

export default function StepNumber({ index }: StepNumberProps) {
  const { colors, textStyles } = useAppTheme();
  const size = textStyles.captionBold.lineHeight + spacing.small;

  return (
    <View style={[styles.circle, { backgroundColor: colors.primary, height: size, width: size }]}>
      <Typography variant="captionBold" color={colors.onPrimary}>
        {index + 1}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", borderRadius: radii.pill, justifyContent: "center" },
});
