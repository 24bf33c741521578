import type { PropsWithChildren } from "react";
import Svg, { Path } from "react-native-svg";

import { illustrationColors } from "../../theme/colors";
import Stars from "./Stars";

type SeaSceneProps = PropsWithChildren<{ viewBoxHeight: number }>;

const STAR_POSITIONS = [
  { x: -130, y: 40 },
  { x: -50, y: 96 },
  { x: 60, y: 22 },
  { x: 132, y: 8 },
  { x: 262, y: 16 },
  { x: 344, y: 38 },
  { x: 450, y: 70 },
  { x: 530, y: 24 },
];

/** The waves extend past both sides of the 390-unit view box, so that they fill a wider window. */
function createWavePath(startX: number, y: number): string {
  return `M${startX} ${y}q50 -14 100 0${"t100 0".repeat(40)}v60H${startX}z`;
}

export default function SeaScene({ viewBoxHeight, children }: SeaSceneProps) {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 390 ${viewBoxHeight}`}
      preserveAspectRatio="xMidYMax meet"
    >
      <Stars positions={STAR_POSITIONS} />
      {children}
      <Path d={createWavePath(-1800, viewBoxHeight - 44)} fill={illustrationColors.darkBlue} />
      <Path d={createWavePath(-1830, viewBoxHeight - 24)} fill={illustrationColors.blue} />
    </Svg>
  );
}
