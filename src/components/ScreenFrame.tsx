import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { HeaderColors } from "../theme/colors";
import { spacing } from "../theme/tokens";
import { useAppTheme } from "../theme/useAppTheme";
import ContentColumn from "./ContentColumn";

export type ScreenFrameProps = PropsWithChildren<{
  /** The buttons of the bar that stays at the top. */
  navigationBar?: ReactNode;
  /** Colours the status bar and the navigation bar to match a HeaderPanel. */
  headerColors?: HeaderColors;
}>;

/** Keeps a screen's content below the status bar and above the keyboard. */
export default function ScreenFrame({ navigationBar, headerColors, children }: ScreenFrameProps) {
  const { colors, isDark } = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home indicator, for which the content already has padding.
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.frame, { backgroundColor: colors.background }]}
    >
      <StatusBar style={headerColors?.statusBarStyle ?? (isDark ? "light" : "dark")} />
      <View style={{ backgroundColor: headerColors?.backgroundColor, paddingTop: insets.top }}>
        <ContentColumn style={styles.navigationBar}>{navigationBar}</ContentColumn>
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  navigationBar: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    paddingHorizontal: spacing.screen - spacing.small,
  },
});
