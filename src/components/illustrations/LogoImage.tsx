import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { illustrationColors } from "../../theme/colors";
import Lighthouse from "./Lighthouse";

type LogoImageProps = { size: number; borderRadius: number };

export default function LogoImage({ size, borderRadius }: LogoImageProps) {
  return (
    <View aria-hidden style={[styles.mask, { borderRadius }]}>
      <Svg width={size} height={size} viewBox="0 0 200 200">
        <Path d="M100 66 0 30v72zM100 66l100-36v72z" fill={illustrationColors.yellow} />
        <Circle cx={100} cy={66} r={31} fill={illustrationColors.navy} />
        <Lighthouse x={100} y={66} scale={1.05} />
        <Path d="M0 180q25-12 50 0t50 0 50 0 50 0v20H0z" fill={illustrationColors.blue} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  mask: { backgroundColor: illustrationColors.navy, overflow: "hidden" },
});
