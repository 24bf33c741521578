import { Circle, Path, Rect } from "react-native-svg";

import { illustrationColors } from "../../theme/colors";
import Glow from "./Glow";
import SeaScene from "./SeaScene";

export default function PrivacyIllustration() {
  const { gray, navy, white, yellow } = illustrationColors;

  return (
    <SeaScene viewBoxHeight={250}>
      <Glow x={195} y={110} radius={104} />
      <Rect x={141} y={24} width={108} height={200} rx={22} fill={white} />
      <Rect x={177} y={36} width={36} height={8} rx={4} fill={gray} />
      <Circle cx={195} cy={116} r={37} fill={yellow} />
      <Path d="M187 112v-8a8 8 0 0 1 16 0v8" fill="none" stroke={navy} strokeWidth={3.5} />
      <Rect x={181} y={110} width={28} height={23} rx={5} fill={navy} />
    </SeaScene>
  );
}
