import { StyleSheet, View, type ViewProps } from "react-native";

import { sizes, spacing } from "../theme/tokens";

/** Applies the screen margin, and centres the content at a readable width on a tablet. */
export default function ContentColumn({ style, ...viewProps }: ViewProps) {
  return <View style={[styles.column, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  column: {
    alignSelf: "center",
    maxWidth: sizes.maxContentWidth + 2 * spacing.screen,
    paddingHorizontal: spacing.screen,
    width: "100%",
  },
});
