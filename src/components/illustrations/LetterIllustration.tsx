import { G, Path, Rect } from "react-native-svg";

import { illustrationColors } from "../../theme/colors";
import Viewfinder from "./Viewfinder";

export default function LetterIllustration() {
  const { brightBlue, gray, navy, white } = illustrationColors;

  return (
    <Viewfinder>
      <G transform="rotate(-4 175 150)" strokeLinecap="round">
        <Rect x={105} y={55} width={140} height={190} rx={9} fill={white} />
        <Rect x={121} y={72} width={28} height={28} rx={7} fill={brightBlue} />
        <Path d="M125 122h100M125 140h100M125 158h100M125 176h54" stroke={gray} strokeWidth={8} />
        <Path d="M124 220q8-20 15-7t14-5 14 2" fill="none" stroke={navy} strokeWidth={3} />
      </G>
    </Viewfinder>
  );
}
