import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

import { prepareZXingModule, writeBarcode } from "zxing-wasm/writer";

const writerPath = createRequire(import.meta.url).resolve("zxing-wasm/writer/zxing_writer.wasm");
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(readFileSync(writerPath)).buffer } });

/** Returns a PNG of the QR code for content, at eight pixels per module. */
export async function drawQrCode(content: string): Promise<Buffer> {
  const { image, error } = await writeBarcode(content, { format: "QRCode", scale: 8 });
  if (image === null) {
    throw new Error(`content cannot be encoded as a QR code: ${error}`);
  }
  return Buffer.from(await image.arrayBuffer());
}
