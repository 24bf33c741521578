import { getImageAsync, getStringAsync } from "expo-clipboard";

import type { SourceImage } from "../lib/image";

/** When the user refuses the paste prompt of iOS, the clipboard reads as empty. */
export type Clipboard = {
  readText: () => Promise<string>;
  readImage: () => Promise<SourceImage | null>;
};

export const clipboard: Clipboard = {
  readText: () => getStringAsync(),
  readImage: async () => {
    const image = await getImageAsync({ format: "png" });
    return image === null ? null : { uri: image.data, mimeType: "image/png" };
  },
};
