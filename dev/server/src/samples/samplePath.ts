import { fileURLToPath } from "node:url";

/** Returns the absolute path of a picture in dev/samples. */
export function getSamplePath(fileName: string): string {
  return fileURLToPath(new URL(`../../../samples/${fileName}`, import.meta.url));
}
