import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";

import { durationsMs, radii } from "../../theme/tokens";

type ConfidenceBarProps = { confidence: number; color: string };

export default function ConfidenceBar({ confidence, color }: ConfidenceBarProps) {
  const filledPercent = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({ width: `${filledPercent.get()}%` }));

  useEffect(() => {
    filledPercent.set(withTiming(confidence, { duration: durationsMs.meter }));
  }, [confidence, filledPercent]);

  return (
    <View style={styles.bar}>
      <View style={[styles.track, { backgroundColor: color }]} />
      <Animated.View style={[styles.fill, { backgroundColor: color }, fillStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexBasis: 120, flexGrow: 1, height: 10 },
  track: { borderRadius: radii.pill, inset: 0, opacity: 0.26, position: "absolute" },
  fill: { borderRadius: radii.pill, height: "100%" },
});
