import { StyleSheet } from "react-native";

import type { IconName } from "../theme/icons";
import { spacing } from "../theme/tokens";
import { useAppTheme } from "../theme/useAppTheme";
import Icon from "./Icon";
import TapTarget from "./TapTarget";
import Typography from "./Typography";

type TextButtonProps = {
  label: string;
  onPress: () => void;
  color?: string;
  icon?: IconName;
  isDisabled?: boolean;
};

/** A compact button without a background, for navigation bars and rows of links. */
export default function TextButton({ label, onPress, color, icon, isDisabled }: TextButtonProps) {
  const { colors, hasSpaceForIcons } = useAppTheme();
  const textColor = color ?? colors.primary;

  return (
    <TapTarget
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, icon !== undefined && hasSpaceForIcons && styles.buttonWithIcon]}
    >
      {icon !== undefined && <Icon name={icon} color={textColor} size={26} />}
      <Typography variant="bodyBold" color={textColor}>
        {label}
      </Typography>
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.tiny,
    justifyContent: "center",
    maxWidth: "100%",
    paddingHorizontal: spacing.small,
  },
  buttonWithIcon: { paddingLeft: 0 },
});
