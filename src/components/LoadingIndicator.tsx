import { ActivityIndicator, StyleSheet, View } from "react-native";

import { spacing } from "../theme/tokens";
import { useAppTheme } from "../theme/useAppTheme";
import Typography from "./Typography";

type LoadingIndicatorProps = { label: string };

export default function LoadingIndicator({ label }: LoadingIndicatorProps) {
  const { colors } = useAppTheme();

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Typography variant="label" isMuted isCentered>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: "center",
    flexGrow: 1,
    gap: spacing.medium,
    justifyContent: "center",
    padding: spacing.small,
  },
});
