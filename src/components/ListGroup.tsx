import { Children, type PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { radii } from "../theme/tokens";
import { useAppTheme } from "../theme/useAppTheme";

/** A card of rows with a divider between each pair. */
export default function ListGroup({ children }: PropsWithChildren) {
  const { colors, surfaceStyles } = useAppTheme();

  return (
    <View style={[styles.group, surfaceStyles.normal]}>
      {Children.map(children, (row, index) => (
        <View style={index > 0 && [styles.dividedRow, { borderColor: colors.border }]}>{row}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radii.card },
  dividedRow: { borderTopWidth: 1 },
});
