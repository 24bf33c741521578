import { Circle, Path, Rect } from "react-native-svg";

import { illustrationColors } from "../../theme/colors";
import Glow from "./Glow";
import SeaScene from "./SeaScene";

export default function PrivacyIllustration() {
  const { gray, navy, white, yellow } = illustrationColors;

  return (
    <SeaScene viewBoxHeight={250}>
      <Glow x={195} y={106} radius={104} />
      <Rect x={141} y={16} width={108} height={176} rx={22} fill={white} />
      <Rect x={177} y={28} width={36} height={8} rx={4} fill={gray} />
      <Circle cx={195} cy={106} r={37} fill={yellow} />
      <Path d="M187 102v-8a8 8 0 0 1 16 0v8" fill="none" stroke={navy} strokeWidth={3.5} />
      <Rect x={181} y={100} width={28} height={23} rx={5} fill={navy} />
    </SeaScene>
  );
}
