import { Circle, G, Path, Rect } from "react-native-svg";

import { illustrationColors } from "../../theme/colors";

type LighthouseProps = {
  /** The position of the lamp's centre. At scale 1 the base is 123 units below it. */
  x: number;
  y: number;
  scale: number;
};

export default function Lighthouse({ x, y, scale }: LighthouseProps) {
  const { brightBlue, navy, white, yellow } = illustrationColors;

  return (
    <G transform={`translate(${x} ${y}) scale(${scale}) translate(-50 -37)`}>
      <Path d="M35 56h30l10 104H25z" fill={white} />
      <Path d="M33.1 76h33.8l2 21H31.1zM29 118h42l2 21H27z" fill={brightBlue} />
      <Path d="M56 56h9l10 104H61z" fill={navy} opacity={0.13} />
      <Path d="M44 160v-9a6 6 0 0 1 12 0v9z" fill={navy} />
      <Rect x={37} y={24} width={26} height={26} rx={3} fill={yellow} />
      <Circle cx={50} cy={37} r={6.5} fill={white} />
      <Rect x={28} y={48} width={44} height={9} rx={4.5} fill={white} />
      <Path
        d="M33 24 50 9l17 15z"
        fill={white}
        stroke={white}
        strokeWidth={5}
        strokeLinejoin="round"
      />
    </G>
  );
}
