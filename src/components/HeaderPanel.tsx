import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { radii } from "../theme/tokens";

type HeaderPanelProps = PropsWithChildren<{ backgroundColor: string }>;

const OVERSCROLL_HEIGHT = 1000;

export default function HeaderPanel({ backgroundColor, children }: HeaderPanelProps) {
  return (
    <View>
      {/* Fills the gap that opens above the panel when an iOS scroll view bounces. */}
      <View style={[styles.overscroll, { backgroundColor }]} />
      <View style={[styles.panel, { backgroundColor }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  overscroll: {
    height: OVERSCROLL_HEIGHT,
    position: "absolute",
    top: -OVERSCROLL_HEIGHT,
    width: "100%",
  },
  panel: {
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    overflow: "hidden",
  },
});
