import { StyleSheet, Text, type TextProps } from "react-native";

import type { TextVariant } from "../theme/textStyles";
import { useAppTheme } from "../theme/useAppTheme";

type TypographyProps = TextProps & {
  variant?: TextVariant;
  color?: string;
  isMuted?: boolean;
  isCentered?: boolean;
};

export default function Typography({
  variant = "body",
  color,
  isMuted = false,
  isCentered = false,
  style,
  ...textProps
}: TypographyProps) {
  const { colors, textStyles } = useAppTheme();
  const defaultColor = isMuted ? colors.textMuted : colors.text;

  return (
    <Text
      // textStyles already includes the system font scale.
      allowFontScaling={false}
      style={[
        styles.text,
        textStyles[variant],
        { color: color ?? defaultColor },
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: "100%" },
  centered: { textAlign: "center" },
});
