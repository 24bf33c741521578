import { drawText } from "./svgText";

export type Letter = {
  sender: string;
  senderAddress: string;
  brandColor: string;
  recipientLines: string[];
  heading: string;
  bodyLines: string[];
  /** Printed below the body. */
  qrCodePng?: Buffer;
  tiltDegrees: number;
};

const INK_COLOR = "#1E1E24";

/** Returns the SVG of a photo of letter, lying on a wooden table. */
export function drawLetter(letter: Letter): string {
  const { sender, senderAddress, brandColor, recipientLines, heading, bodyLines } = letter;
  const content = `
    ${drawText([sender], { x: 80, y: 130, fontSize: 50, color: brandColor, isBold: true })}
    ${drawText([senderAddress], { x: 80, y: 174, fontSize: 23, color: "#4A4A52" })}
    <rect x="80" y="202" width="780" height="5" fill="${brandColor}"/>
    ${drawText(recipientLines, { x: 80, y: 280, fontSize: 27, color: INK_COLOR })}
    ${drawText([heading], { x: 80, y: 490, fontSize: 38, color: INK_COLOR, isBold: true })}
    ${drawText(bodyLines, { x: 80, y: 565, fontSize: 28, color: INK_COLOR })}
    ${letter.qrCodePng === undefined ? "" : drawQrCodeImage(letter.qrCodePng)}`;

  return drawSheetOnTable(content, letter.tiltDegrees);
}

/** Returns the SVG of a photo of a sheet with two folds. content uses the sheet's coordinates. */
export function drawSheetOnTable(content: string, tiltDegrees: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600">
    <filter id="grain" x="0" y="0" width="1" height="1">
      <feTurbulence type="fractalNoise" baseFrequency="0.06 0.002" numOctaves="3"/>
      <feColorMatrix values="0 0 0 0 0.08  0 0 0 0 0.03  0 0 0 0 0.01  1.1 0 0 0 -0.3"/>
    </filter>
    <filter id="shadow"><feGaussianBlur stdDeviation="14"/></filter>
    <linearGradient id="folds" x2="0" y2="1">
      <stop offset="0" stop-color="#FDFCF8"/><stop offset="0.32" stop-color="#F1EFE9"/>
      <stop offset="0.322" stop-color="#FDFCF9"/><stop offset="0.66" stop-color="#F9F7F2"/>
      <stop offset="0.662" stop-color="#EFEDE7"/><stop offset="1" stop-color="#F8F6F0"/>
    </linearGradient>
    <radialGradient id="vignette" cx="0.4" cy="0.3" r="0.95">
      <stop offset="0.4" stop-opacity="0"/><stop offset="1" stop-opacity="0.22"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="#B98A5B"/>
    <rect width="100%" height="100%" filter="url(#grain)"/>
    <g transform="rotate(${tiltDegrees} 600 800) translate(130 135)">
      <rect x="8" y="16" width="940" height="1330" opacity="0.5" filter="url(#shadow)"/>
      <rect width="940" height="1330" fill="url(#folds)"/>
      ${content}
    </g>
    <rect width="100%" height="100%" fill="url(#vignette)"/>
  </svg>`;
}

function drawQrCodeImage(qrCodePng: Buffer): string {
  return `<image x="300" y="920" width="340" height="340" style="mix-blend-mode: multiply"
    opacity="0.9" href="data:image/png;base64,${qrCodePng.toString("base64")}"/>`;
}
