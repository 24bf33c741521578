import { Circle, G } from "react-native-svg";

import { illustrationColors } from "../../theme/colors";

type StarsProps = { positions: { x: number; y: number }[] };

export default function Stars({ positions }: StarsProps) {
  return (
    <G fill={illustrationColors.white} opacity={0.55}>
      {positions.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={index % 2 === 0 ? 2 : 1.3} />
      ))}
    </G>
  );
}
