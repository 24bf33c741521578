export type ImageSize = { width: number; height: number };

export type ImageEncoding = { mimeType: "image/jpeg" | "image/png"; quality: number };

/** An image from the library, the camera, the clipboard or another app. */
export type SourceImage = { uri: string; mimeType?: string };

export type PreparedImage = {
  base64: string;
  mimeType: string;
  thumbnailBase64: string;
  recognizedText: string | null;
};

export function limitLongestSide(size: ImageSize, maxSidePixels: number): ImageSize {
  return scaleDown(size, maxSidePixels / Math.max(size.width, size.height));
}

export function limitPixelCount(size: ImageSize, maxPixelCount: number): ImageSize {
  return scaleDown(size, Math.sqrt(maxPixelCount / (size.width * size.height)));
}

function scaleDown({ width, height }: ImageSize, maxScale: number): ImageSize {
  const scale = Math.min(1, maxScale);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
