import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/tokens";
import Typography from "./Typography";

type ScreenTitleProps = { title: string; subtitle?: string };

export default function ScreenTitle({ title, subtitle }: ScreenTitleProps) {
  return (
    <View style={styles.container}>
      <Typography role="heading" variant="title">
        {title}
      </Typography>
      {subtitle !== undefined && <Typography isMuted>{subtitle}</Typography>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.tiny, paddingVertical: spacing.tiny },
});
