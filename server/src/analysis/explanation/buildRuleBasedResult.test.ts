import { MAX_LIST_ITEM_COUNT, MAX_LIST_ITEM_LENGTH, type Verdict } from "@scamlight/contract";
import { describe, expect, it } from "vitest";

import { computeReadingGrade } from "../../../scripts/evaluation/messageReadability";
import { createRowItem, readMessageCases } from "../../../scripts/evaluation/messageRows";
import type { AnalysisItem } from "../analysisItem";
import { extractSignals } from "../extractSignals";
import { createItem } from "../messages/testing/createItem";
import { buildRuleBasedResult } from "./buildRuleBasedResult";

const PARCEL_SCAM = "Your parcel is held, pay 1.99 at bit.ly/xyz within 2 hours";
const BANK_CALL = "a man rang from the bank and told me to move my money to a safe account";

function assessText(text: string, overrides: Partial<AnalysisItem> = {}, verdict?: Verdict) {
  const item = createItem(text, overrides);
  return buildRuleBasedResult(item, extractSignals(item), verdict);
}

describe("a flagged result", () => {
  it("names the kind of scam", () => {
    expect(assessText(PARCEL_SCAM)).toMatchObject({ verdict: "scam", scamType: "delivery_fee" });
  });

  it("names the organisation that the item claims to be", () => {
    const { explanation } = assessText(`Royal Mail: ${PARCEL_SCAM}`);

    expect(explanation).toMatch(/^This claims to be from Royal Mail/);
  });

  it("quotes the item in a red flag", () => {
    expect(assessText(PARCEL_SCAM).redFlags).toContain("It rushes you: “within 2 hours”");
  });

  it("puts the strongest red flag first", () => {
    const { redFlags } = assessText("Urgent! Tell me the code that we sent");

    expect(redFlags[0]).toBe("It asks for a code that was sent to you");
  });

  it("explains an unrequested code that comes with a number to call", () => {
    const { explanation } = assessText(
      "Kraken: your code is 551200. If this was not you call 1-888-555-0142",
    );

    expect(explanation).toMatch(/^This gives you a code, and a number to call/);
  });

  it("tells someone on a call to hang up", () => {
    expect(assessText(BANK_CALL, { inputType: "describe" }).nextSteps[0]).toMatch(/^Hang up/);
  });

  it("mentions no link when the item has none", () => {
    const { nextSteps } = assessText("Hi Mum, this is my new number. Can you send £500 today?");

    expect(nextSteps.join(" ")).not.toContain("link");
  });

  it("ignores reassuring wording beside a decisive request", () => {
    const text = "No rush. We never ask for your PIN. Move your money to the safe account.";

    expect(assessText(text).verdict).toBe("scam");
  });
});

describe("someone who has already paid", () => {
  const { nextSteps } = assessText(`${BANK_CALL} and I sent £900`, { inputType: "describe" });

  it("is told first to call their bank", () => {
    expect(nextSteps[0]).toMatch(/^Call your bank now.*159$/);
  });

  it("is told to keep the messages", () => {
    expect(nextSteps.join(" ")).toContain("Keep the messages");
  });

  it("is not assumed when the sender is the one who claims to have paid", () => {
    const result = assessText("I sent you £400 by mistake. Please send it back by bank transfer");

    expect(result.nextSteps.join(" ")).not.toContain("Call your bank now");
  });
});

describe("a Legit result", () => {
  it("says why nothing suspicious was found", () => {
    const { explanation } = assessText("Your code is 448102. Never share this code.");

    expect(explanation).toBe(
      "This looks like a normal one-time code. It doesn’t ask you to send the code to anyone. We found nothing suspicious.",
    );
  });

  it("does not vouch for a phone number", () => {
    const { nextSteps } = assessText("Your eye test is on Friday. To rebook, ring 0113 496 0228");

    expect(nextSteps.join()).toContain("We can’t confirm the phone number");
  });

  it("is given to an official visitor who asked for nothing", () => {
    const text = "a woman came to read the water meter and showed her badge";

    expect(assessText(text, { inputType: "describe" }).verdict).toBe("legit");
  });

  it("does not vouch for a link read from a picture", () => {
    const result = assessText("Your order shipped. Track it at amazon.com", { inputType: "photo" });

    expect(result.explanation).not.toContain("real Amazon");
  });

  it("starts with emergency advice when someone is in danger", () => {
    expect(assessText("my wife is not breathing").nextSteps[0]).toContain("999");
  });
});

describe("a given verdict", () => {
  it("has a red flag even when there are no signals", () => {
    const { redFlags } = assessText("Lovely weather today", {}, "suspicious");

    expect(redFlags).toEqual(["We can’t confirm who it is from"]);
  });

  it("replaces the verdict of a link that is checked alone", () => {
    const result = assessText("https://www.paypal.com", { inputType: "link" }, "suspicious");

    expect(result.verdict).toBe("suspicious");
  });
});

describe("every result for the project's cases", () => {
  const results = readMessageCases("messages")
    .map(createRowItem)
    .flatMap((item) => {
      const report = extractSignals(item);
      const verdicts = ["scam", "suspicious", "legit"] as const;
      return verdicts.map((verdict) => buildRuleBasedResult(item, report, verdict));
    });
  const explanations = [...new Set(results.map(({ explanation }) => explanation))];
  const lists = results.flatMap(({ redFlags, nextSteps }) => [redFlags, nextSteps]);

  it("reads at grade 6 or lower", () => {
    expect(explanations.filter((text) => computeReadingGrade(text) > 6)).toEqual([]);
  });

  it("explains in at most three sentences", () => {
    expect(explanations.filter((text) => text.split(/[.?] /).length > 3)).toEqual([]);
  });

  it("keeps each list within the item count", () => {
    expect(lists.filter((list) => list.length > MAX_LIST_ITEM_COUNT)).toEqual([]);
  });

  it("keeps each list item within the length limit", () => {
    expect(lists.flat().filter((text) => text.length > MAX_LIST_ITEM_LENGTH)).toEqual([]);
  });

  it("repeats no list item", () => {
    expect(lists.filter((list) => new Set(list).size < list.length)).toEqual([]);
  });

  it("leaves no placeholder unfilled", () => {
    expect([...explanations, ...lists.flat()].filter((text) => /[{}|]/.test(text))).toEqual([]);
  });

  it("never says “safe” with a Legit verdict", () => {
    const legitResults = results.filter(({ verdict }) => verdict === "legit");

    expect(legitResults.filter((result) => /\bsafe/i.test(JSON.stringify(result)))).toEqual([]);
  });
});
