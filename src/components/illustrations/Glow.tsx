import { Circle, G } from "react-native-svg";

import { illustrationColors } from "../../theme/colors";

type GlowProps = { x: number; y: number; radius: number };

export default function Glow({ x, y, radius }: GlowProps) {
  return (
    <G fill={illustrationColors.white} fillOpacity={0.07}>
      <Circle cx={x} cy={y} r={radius} />
      <Circle cx={x} cy={y} r={radius * 0.7} />
    </G>
  );
}
