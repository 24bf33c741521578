import { useState } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import type { TextVariant } from "../theme/textStyles";
import { radii, sizes, spacing } from "../theme/tokens";
import { useAppTheme } from "../theme/useAppTheme";

export type TextFieldProps = TextInputProps & {
  "aria-label": string;
  variant?: TextVariant;
  isInvalid?: boolean;
};

export default function TextField({
  variant = "explanation",
  isInvalid = false,
  style,
  ...inputProps
}: TextFieldProps) {
  const { colors, isDark, textStyles, tints } = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { lineHeight, ...fontStyle } = textStyles[variant];
  const validBorderColor = isFocused || inputProps.value ? colors.primary : colors.inputBorder;

  return (
    <TextInput
      // textStyles already includes the system font scale.
      allowFontScaling={false}
      keyboardAppearance={isDark ? "dark" : "light"}
      placeholderTextColor={colors.textMuted}
      onBlur={() => setIsFocused(false)}
      onFocus={() => setIsFocused(true)}
      style={[
        styles.input,
        fontStyle,
        // iOS misaligns a single-line input that has a line height.
        inputProps.multiline && { lineHeight, textAlignVertical: "top" },
        {
          backgroundColor: colors.surface,
          borderColor: isInvalid ? tints.scam.textColor : validBorderColor,
          color: colors.text,
        },
        style,
      ]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    borderRadius: radii.control,
    borderWidth: 2,
    minHeight: sizes.button,
    outlineStyle: "solid",
    outlineWidth: 0,
    paddingHorizontal: spacing.large,
    paddingVertical: 14,
  },
});
