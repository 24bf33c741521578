import sharp, { type Sharp } from "sharp";
import { describe, expect, it } from "vitest";

import { decodeQrCodes } from "./decodeQrCodes";
import { createBlankImage, encodeImage } from "./testing/createImage";
import { drawQrCode } from "./testing/drawQrCode";

const LINK = "https://parking.example/pay";
const QR_CODE = await drawQrCode(LINK);
const { signal } = new AbortController();

async function decodeImage(image: Sharp): Promise<string[]> {
  return decodeQrCodes(await encodeImage(image), signal);
}

describe("decodeQrCodes", () => {
  it.each([
    ["a grayscale PNG", sharp(QR_CODE).toColorspace("b-w")],
    ["a 16-bit PNG", sharp(QR_CODE).toColorspace("rgb16")],
    ["a CMYK JPEG", sharp(QR_CODE).toColorspace("cmyk").jpeg()],
    ["a WebP image", sharp(QR_CODE).webp()],
    ["a dark-mode screenshot", sharp(QR_CODE).negate()],
    ["a blurred, tilted photo", sharp(QR_CODE).rotate(25, { background: "white" }).blur(2).jpeg()],
  ])("decodes the code in %s", async (_description, image) => {
    expect(await decodeImage(image)).toEqual([LINK]);
  });

  it("decodes a black code on a transparent background", async () => {
    const opacity = await sharp(QR_CODE).negate().toColorspace("b-w").toBuffer();
    const { width, height } = await sharp(QR_CODE).metadata();
    const black = sharp({ create: { width, height, channels: 3, background: "black" } });

    expect(await decodeImage(black.joinChannel(opacity).png())).toEqual([LINK]);
  });

  it("decodes a small code in a full-size photo", async () => {
    const input = await sharp(QR_CODE).resize(100).toBuffer();

    expect(await decodeImage(createBlankImage(1200, 1600).composite([{ input }]))).toEqual([LINK]);
  });

  it("returns each distinct content once", async () => {
    const image = createBlankImage(1200, 400).composite([
      { input: QR_CODE, gravity: "west" },
      { input: await drawQrCode("https://other.example"), gravity: "center" },
      { input: QR_CODE, gravity: "east" },
    ]);

    expect((await decodeImage(image)).sort()).toEqual(["https://other.example", LINK]);
  });

  it("returns nothing for an image without a code", async () => {
    expect(await decodeImage(createBlankImage())).toEqual([]);
  });

  it("throws unreadable_image for truncated pixel data", async () => {
    const image = await encodeImage(sharp(QR_CODE).jpeg());
    const truncatedImage = { ...image, base64: image.base64.slice(0, 1000) };

    await expect(decodeQrCodes(truncatedImage, signal)).rejects.toMatchObject({ statusCode: 422 });
  });
});
