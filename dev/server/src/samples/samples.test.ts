import { readFile } from "node:fs/promises";

import type { AnalysisResult, InputType } from "@scamlight/contract";
import { describe, expect, it } from "vitest";

import { analyzeItem } from "../../../../server/src/analysis/analyzeItem";
import { parseAnalysisItem } from "../../../../server/src/analysis/parseAnalysisItem";
import { createRuleBasedModel } from "../ruleBasedModel";
import { recognizeText } from "../textRecognitionEngine";
import { getSamplePath } from "./samplePath";

async function checkSample(fileName: string, inputType: InputType): Promise<AnalysisResult> {
  const imageBytes = await readFile(getSamplePath(fileName));
  const item = await parseAnalysisItem({
    inputType,
    text: await recognizeText(imageBytes),
    imageBase64: imageBytes.toString("base64"),
    locale: "en-GB",
  });
  return analyzeItem(item, createRuleBasedModel(), new AbortController().signal);
}

describe("sample pictures", () => {
  it("finds a fake delivery fee in the light chat", async () => {
    const result = await checkSample("chat-light.png", "screenshot");

    expect(result).toMatchObject({ verdict: "scam", scamType: "delivery_fee" });
  });

  it("finds family impersonation in the dark chat", async () => {
    const result = await checkSample("chat-dark.png", "screenshot");

    expect(result).toMatchObject({ verdict: "scam", scamType: "family_impersonation" });
  });

  it("finds a fake prize in the tilted letter", async () => {
    const result = await checkSample("letter-tilted.jpg", "photo");

    expect(result).toMatchObject({ verdict: "scam", scamType: "prize" });
  });

  it("finds the lookalike address in the letter's QR code", async () => {
    const result = await checkSample("letter-qr.jpg", "photo");

    expect(result).toMatchObject({
      verdict: "scam",
      links: [{ domain: "roya1mail.com", status: "lookalike", source: "qr_code" }],
    });
  });

  it("finds nothing suspicious in the appointment reminder", async () => {
    const result = await checkSample("appointment.png", "screenshot");

    expect(result.verdict).toBe("legit");
  });

  it("rejects the blank photo as unreadable", async () => {
    await expect(checkSample("blank.jpg", "photo")).rejects.toMatchObject({
      errorCode: "unreadable_image",
    });
  });
});
