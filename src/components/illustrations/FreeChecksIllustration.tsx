import { G, Path } from "react-native-svg";

import { illustrationColors } from "../../theme/colors";
import SeaScene from "./SeaScene";

const SHIELDS = [
  { x: 50, y: 98, scale: 0.64 },
  { x: 116, y: 78, scale: 0.78 },
  { x: 195, y: 62, scale: 1 },
  { x: 274, y: 78, scale: 0.78 },
  { x: 340, y: 98, scale: 0.64 },
];

export default function FreeChecksIllustration() {
  return (
    <SeaScene viewBoxHeight={190}>
      {SHIELDS.map(({ x, y, scale }) => (
        <G
          key={x}
          transform={`translate(${x} ${y}) scale(${scale})`}
          strokeLinecap="round"
          strokeLinejoin="round"
          strokeWidth={5}
        >
          <Path
            d="M0-37c12 6 22 9 36 11C38 6 24 27 0 37-24 27-38 6-36-26c14-2 24-5 36-11z"
            fill={illustrationColors.yellow}
            stroke={illustrationColors.yellow}
          />
          <Path d="M-13 0l9 9 18-22" fill="none" stroke={illustrationColors.navy} />
        </G>
      ))}
    </SeaScene>
  );
}
