import type { InputType } from "@scamlight/contract";
import { describe, expect, it } from "vitest";

import { createBlankImage, encodeImage } from "./images/testing/createImage";
import { parseAnalysisItem } from "./parseAnalysisItem";

const IMAGE = await encodeImage(createBlankImage());

function parseContent(
  inputType: InputType,
  text: string | null,
  imageBase64: string | null = null,
) {
  return parseAnalysisItem({ inputType, text, imageBase64, locale: "en-GB" });
}

describe("typed input", () => {
  it("keeps surrounding whitespace, so that offsets into the text hold", async () => {
    expect((await parseContent("text", "\n Pay now ")).text).toBe("\n Pay now ");
  });

  it.each([
    ["text", 0, "text must contain at least 1 visible character."],
    ["text", 5001, "text.length must be at most 5000; received 5001."],
    ["describe", 9, "text.length must be at least 10; received 9."],
    ["describe", 3001, "text.length must be at most 3000; received 3001."],
  ] as const)("rejects %s input of %i characters", async (inputType, length, message) => {
    await expect(parseContent(inputType, "a".repeat(length))).rejects.toMatchObject({
      statusCode: 400,
      message,
    });
  });

  it.each(["text", "link", "describe"] as const)("rejects %s input without text", async (type) => {
    await expect(parseContent(type, null)).rejects.toMatchObject({ statusCode: 400 });
  });

  it("rejects text padded with 10,000 spaces", async () => {
    const text = `Hello${" ".repeat(10_000)}`;

    await expect(parseContent("text", text)).rejects.toMatchObject({ statusCode: 400 });
  });

  it("rejects an attached image", async () => {
    await expect(parseContent("text", "Hello", IMAGE.base64)).rejects.toThrow(
      "imageBase64 must be null when inputType is text.",
    );
  });

  it.each(["https://bank.example/login", "examp1e-bank.com"])(
    "accepts the link %s",
    async (link) => {
      expect((await parseContent("link", link)).text).toBe(link);
    },
  );

  it.each(["two words", "javascript:alert(1)", "https://"])("rejects the link %s", async (link) => {
    await expect(parseContent("link", link)).rejects.toMatchObject({ statusCode: 400 });
  });
});

describe("image input", () => {
  it("requires an image", async () => {
    await expect(parseContent("photo", "Dear customer")).rejects.toThrow(
      "imageBase64 is required when inputType is photo.",
    );
  });

  it("needs no recognised text", async () => {
    const item = await parseContent("photo", null, IMAGE.base64);

    expect(item).toMatchObject({ text: "", image: IMAGE });
  });

  it("shortens recognised text to 5,000 characters", async () => {
    const item = await parseContent("screenshot", "a".repeat(20_000), IMAGE.base64);

    expect(item.text).toHaveLength(5000);
  });

  it("does not split an emoji at the limit", async () => {
    const item = await parseContent("screenshot", `${"a".repeat(4999)}📦`, IMAGE.base64);

    expect(item.text).toBe("a".repeat(4999));
  });
});
