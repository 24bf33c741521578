import { drawText } from "./svgText";

type Message = { lines: string[]; width: number; isOutgoing?: boolean };
type Palette = (typeof PALETTES)["light"];

export type Chat = {
  colorScheme: keyof typeof PALETTES;
  sender: string;
  timestamp: string;
  messages: Message[];
};

const PALETTES = {
  light: {
    screen: "#FFFFFF",
    bar: "#F6F6F8",
    bubble: "#E9E9EC",
    text: "#111114",
    muted: "#6D6D75",
  },
  dark: { screen: "#000000", bar: "#151517", bubble: "#28282B", text: "#FFFFFF", muted: "#A0A0A8" },
};
const ACCENT_COLOR = "#0A6FE8";

const SCREEN_WIDTH = 390;
const SCREEN_HEIGHT = 720;
const SCREEN_CENTER = SCREEN_WIDTH / 2;
const SCREEN_MARGIN = 16;
const FIRST_BUBBLE_TOP = 196;
const BUBBLE_GAP = 10;
const BUBBLE_PADDING = 10;
const LINE_HEIGHT = 24;

/** Returns the SVG of a messaging app's screen. */
export function drawChat({ colorScheme, sender, timestamp, messages }: Chat): string {
  const palette = PALETTES[colorScheme];
  const caption = drawText(["Text Message", timestamp], {
    x: SCREEN_CENTER,
    y: 163,
    fontSize: 12,
    color: palette.muted,
    anchor: "middle",
  });

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}">
    <rect width="100%" height="100%" fill="${palette.screen}"/>
    <rect width="100%" height="138" fill="${palette.bar}"/>
    ${drawStatusBar(palette)}
    ${drawHeader(sender, palette)}
    ${caption}
    ${drawMessages(messages, palette)}
    ${drawComposer(palette)}
  </svg>`;
}

function drawStatusBar({ text }: Palette): string {
  return `${drawText(["9:41"], { x: 36, y: 32, fontSize: 16, color: text, isBold: true })}
    <g stroke="${text}" fill="none" stroke-linecap="round">
      <path d="M284 31v-2m5 2v-4m5 4v-7m5 7v-9" stroke-width="3"/>
      <path d="M309 25a10 10 0 0 1 14 0m-11 3.2a6 6 0 0 1 8 0m-4 3v.2" stroke-width="2"/>
      <rect x="333" y="20.5" width="23" height="12" rx="3.5" opacity="0.5"/>
    </g>
    <rect x="335" y="22.5" width="16" height="8" rx="2" fill="${text}"/>`;
}

function drawHeader(sender: string, { text }: Palette): string {
  return `<path d="M30 72l-10 10 10 10" stroke="${ACCENT_COLOR}" stroke-width="2.6" fill="none"
      stroke-linecap="round" stroke-linejoin="round"/>
    <circle cx="195" cy="80" r="25" fill="#969BA7"/>
    <circle cx="195" cy="73" r="8.5" fill="white"/>
    <path d="M179 95c5-13 27-13 32 0a22 22 0 0 1-32 0" fill="white"/>
    ${drawText([sender], { x: SCREEN_CENTER, y: 126, fontSize: 14, color: text, anchor: "middle" })}`;
}

function drawMessages(messages: Message[], palette: Palette): string {
  let svg = "";
  let top = FIRST_BUBBLE_TOP;

  for (const { lines, width, isOutgoing } of messages) {
    const height = lines.length * LINE_HEIGHT + 2 * BUBBLE_PADDING;
    const left = isOutgoing ? SCREEN_WIDTH - SCREEN_MARGIN - width : SCREEN_MARGIN;
    svg += `<rect x="${left}" y="${top}" width="${width}" height="${height}" rx="20"
      fill="${isOutgoing ? ACCENT_COLOR : palette.bubble}"/>`;
    svg += drawText(lines, {
      x: left + 15,
      y: top + 28,
      fontSize: 18,
      lineHeight: LINE_HEIGHT,
      color: isOutgoing ? "white" : palette.text,
    });
    top += height + BUBBLE_GAP;
  }
  return svg;
}

function drawComposer({ bubble, muted, text }: Palette): string {
  return `<circle cx="33" cy="668" r="17" fill="${bubble}"/>
    <path d="M26 668h14m-7-7v14" stroke="${muted}" stroke-width="2" stroke-linecap="round"/>
    <rect x="62" y="650" width="312" height="36" rx="18" fill="none" stroke="${bubble}"
      stroke-width="1.5"/>
    ${drawText(["Text Message"], { x: 77, y: 674, fontSize: 16, color: muted })}
    <rect x="128" y="706" width="134" height="5" rx="2.5" fill="${text}"/>`;
}
