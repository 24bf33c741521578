import type { TextRange } from "@scamlight/contract";
import { StyleSheet, View } from "react-native";

import { verdictColors, type Tone } from "../../theme/colors";
import type { IconName } from "../../theme/icons";
import { radii, spacing } from "../../theme/tokens";
import { useAppTheme } from "../../theme/useAppTheme";
import Icon from "../Icon";
import Typography from "../Typography";
import HighlightedText from "./HighlightedText";

type AddressBoxProps = {
  tone: Tone;
  icon: IconName;
  label: string;
  host: string;
  deceptiveRanges?: TextRange[];
  note?: string;
};

export default function AddressBox({
  tone,
  icon,
  label,
  host,
  deceptiveRanges = [],
  note,
}: AddressBoxProps) {
  const { backgroundColor, textColor } = useAppTheme().tints[tone];

  return (
    <View accessible style={[styles.box, { backgroundColor }]}>
      <View style={styles.labelRow}>
        <Icon name={icon} color={textColor} size={19} />
        <Typography variant="captionBold" color={textColor}>
          {label}
        </Typography>
      </View>
      <HighlightedText
        variant="link"
        text={host}
        ranges={deceptiveRanges}
        highlightColors={verdictColors.scam}
      />
      {note !== undefined && <Typography variant="caption">{note}</Typography>}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    borderRadius: radii.icon,
    gap: spacing.tiny,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
  },
  labelRow: { alignItems: "center", flexDirection: "row", gap: 6 },
});
