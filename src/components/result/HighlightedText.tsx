import type { TextRange } from "@scamlight/contract";
import { Text, type TextStyle } from "react-native";

import { splitByRanges } from "../../lib/splitByRanges";
import type { ColorPair } from "../../theme/colors";
import type { TextVariant } from "../../theme/textStyles";
import Typography from "../Typography";

type HighlightedTextProps = {
  text: string;
  ranges: TextRange[];
  variant: TextVariant;
  highlightColors: ColorPair;
  highlightFontFamily?: TextStyle["fontFamily"];
};

export default function HighlightedText({
  text,
  ranges,
  variant,
  highlightColors,
  highlightFontFamily,
}: HighlightedTextProps) {
  const highlightStyle = {
    backgroundColor: highlightColors.backgroundColor,
    color: highlightColors.textColor,
    fontFamily: highlightFontFamily,
  };

  return (
    <Typography variant={variant}>
      {splitByRanges(text, ranges).map((segment, index) =>
        segment.isInRange ? (
          <Text key={index} testID="highlight" style={highlightStyle}>
            {segment.text}
          </Text>
        ) : (
          segment.text
        ),
      )}
    </Typography>
  );
}
