import { extractTextFromImage } from "expo-text-extractor";

/** uri must be upright, because iOS ignores EXIF orientation here. */
export async function recognizeText(uri: string): Promise<string> {
  const lines = await extractTextFromImage(uri);
  return lines.join("\n");
}
