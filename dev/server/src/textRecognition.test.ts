import express from "express";
import sharp, { type Sharp } from "sharp";
import request from "supertest";
import { describe, expect, it } from "vitest";

import { getSamplePath } from "./samples/samplePath";
import { createTextRecognitionRouter } from "./textRecognition";

const LETTER_PATH = getSamplePath("letter-tilted.jpg");

const app = express().use(createTextRecognitionRouter());

async function recognizeImage(image: Sharp): Promise<string> {
  const imageBase64 = (await image.toBuffer()).toString("base64");
  const response = await request(app).post("/dev/recognize-text").send({ imageBase64 });
  return response.body.text;
}

describe("POST /dev/recognize-text", () => {
  it("reads the link in a light screenshot", async () => {
    const text = await recognizeImage(sharp(getSamplePath("chat-light.png")));

    expect(text).toContain("https://royalmail-fees.top/pay");
  });

  it("omits the icons of the status bar", async () => {
    const text = await recognizeImage(sharp(getSamplePath("appointment.png")));

    expect(text).toMatch(/^Elm Road Dental\n/);
  });

  it("reads both sides of a conversation in dark mode", async () => {
    const text = await recognizeImage(sharp(getSamplePath("chat-dark.png")));

    expect(text).toContain("Oh no! Are you all right?\nYes, but I can't get into my bank");
  });

  it.each([
    ["tilted to the left", sharp(LETTER_PATH)],
    ["tilted to the right", sharp(LETTER_PATH).rotate(10, { background: "tan" })],
    ["on a black table", sharp(LETTER_PATH).extend(300)],
    ["in dim light", sharp(LETTER_PATH).linear(0.5)],
  ])("reads a letter %s", async (_description, photo) => {
    expect(await recognizeImage(photo)).toContain("you must pay a processing fee");
  });

  it("returns no text for a blank page", async () => {
    expect(await recognizeImage(sharp(getSamplePath("blank.jpg")))).toBe("");
  });

  it("returns no text for the sensor noise of a dark photo", async () => {
    const noise = { type: "gaussian", mean: 30, sigma: 8 } as const;
    const photo = sharp({
      create: { width: 600, height: 800, channels: 3, background: "", noise },
    });

    expect(await recognizeImage(photo.jpeg())).toBe("");
  });

  it("responds 400 to bytes that are not an image", async () => {
    const response = await request(app).post("/dev/recognize-text").send({ imageBase64: "AAAA" });

    expect(response.status).toBe(400);
  });
});
