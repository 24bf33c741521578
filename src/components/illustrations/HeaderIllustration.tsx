import Svg, { Path } from "react-native-svg";

import { illustrationColors } from "../../theme/colors";
import Glow from "./Glow";
import Lighthouse from "./Lighthouse";
import Stars from "./Stars";

type HeaderIllustrationProps = { height: number };

const VIEW_BOX_WIDTH = 750;
const VIEW_BOX_HEIGHT = 176;
/** The beam and the shore continue past the content column, up to the edge of a tablet. */
const OVERFLOW_WIDTH = 600;

const STAR_POSITIONS = [
  { x: 12, y: 14 },
  { x: 128, y: 12 },
  { x: 28, y: 104 },
  { x: 134, y: 100 },
];

export default function HeaderIllustration({ height }: HeaderIllustrationProps) {
  const scale = height / VIEW_BOX_HEIGHT;

  return (
    <Svg
      aria-hidden
      width={VIEW_BOX_WIDTH * scale}
      height={height}
      viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      style={{ marginRight: -OVERFLOW_WIDTH * scale }}
    >
      <Stars positions={STAR_POSITIONS} />
      <Glow x={86} y={56} radius={50} />
      <Path d="M104 51 750 -130v372L104 61z" fill={illustrationColors.yellow} />
      <Lighthouse x={86} y={56} scale={0.86} />
      <Path
        d="M20 176c24-12 46-17 72-17 40 0 60 11 110 11s80-9 140-9 120 9 200 9 140-7 208-7v13z"
        fill={illustrationColors.blue}
      />
    </Svg>
  );
}
