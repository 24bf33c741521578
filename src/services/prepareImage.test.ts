import type { ImageEncoding, ImageSize } from "../lib/image";
import { createFakeServices } from "../testing/fakeServices";
import { prepareImage } from "./prepareImage";

const HEIC_SOURCE = { uri: "source.heic", mimeType: "image/heic" };

/** Each encoded copy is named after its size, type and quality. */
function createServices(width: number, height: number, maxFittingQuality = 1) {
  const services = createFakeServices();
  const saveCopy = async (size: ImageSize, { mimeType, quality }: ImageEncoding) => {
    const name = `${size.width}x${size.height} ${mimeType} ${quality}`;
    return { uri: name, base64: quality > maxFittingQuality ? "A".repeat(2_100_000) : name };
  };
  services.decodeImage.mockResolvedValue({ width, height, saveCopy, release: jest.fn() });
  return services;
}

describe("prepareImage encoding", () => {
  it("resizes a 48-megapixel photo to a JPEG with a longest side of 1,600 px", async () => {
    const image = await prepareImage(createServices(8000, 6000), HEIC_SOURCE);

    expect(image.base64).toBe("1600x1200 image/jpeg 0.85");
  });

  it("does not upscale a small image", async () => {
    const image = await prepareImage(createServices(400, 600), HEIC_SOURCE);

    expect(image.base64).toBe("400x600 image/jpeg 0.85");
  });

  it("keeps a PNG as a PNG", async () => {
    const image = await prepareImage(createServices(400, 600), { uri: "a", mimeType: "image/png" });

    expect(image.mimeType).toBe("image/png");
  });

  it("lowers the quality until the image is within 1.5 MB", async () => {
    const image = await prepareImage(createServices(1600, 1600, 0.6), HEIC_SOURCE);

    expect(image.base64).toBe("1600x1600 image/jpeg 0.5");
  });

  it("deletes every temporary file", async () => {
    const services = createServices(2000, 1000);

    await prepareImage(services, HEIC_SOURCE);

    expect(services.imageFiles.deleteTemporaryFile.mock.calls.flat()).toEqual([
      "source.heic",
      "2000x1000 image/jpeg 0.85",
      "1600x800 image/jpeg 0.85",
      "360x180 image/jpeg 0.85",
    ]);
  });
});

describe("prepareImage recognition", () => {
  it("reads a very long screenshot at a legible width", async () => {
    const services = createServices(1000, 12_500);

    await prepareImage(services, HEIC_SOURCE);

    expect(services.recognizeText).toHaveBeenCalledWith("800x10000 image/jpeg 0.85");
  });

  it("shortens recognised text to the text limit", async () => {
    const services = createServices(400, 600);
    services.recognizeText.mockResolvedValue("a".repeat(9000));

    const image = await prepareImage(services, HEIC_SOURCE);

    expect(image.recognizedText).toHaveLength(5000);
  });

  it("continues without text when recognition rejects", async () => {
    const services = createServices(400, 600);
    services.recognizeText.mockRejectedValue(new Error("The model is not downloaded."));

    const image = await prepareImage(services, HEIC_SOURCE);

    expect(image.recognizedText).toBeNull();
  });

  it("continues without text when recognition times out", async () => {
    jest.useFakeTimers();
    const services = createServices(400, 600);
    services.recognizeText.mockReturnValue(new Promise(() => undefined));

    const imagePromise = prepareImage(services, HEIC_SOURCE);
    await jest.runAllTimersAsync();

    expect(await imagePromise).toMatchObject({ recognizedText: null });
  });
});
