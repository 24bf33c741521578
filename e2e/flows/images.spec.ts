import sharp, { type Sharp } from "sharp";

import type { AppDriver } from "../support/appDriver";
import { REPOSITORY_DIRECTORY } from "../support/baseConfig";
import { expect, test } from "../support/fixtures";

const SAMPLE_VERDICTS = {
  "chat-light.png": /^Scam/,
  "chat-dark.png": /^Scam/,
  "letter-tilted.jpg": /^Scam/,
  "letter-qr.jpg": /^Scam/,
  "appointment.png": /^Legit/,
};

function openSample(fileName: string): Sharp {
  return sharp(`${REPOSITORY_DIRECTORY}/dev/samples/${fileName}`);
}

/** Checks image as a screenshot, and returns the metadata of the image that the app uploaded. */
async function checkImage(app: AppDriver, image: Sharp, format: "jpeg" | "png") {
  const buffer = await image.toFormat(format).toBuffer();
  await app.launch();
  await app.pickImage("Screenshot", {
    name: `picked.${format}`,
    mimeType: `image/${format}`,
    buffer,
  });

  const [request] = await Promise.all([
    app.page.waitForRequest("**/analyze"),
    app.tapButton("Check"),
  ]);
  return sharp(Buffer.from(request.postDataJSON().imageBase64, "base64")).metadata();
}

// Tests run in sequence, because parallel text recognition can exceed the app's 8 s timeout.
test.describe.configure({ mode: "default" });

for (const [fileName, expectedVerdict] of Object.entries(SAMPLE_VERDICTS)) {
  test(`${fileName} gets the verdict ${expectedVerdict}`, async ({ app }) => {
    await app.launch();

    await app.pickImage("Screenshot", fileName);
    await app.tapButton("Check");

    await expect(app.getVerdictBanner()).toHaveAccessibleName(expectedVerdict);
  });
}

test("a blank photo costs no check", async ({ app }) => {
  await app.launch();
  await app.tapButton("Photo");
  await app.pickImage("Take photo", "blank.jpg");

  await app.tapButton("Check");

  await app.waitForText("We can't read this picture");
  expect((await app.server.getQuota()).freeChecksUsed).toBe(0);
});

test("a sideways 48-megapixel photo is uploaded upright at 1,600 px", async ({ app }) => {
  const photo = openSample("letter-tilted.jpg")
    .rotate(-90)
    .resize(8000, 6000)
    .withMetadata({ orientation: 6 });

  expect(await checkImage(app, photo, "jpeg")).toMatchObject({ width: 1200, height: 1600 });
});

test("EXIF data is removed before upload", async ({ app }) => {
  const photo = openSample("letter-tilted.jpg").withExif({ IFD3: { GPSLatitudeRef: "N" } });

  const { exif } = await checkImage(app, photo, "jpeg");

  expect(exif).toBeUndefined();
});

test("the text of a very long screenshot is read", async ({ app }) => {
  const screenshot = openSample("chat-light.png").extend({ bottom: 8000, background: "white" });

  await checkImage(app, screenshot, "png");

  await expect(app.getVerdictBanner()).toHaveAccessibleName(/^Scam/);
});

test("black text on a transparent PNG is read", async ({ app }) => {
  const textMask = await openSample("chat-light.png")
    .removeAlpha()
    .negate()
    .toColourspace("b-w")
    .png()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = textMask.info;
  const picture = sharp({
    create: { width, height, channels: 3, background: "black" },
  }).joinChannel(textMask.data);

  await checkImage(app, picture, "png");

  await expect(app.getVerdictBanner()).toHaveAccessibleName(/^Scam/);
});

test("granting the camera permission in Settings continues without a restart", async ({ app }) => {
  await app.launch({ query: { camera: "denied" } });
  await app.tapButton("Photo");

  await app.tapButton("Open settings");

  await expect(app.getButton("Take photo")).toBeVisible();
});
