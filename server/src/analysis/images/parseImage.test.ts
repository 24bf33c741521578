import { MAX_IMAGE_BYTES } from "@scamlight/contract";
import { describe, expect, it } from "vitest";

import { parseImage } from "./parseImage";
import { createBlankImage, createPaddedImage, encodeImage } from "./testing/createImage";

describe("parseImage", () => {
  it.each(["jpeg", "png", "webp"] as const)("detects the format %s", async (format) => {
    const { base64 } = await encodeImage(createBlankImage().toFormat(format));

    expect(await parseImage(base64)).toEqual({ base64, mimeType: `image/${format}` });
  });

  it.each(["gif", "tiff"] as const)("rejects the format %s", async (format) => {
    const { base64 } = await encodeImage(createBlankImage().toFormat(format));

    await expect(parseImage(base64)).rejects.toMatchObject({ statusCode: 400 });
  });

  it.each([
    ["an empty string", ""],
    ["text", btoa("not an image")],
    ["an SVG document", btoa('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ["a JPEG signature without a header", btoa("\xFF\xD8\xFFnot a header")],
  ])("rejects %s", async (_description, base64) => {
    await expect(parseImage(base64)).rejects.toMatchObject({ statusCode: 400 });
  });

  it("rejects characters outside the base64 alphabet", async () => {
    const { base64 } = await encodeImage(createBlankImage());

    await expect(parseImage(`${base64}"}`)).rejects.toMatchObject({ statusCode: 400 });
  });

  it("accepts exactly 1.5 MB", async () => {
    const image = await parseImage(await createPaddedImage(MAX_IMAGE_BYTES));

    expect(image.mimeType).toBe("image/jpeg");
  });

  it("rejects one byte over 1.5 MB", async () => {
    await expect(parseImage(await createPaddedImage(MAX_IMAGE_BYTES + 1))).rejects.toMatchObject({
      statusCode: 413,
      message: "imageBase64 must decode to at most 1572864 bytes; received 1572865.",
    });
  });

  it("accepts 1,600 pixels on each side", async () => {
    const image = await encodeImage(createBlankImage(1600, 1600));

    expect(await parseImage(image.base64)).toEqual(image);
  });

  it.each([
    [1601, 10],
    [10, 1601],
  ])("rejects %i by %i pixels", async (width, height) => {
    const { base64 } = await encodeImage(createBlankImage(width, height));

    await expect(parseImage(base64)).rejects.toMatchObject({ statusCode: 413 });
  });
});
