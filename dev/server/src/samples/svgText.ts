type TextStyle = {
  x: number;
  y: number;
  fontSize: number;
  color: string;
  lineHeight?: number;
  isBold?: boolean;
  anchor?: "start" | "middle" | "end";
};

/** Fonts with identical metrics, so that the layout holds on any system. */
const FONT_FAMILY = "Liberation Sans, Arial, Helvetica";

/** Returns one SVG text element per line. y is the baseline of the first. Lines are not escaped. */
export function drawText(lines: string[], style: TextStyle): string {
  const { x, y, fontSize, color, lineHeight = fontSize * 1.45, isBold, anchor = "start" } = style;
  const elements = lines.map(
    (line, index) => `<text x="${x}" y="${y + index * lineHeight}">${line}</text>`,
  );
  return `<g font-family="${FONT_FAMILY}" font-size="${fontSize}" fill="${color}"
    font-weight="${isBold ? "bold" : "normal"}" text-anchor="${anchor}">${elements.join("")}</g>`;
}
