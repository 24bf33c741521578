import { StyleSheet, View } from "react-native";

import { radii, spacing } from "../theme/tokens";
import { useAppTheme } from "../theme/useAppTheme";
import TapTarget from "./TapTarget";
import Typography from "./Typography";

type SegmentedControlProps<Value extends string> = {
  label: string;
  options: readonly Value[];
  selectedOption: Value;
  getOptionLabel: (option: Value) => string;
  onSelect: (option: Value) => void;
};

export default function SegmentedControl<Value extends string>({
  label,
  options,
  selectedOption,
  getOptionLabel,
  onSelect,
}: SegmentedControlProps<Value>) {
  const { colors, tints } = useAppTheme();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option === selectedOption;
        return (
          <TapTarget
            key={option}
            role="radio"
            aria-label={getOptionLabel(option)}
            aria-checked={isSelected}
            onPress={() => onSelect(option)}
            style={[
              styles.segment,
              { backgroundColor: isSelected ? colors.primary : tints.primary.backgroundColor },
            ]}
          >
            <Typography
              variant="bodyBold"
              color={isSelected ? colors.onPrimary : colors.primary}
              isCentered
            >
              {getOptionLabel(option)}
            </Typography>
          </TapTarget>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: spacing.small },
  segment: {
    borderRadius: radii.control,
    flexGrow: 1,
    justifyContent: "center",
    maxWidth: "100%",
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
  },
});
