import type { Verdict } from "@scamlight/contract";
import { Circle, G, Path, Rect } from "react-native-svg";

import { illustrationColors, verdictColors } from "../../theme/colors";

type MessageBubbleProps = { x: number; y: number; verdict: Verdict };

const SYMBOL_PATHS: Record<Verdict, string> = {
  scam: "M23.5 23.5l11 11M34.5 23.5l-11 11",
  suspicious: "M29 21.5v8.5M29 36.3v.2",
  legit: "M22.5 29.5l4.5 4.5 8.5-10",
};

export default function MessageBubble({ x, y, verdict }: MessageBubbleProps) {
  const { backgroundColor, textColor } = verdictColors[verdict];

  return (
    <G transform={`translate(${x} ${y})`}>
      <Path
        d="M18 0h122a18 18 0 0 1 18 18v22a18 18 0 0 1-18 18H5a5 5 0 0 1-5-5V18A18 18 0 0 1 18 0z"
        fill={illustrationColors.white}
      />
      <Circle cx={29} cy={29} r={16} fill={backgroundColor} />
      <Path
        d={SYMBOL_PATHS[verdict]}
        fill="none"
        stroke={textColor}
        strokeWidth={3.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={56} y={18} width={86} height={8} rx={4} fill={illustrationColors.gray} />
      <Rect x={56} y={33} width={54} height={8} rx={4} fill={illustrationColors.lightGray} />
    </G>
  );
}
