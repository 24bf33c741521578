import type { ReactNode } from "react";
import { StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import type { IconName } from "../theme/icons";
import { spacing } from "../theme/tokens";
import { useAppTheme } from "../theme/useAppTheme";
import Icon from "./Icon";
import TapTarget from "./TapTarget";
import Typography from "./Typography";

type ListRowProps = Pick<PressableProps, "role" | "aria-checked" | "aria-label"> & {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: string;
  /** Replaces the chevron at the end of the row. Null shows nothing there. */
  accessory?: ReactNode;
  style?: StyleProp<ViewStyle>;
};

export default function ListRow({
  label,
  onPress,
  icon,
  color,
  accessory,
  style,
  ...accessibilityProps
}: ListRowProps) {
  const { colors } = useAppTheme();

  return (
    <TapTarget
      aria-label={label}
      {...accessibilityProps}
      onPress={onPress}
      style={[styles.row, style]}
    >
      {icon !== undefined && <Icon name={icon} color={color ?? colors.primary} />}
      <Typography variant="label" color={color} style={styles.label}>
        {label}
      </Typography>
      {accessory === undefined ? (
        <Icon name="chevron-forward" color={colors.textMuted} size={22} />
      ) : (
        accessory
      )}
    </TapTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    flexDirection: "row",
    gap: spacing.medium,
    minHeight: 60,
    paddingHorizontal: spacing.large,
    paddingVertical: spacing.medium,
  },
  label: { flex: 1 },
});
