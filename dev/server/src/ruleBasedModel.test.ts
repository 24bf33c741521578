import { describe, expect, it } from "vitest";

import type { AnalysisItem } from "../../../server/src/analysis/analysisItem";
import { extractSignals } from "../../../server/src/analysis/extractSignals";
import { createItem } from "../../../server/src/analysis/messages/testing/createItem";
import { createRuleBasedModel } from "./ruleBasedModel";

async function requestOutput(
  text: string,
  overrides: Partial<AnalysisItem> = {},
): Promise<unknown> {
  const item = createItem(text, overrides);
  const input = { item, report: extractSignals(item) };
  const json = await createRuleBasedModel().requestVerdict(input, new AbortController().signal);
  return JSON.parse(json ?? "");
}

describe("createRuleBasedModel", () => {
  it("answers with the verdict of the rules", async () => {
    const output = await requestOutput(
      "Your parcel is held, pay 1.99 at bit.ly/xyz within 2 hours",
    );

    expect(output).toMatchObject({ verdict: "scam", isReadable: true });
  });

  it.each(["", "9:41 ~~ |l1 rn"])("cannot read an image whose text is “%s”", async (text) => {
    expect(await requestOutput(text, { inputType: "photo" })).toMatchObject({ isReadable: false });
  });

  it("can read an image with only a QR code", async () => {
    const output = await requestOutput("", { inputType: "photo", qrCodeContents: ["Table 12"] });

    expect(output).toMatchObject({ isReadable: true });
  });

  it.each([
    "Nos vemos mañana en la casa de mi madre",
    "Tu cita con el doctor es el lunes a las 10",
    "Aapka bijli connection aaj raat kaat diya jayega",
    "明天一起吃饭吧",
  ])("answers Suspicious at low confidence for “%s”", async (text) => {
    expect(await requestOutput(text)).toMatchObject({
      verdict: "suspicious",
      confidence: 40,
      explanation: expect.stringContaining("isn’t in English"),
    });
  });

  it("keeps the red flag of a link in another language", async () => {
    const output = await requestOutput("Mira las fotos de la fiesta de mi madre en bit.ly/xyz");

    expect(output).toMatchObject({
      redFlags: expect.arrayContaining(["The short link hides where it leads"]),
    });
  });

  it.each(["ok", "lol c u l8r m8", "gonna b late soz", "Kia ora Hemi, see you at the marae"])(
    "reads “%s” as English",
    async (text) => {
      expect(await requestOutput(text)).toMatchObject({ verdict: "legit" });
    },
  );

  it("calls a lookalike link a scam in any language", async () => {
    const output = await requestOutput("Su cuenta fue bloqueada, entre en https://paypa1.com");

    expect(output).toMatchObject({ verdict: "scam" });
  });
});
