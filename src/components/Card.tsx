import type { PropsWithChildren } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { radii, spacing } from "../theme/tokens";
import { useAppTheme } from "../theme/useAppTheme";
import Typography from "./Typography";

type CardProps = PropsWithChildren<{ title?: string; style?: StyleProp<ViewStyle> }>;

export default function Card({ title, style, children }: CardProps) {
  const { surfaceStyles } = useAppTheme();

  return (
    <View style={[styles.card, surfaceStyles.normal, style]}>
      {title !== undefined && (
        <Typography role="heading" variant="heading">
          {title}
        </Typography>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, gap: spacing.medium, padding: spacing.card },
});
