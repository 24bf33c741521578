import sharp from "sharp";

/** Returns a small JPEG of one colour, in base64. */
export async function createSolidImage(color: string): Promise<string> {
  const image = sharp({ create: { width: 64, height: 64, channels: 3, background: color } });
  return (await image.jpeg().toBuffer()).toString("base64");
}
