import { describe, expect, it } from "vitest";

import { buildEmergencyStep } from "./emergencyStep";

describe("buildEmergencyStep", () => {
  it.each([
    ["the emergency number", "en-US", "911"],
    ["the crisis line", "en-GB", "116 123 (Samaritans)"],
    ["a separate ambulance number", "zh-Hans-SG", "ambulance: 995"],
    ["the number for a lower-case region", "en-au", "000"],
  ])("names %s", (_title, locale, expected) => {
    expect(buildEmergencyStep(locale)).toContain(expected);
  });

  it.each(["en", "fr-FR"])("names no number for %s, which the directory lacks", (locale) => {
    expect(buildEmergencyStep(locale)).not.toMatch(/\d/);
  });
});
