import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { illustrationColors } from "../../theme/colors";
import { radii } from "../../theme/tokens";
import { useAppTheme } from "../../theme/useAppTheme";

/** Draws corner marks around children, in a view box of 350 by 300 units. */
export default function Viewfinder({ children }: PropsWithChildren) {
  const { headerColors } = useAppTheme();

  return (
    <View aria-hidden style={[styles.panel, { backgroundColor: headerColors.backgroundColor }]}>
      <Svg width="100%" height="100%" viewBox="0 0 350 300" style={StyleSheet.absoluteFill}>
        <Path
          d="M72 72V48a16 16 0 0 1 16-16h24M238 32h24a16 16 0 0 1 16 16v24M278 228v24a16 16 0 0 1-16 16h-24M112 268H88a16 16 0 0 1-16-16v-24"
          fill="none"
          stroke={illustrationColors.yellow}
          strokeWidth={7}
          strokeLinecap="round"
        />
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderRadius: radii.card, flexGrow: 1, maxHeight: 340, minHeight: 130 },
});
