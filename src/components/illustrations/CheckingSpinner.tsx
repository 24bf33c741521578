import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";

import { radii } from "../../theme/tokens";
import { useAppTheme } from "../../theme/useAppTheme";
import LogoImage from "./LogoImage";

const ROTATION_DURATION_MS = 1400;
const LOGO_SIZE_RATIO = 0.79;

export default function CheckingSpinner() {
  const { colors, hasSpaceForFixedFooter } = useAppTheme();
  const size = hasSpaceForFixedFooter ? 188 : 120;
  const angle = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${angle.get()}deg` }] }));

  useEffect(() => {
    angle.set(
      withRepeat(withTiming(360, { duration: ROTATION_DURATION_MS, easing: Easing.linear }), -1),
    );
  }, [angle]);

  return (
    <View aria-hidden style={[styles.container, { height: size, width: size }]}>
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg width={size} height={size} viewBox="0 0 188 188" fill="none" strokeWidth={8}>
          <Circle cx={94} cy={94} r={89} stroke={colors.border} />
          <Path d="M94 5a89 89 0 0 1 86 112" stroke={colors.primary} strokeLinecap="round" />
        </Svg>
      </Animated.View>
      <LogoImage size={size * LOGO_SIZE_RATIO} borderRadius={radii.pill} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", justifyContent: "center" },
});
