// Redraws the pictures in dev/samples: npx tsx dev/server/src/samples/drawSamples.ts
import sharp from "sharp";

import { drawQrCode } from "../../../../server/src/analysis/images/testing/drawQrCode";
import { drawChat } from "./drawChat";
import { drawLetter, drawSheetOnTable } from "./drawLetter";
import {
  APPOINTMENT_CHAT,
  NEW_NUMBER_CHAT,
  PARCEL_FEE_CHAT,
  PRIZE_LETTER,
  REDELIVERY_LETTER,
  REDELIVERY_LINK,
} from "./sampleContent";
import { getSamplePath } from "./samplePath";

/** Two pixels per point, as on a phone's screen. */
const SCREENSHOT_DENSITY_DPI = 144;

async function writeScreenshot(fileName: string, svg: string): Promise<void> {
  await sharp(Buffer.from(svg), { density: SCREENSHOT_DENSITY_DPI })
    .png({ palette: true })
    .toFile(getSamplePath(fileName));
}

async function writePhoto(fileName: string, svg: string): Promise<void> {
  await sharp(Buffer.from(svg))
    .jpeg({ quality: 78, mozjpeg: true })
    .toFile(getSamplePath(fileName));
}

const qrCodePng = await drawQrCode(REDELIVERY_LINK);

await writeScreenshot("chat-light.png", drawChat(PARCEL_FEE_CHAT));
await writeScreenshot("chat-dark.png", drawChat(NEW_NUMBER_CHAT));
await writeScreenshot("appointment.png", drawChat(APPOINTMENT_CHAT));
await writePhoto("letter-tilted.jpg", drawLetter(PRIZE_LETTER));
await writePhoto("letter-qr.jpg", drawLetter({ ...REDELIVERY_LETTER, qrCodePng }));
await writePhoto("blank.jpg", drawSheetOnTable("", 3));
