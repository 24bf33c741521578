import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../theme/tokens";
import { useAppTheme } from "../../theme/useAppTheme";
import Card from "../Card";
import StepNumber from "../StepNumber";
import Typography from "../Typography";

type StepCardProps = PropsWithChildren<{ index: number; title: string }>;

export default function StepCard({ index, title, children }: StepCardProps) {
  const { hasSpaceForIcons, surfaceStyles } = useAppTheme();

  return (
    <Card style={index === 0 && surfaceStyles.selected}>
      <View
        accessible
        role="heading"
        aria-label={`${index + 1}. ${title}`}
        style={hasSpaceForIcons && styles.titleRow}
      >
        <StepNumber index={index} />
        <Typography variant="heading">{title}</Typography>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { alignItems: "center", flexDirection: "row", gap: spacing.medium },
});
