import { useMemo, type PropsWithChildren } from "react";
import { useColorScheme, useWindowDimensions } from "react-native";

import { useServices } from "../hooks/useServices";
import { usePreferencesStore } from "../store/preferencesStore";
import { createTheme } from "./theme";
import { AppThemeContext } from "./useAppTheme";

const TEXT_SCALE_FACTORS = { large: 1, xlarge: 1.25 };

export default function AppThemeProvider({ children }: PropsWithChildren) {
  const { system } = useServices();
  const textScale = usePreferencesStore((state) => state.textScale);
  const appearance = usePreferencesStore((state) => state.appearance);
  const systemColorScheme = useColorScheme();
  // This also renders again when the system font scale changes.
  const { width: windowWidth, height: windowHeight } = useWindowDimensions();

  const isDark = (appearance === "system" ? systemColorScheme : appearance) === "dark";
  const fontScale = TEXT_SCALE_FACTORS[textScale] * system.getFontScale();
  const theme = useMemo(
    () => createTheme({ isDark, fontScale, windowWidth, windowHeight }),
    [isDark, fontScale, windowWidth, windowHeight],
  );

  return <AppThemeContext value={theme}>{children}</AppThemeContext>;
}
