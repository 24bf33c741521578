import { Path } from "react-native-svg";

import { illustrationColors } from "../../theme/colors";
import Lighthouse from "./Lighthouse";
import MessageBubble from "./MessageBubble";
import SeaScene from "./SeaScene";

export default function WelcomeIllustration() {
  return (
    <SeaScene viewBoxHeight={400}>
      <Path
        d="M251 124 0 22a340 340 0 0 0 0 288L251 163a44 44 0 0 1 0-39z"
        fill={illustrationColors.yellow}
      />
      <Lighthouse x={292} y={142} scale={1.82} />
      <MessageBubble x={24} y={73} verdict="scam" />
      <MessageBubble x={50} y={143} verdict="suspicious" />
      <MessageBubble x={24} y={213} verdict="legit" />
    </SeaScene>
  );
}
