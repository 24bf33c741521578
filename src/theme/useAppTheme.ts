import { createContext, useContext } from "react";

import type { AppTheme } from "./theme";

export const AppThemeContext = createContext<AppTheme | null>(null);

export function useAppTheme(): AppTheme {
  const theme = useContext(AppThemeContext);
  if (theme === null) {
    throw new Error("useAppTheme must be called inside AppThemeProvider.");
  }
  return theme;
}
