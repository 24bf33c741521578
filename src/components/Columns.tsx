import { Children, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "../theme/tokens";
import { useAppTheme } from "../theme/useAppTheme";

/** Lays out its children side by side at equal widths, or stacked when text is large. */
export default function Columns({ children }: PropsWithChildren) {
  const { isSingleColumn } = useAppTheme();

  if (isSingleColumn) {
    return <View style={styles.stack}>{children}</View>;
  }
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.medium },
  row: { flexDirection: "row", gap: spacing.medium },
  column: { flex: 1 },
});
