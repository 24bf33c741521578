import type { FontFamily } from "./fonts";

type TextSpecification = {
  fontFamily: FontFamily;
  fontSize: number;
  lineHeightRatio: number;
  /** Caps the font size at this fraction of the content width, so that no word breaks. */
  maxWidthFraction?: number;
};

const TEXT_SPECIFICATIONS = {
  verdict: {
    fontFamily: "Figtree_800ExtraBold",
    fontSize: 42,
    lineHeightRatio: 1.2,
    maxWidthFraction: 0.136,
  },
  display: {
    fontFamily: "Figtree_800ExtraBold",
    fontSize: 34,
    lineHeightRatio: 1.18,
    maxWidthFraction: 0.136,
  },
  title: {
    fontFamily: "Figtree_800ExtraBold",
    fontSize: 30,
    lineHeightRatio: 1.18,
    maxWidthFraction: 0.136,
  },
  heading: {
    fontFamily: "Figtree_800ExtraBold",
    fontSize: 22,
    lineHeightRatio: 1.25,
    maxWidthFraction: 0.136,
  },
  explanation: { fontFamily: "Figtree_400Regular", fontSize: 20, lineHeightRatio: 1.42 },
  button: { fontFamily: "Figtree_700Bold", fontSize: 20, lineHeightRatio: 1.25 },
  body: { fontFamily: "Figtree_400Regular", fontSize: 18, lineHeightRatio: 1.42 },
  label: { fontFamily: "Figtree_600SemiBold", fontSize: 18, lineHeightRatio: 1.38 },
  bodyBold: { fontFamily: "Figtree_700Bold", fontSize: 18, lineHeightRatio: 1.35 },
  caption: { fontFamily: "Figtree_400Regular", fontSize: 16, lineHeightRatio: 1.38 },
  captionBold: { fontFamily: "Figtree_700Bold", fontSize: 16, lineHeightRatio: 1.38 },
  link: { fontFamily: "AtkinsonHyperlegibleMono_600SemiBold", fontSize: 20, lineHeightRatio: 1.4 },
  linkCaption: {
    fontFamily: "AtkinsonHyperlegibleMono_600SemiBold",
    fontSize: 16,
    lineHeightRatio: 1.5,
  },
} satisfies Record<string, TextSpecification>;

export type TextVariant = keyof typeof TEXT_SPECIFICATIONS;

export type TextStyles = Record<
  TextVariant,
  { fontFamily: FontFamily; fontSize: number; lineHeight: number }
>;

export function createTextStyles(fontScale: number, contentWidth: number): TextStyles {
  const entries = Object.entries<TextSpecification>(TEXT_SPECIFICATIONS).map(
    ([variant, { fontFamily, fontSize: baseFontSize, lineHeightRatio, maxWidthFraction = 1 }]) => {
      const fontSize = Math.min(baseFontSize * fontScale, contentWidth * maxWidthFraction);
      return [
        variant,
        { fontFamily, fontSize, lineHeight: Math.round(fontSize * lineHeightRatio) },
      ];
    },
  );
  return Object.fromEntries(entries);
}
