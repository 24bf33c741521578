import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

import { verdictColors, type ColorPair, type Palette } from "../theme/colors";
import type { IconName } from "../theme/icons";
import { radii, sizes, spacing } from "../theme/tokens";
import { useAppTheme } from "../theme/useAppTheme";
import Icon from "./Icon";
import TapTarget from "./TapTarget";
import Typography from "./Typography";

export type ButtonVariant =
  "filled" | "tinted" | "plain" | "destructive" | "plainDestructive" | "accent" | "onHeader";

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function Button({
  label,
  onPress,
  variant = "filled",
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const theme = useAppTheme();
  const { backgroundColor, textColor } = isDisabled
    ? theme.tints.neutral
    : getVariantColors(theme)[variant];

  return (
    <TapTarget
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={textColor} />}
      {!isBusy && icon !== undefined && <Icon name={icon} color={textColor} />}
      <Typography variant="button" color={textColor} isCentered>
        {label}
      </Typography>
    </TapTarget>
  );
}

function getVariantColors({ colors, tints }: Palette): Record<ButtonVariant, ColorPair> {
  return {
    filled: { backgroundColor: colors.primary, textColor: colors.onPrimary },
    tinted: tints.primary,
    plain: { backgroundColor: "transparent", textColor: colors.primary },
    destructive: verdictColors.scam,
    plainDestructive: { backgroundColor: "transparent", textColor: tints.scam.textColor },
    accent: { backgroundColor: colors.accent, textColor: colors.onAccent },
    onHeader: { backgroundColor: colors.headerControl, textColor: colors.onHeader },
  };
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderRadius: radii.control,
    flexDirection: "row",
    gap: spacing.small,
    justifyContent: "center",
    minHeight: sizes.button,
    padding: spacing.medium,
  },
});
