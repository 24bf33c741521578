import sharp from "sharp";
import { describe, expect, it } from "vitest";

import { flattenImage } from "./flattenImage";
import { createBlankImage, encodeImage } from "./testing/createImage";

describe("flattenImage", () => {
  it("turns transparent pixels white", async () => {
    const transparentPixel = sharp({
      create: { width: 1, height: 1, channels: 4, background: "#00000000" },
    }).png();

    const { base64 } = await flattenImage(await encodeImage(transparentPixel));

    const channels = await sharp(Buffer.from(base64, "base64")).raw().toBuffer();
    expect([...channels]).toEqual([255, 255, 255]);
  });

  it("returns an opaque image unchanged", async () => {
    const image = await encodeImage(createBlankImage().png());

    expect(await flattenImage(image)).toBe(image);
  });
});
