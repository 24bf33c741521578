import type { Verdict } from "@scamlight/contract";

export type ColorPair = { backgroundColor: string; textColor: string };

export type HeaderColors = ColorPair & { statusBarStyle: "light" | "dark" };

export type Tone = Verdict | "primary" | "neutral";

const lightColors = {
  background: "#F4F6FB",
  surface: "#FFFFFF",
  border: "#DDE3EE",
  inputBorder: "#7C89A3",
  text: "#0F1B33",
  textMuted: "#46536B",
  primary: "#1D4ED8",
  onPrimary: "#FFFFFF",
  headerControl: "#324065",
  onHeader: "#FFFFFF",
  accent: "#FFD15C",
  onAccent: "#2B1B00",
  scrim: "#0B1220A6",
};

type Colors = typeof lightColors;

const darkColors: Colors = {
  ...lightColors,
  background: "#0B1220",
  surface: "#151F33",
  border: "#27344D",
  inputBorder: "#6B7A99",
  text: "#EEF2FA",
  textMuted: "#A9B6CE",
  primary: "#8AB0FF",
  onPrimary: "#0B1220",
  headerControl: "#354571",
  scrim: "#000000B8",
};

export type Palette = {
  colors: Colors;
  headerColors: HeaderColors;
  tints: Record<Tone, ColorPair>;
};

export const palettes: Record<"light" | "dark", Palette> = {
  light: {
    colors: lightColors,
    headerColors: {
      backgroundColor: "#10214B",
      textColor: lightColors.onHeader,
      statusBarStyle: "light",
    },
    tints: {
      primary: { backgroundColor: "#E6EDFD", textColor: lightColors.primary },
      neutral: { backgroundColor: lightColors.border, textColor: lightColors.textMuted },
      scam: { backgroundColor: "#FDECEC", textColor: "#991B1B" },
      suspicious: { backgroundColor: "#FEF4D7", textColor: "#7A4300" },
      legit: { backgroundColor: "#E3F6EC", textColor: "#065F46" },
    },
  },
  dark: {
    colors: darkColors,
    headerColors: {
      backgroundColor: "#14275A",
      textColor: darkColors.onHeader,
      statusBarStyle: "light",
    },
    tints: {
      primary: { backgroundColor: "#1B2B4F", textColor: darkColors.primary },
      neutral: { backgroundColor: darkColors.border, textColor: darkColors.textMuted },
      scam: { backgroundColor: "#3A1519", textColor: "#FFB4B0" },
      suspicious: { backgroundColor: "#38290A", textColor: "#FCD675" },
      legit: { backgroundColor: "#0D3026", textColor: "#86E3BD" },
    },
  },
};

/** The banner colours, which are the same in both themes. */
export const verdictColors: Record<Verdict, HeaderColors> = {
  scam: { backgroundColor: "#B91C1C", textColor: "#FFFFFF", statusBarStyle: "light" },
  suspicious: { backgroundColor: "#FBBF24", textColor: "#2B1B00", statusBarStyle: "dark" },
  legit: { backgroundColor: "#046C4E", textColor: "#FFFFFF", statusBarStyle: "light" },
};

export const illustrationColors = {
  navy: "#10214B",
  yellow: "#FFD15C",
  white: "#FFFFFF",
  brightBlue: "#3B6CF0",
  blue: "#2550C0",
  darkBlue: "#1B3A8A",
  gray: "#C3CDE0",
  lightGray: "#DDE3EE",
};
