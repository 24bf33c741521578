import { ImageManipulator, SaveFormat } from "expo-image-manipulator";

import type { ImageEncoding, ImageSize } from "../lib/image";

/** An upright image in native memory. Saving it encodes the pixels again, which drops EXIF data. */
export type DecodedImage = ImageSize & {
  saveCopy: (size: ImageSize, encoding: ImageEncoding) => Promise<{ uri: string; base64: string }>;
  release: () => void;
};

export async function decodeImage(uri: string): Promise<DecodedImage> {
  const decodeContext = ImageManipulator.manipulate(uri);
  const image = await decodeContext.renderAsync();

  return {
    width: image.width,
    height: image.height,
    saveCopy: async (size, { mimeType, quality }) => {
      const resizeContext = ImageManipulator.manipulate(image).resize(size);
      const resizedImage = await resizeContext.renderAsync();
      const format = mimeType === "image/png" ? SaveFormat.PNG : SaveFormat.JPEG;
      const copy = await resizedImage.saveAsync({ format, compress: quality, base64: true });
      resizedImage.release();
      resizeContext.release();
      return { uri: copy.uri, base64: copy.base64 ?? "" };
    },
    release: () => {
      image.release();
      decodeContext.release();
    },
  };
}
