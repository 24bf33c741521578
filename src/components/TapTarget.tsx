import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from "react-native";

import { sizes } from "../theme/tokens";

type TapTargetProps = Omit<PressableProps, "style"> & {
  "aria-label": string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: a role, a label, a minimum size and a pressed state. */
export default function TapTarget({ role = "button", style, ...pressableProps }: TapTargetProps) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.tapTarget, minWidth: sizes.tapTarget },
  pressed: { opacity: 0.72 },
});
