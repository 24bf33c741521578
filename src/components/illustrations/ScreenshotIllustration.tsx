import { Circle, G, Path, Rect } from "react-native-svg";

import { illustrationColors } from "../../theme/colors";
import Viewfinder from "./Viewfinder";

export default function ScreenshotIllustration() {
  const { brightBlue, gray, lightGray, white } = illustrationColors;

  return (
    <Viewfinder>
      <Rect x={119} y={48} width={112} height={204} rx={20} fill={white} />
      <Circle cx={175} cy={78} r={12} fill={gray} />
      <Rect x={130} y={118} width={80} height={62} rx={12} fill={lightGray} />
      <Rect x={168} y={192} width={52} height={26} rx={12} fill={brightBlue} />
      <G strokeWidth={6} strokeLinecap="round">
        <Path d="M157 101h36" stroke={gray} />
        <Path d="M143 134h54M143 149h44" stroke={white} />
        <Path d="M143 164h34" stroke={brightBlue} />
      </G>
    </Viewfinder>
  );
}
