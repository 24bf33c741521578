import type { ViewStyle } from "react-native";

import { palettes, type Palette } from "./colors";
import { createTextStyles, type TextStyles } from "./textStyles";
import { sizes, spacing } from "./tokens";

/** Breakpoints, in points divided by the font scale. */
const MIN_TWO_COLUMN_WIDTH = 300;
const MIN_WIDTH_FOR_ICONS = 190;
const MIN_HEIGHT_FOR_FIXED_FOOTER = 560;

const MAX_ICON_SCALE = 1.25;

export type AppTheme = Palette & {
  isDark: boolean;
  textStyles: TextStyles;
  /** The background and border of a card, and of a card that is selected. */
  surfaceStyles: Record<"normal" | "selected", ViewStyle>;
  iconScale: number;
  /** Tiles and button rows are stacked. */
  isSingleColumn: boolean;
  /** False when text is so large that decorative icons would make words break. */
  hasSpaceForIcons: boolean;
  /** False when a fixed footer would leave too little height for the content. */
  hasSpaceForFixedFooter: boolean;
};

type ThemeInput = { isDark: boolean; fontScale: number; windowWidth: number; windowHeight: number };

export function createTheme({
  isDark,
  fontScale,
  windowWidth,
  windowHeight,
}: ThemeInput): AppTheme {
  const contentWidth = Math.min(windowWidth - 2 * spacing.screen, sizes.maxContentWidth);
  const palette = palettes[isDark ? "dark" : "light"];
  const { border, primary, surface } = palette.colors;
  const normalSurface = { backgroundColor: surface, borderColor: border, borderWidth: 1 };

  return {
    ...palette,
    isDark,
    surfaceStyles: {
      normal: normalSurface,
      // The shadow thickens the border without moving the content.
      selected: { ...normalSurface, borderColor: primary, boxShadow: `0 0 0 1px ${primary}` },
    },
    textStyles: createTextStyles(fontScale, contentWidth),
    iconScale: Math.min(Math.max(fontScale, 1), MAX_ICON_SCALE),
    isSingleColumn: contentWidth / fontScale < MIN_TWO_COLUMN_WIDTH,
    hasSpaceForIcons: contentWidth / fontScale >= MIN_WIDTH_FOR_ICONS,
    hasSpaceForFixedFooter: windowHeight / fontScale >= MIN_HEIGHT_FOR_FIXED_FOOTER,
  };
}
