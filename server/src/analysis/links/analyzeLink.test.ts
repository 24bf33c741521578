import { describe, expect, it } from "vitest";

import { analyzeInput } from "./testing/analyzeInput";

describe("analyzeLink", () => {
  it("summarises a lookalike beside the real address", () => {
    expect(analyzeInput("www.paypa1-secure.com").summary).toEqual({
      domain: "paypa1-secure.com",
      displayHost: "www.paypa1-secure.com",
      deceptiveRanges: [{ start: 9, end: 10 }],
      status: "lookalike",
      brand: { name: "PayPal", domain: "paypal.com" },
      source: "text",
    });
  });

  it.each([
    ["rnicrosoft.com", ["rn"]],
    ["g00gle.com", ["0", "0"]],
    ["xn--pypal-4ve.com", ["\u0430"]],
    ["microsfot.com", ["fo"]],
    ["usps.com-track.top", ["usps"]],
  ])("marks the deceptive characters of %s", (input, expected) => {
    const { displayHost, deceptiveRanges } = analyzeInput(input).summary;

    expect(deceptiveRanges.map(({ start, end }) => displayHost.slice(start, end))).toEqual(
      expected,
    );
  });

  it.each([
    ["login.microsoftonline.com", "official"],
    ["www.facebook.com/login", "official"],
    ["www.dmv.ca.gov", "official"],
    ["bit.ly/xyz", "shortened"],
    ["203.0.113.7", "risky"],
    ["hartleyplumbing.co.uk", "unknown"],
  ])("gives %s the status %s", (input, status) => {
    expect(analyzeInput(input).summary.status).toBe(status);
  });

  it.each([
    "docs.google.com/document/d/1",
    "facebook.com/someone",
    "paypal.me/someone",
    "shop.eastus.cloudapp.azure.com",
  ])("does not call user content at %s official", (input) => {
    expect(analyzeInput(input).summary.status).not.toBe("official");
  });

  it("does not name GOV.UK as the owner of a council's site", () => {
    expect(analyzeInput("www.leeds.gov.uk").summary.brand).toBeNull();
  });

  it("judges a lookalike in the query of an official link", () => {
    const { summary } = analyzeInput("adobe.com/out?url=https://paypa1.com");

    expect(summary.domain).toBe("paypa1.com");
  });

  it("ignores an official link in the query of a lookalike", () => {
    expect(analyzeInput("paypa1.com/?url=https://paypal.com").verdict).toBe("scam");
  });

  it("sets minimumVerdict for a conclusive signal", () => {
    expect(analyzeInput("paypa1.com").minimumVerdict).toBe("scam");
  });

  it("gives Suspicious with no minimumVerdict for the learned score alone", () => {
    expect(analyzeInput("xk7q2zv9.top")).toMatchObject({
      verdict: "suspicious",
      minimumVerdict: "legit",
    });
  });

  it("has modest confidence in an unknown site", () => {
    const { confidence } = analyzeInput("hartleyplumbing.co.uk");

    expect(confidence).toBeGreaterThanOrEqual(60);
    expect(confidence).toBeLessThanOrEqual(75);
  });
});

describe("analyzeLink on recognised text", () => {
  it("does not call a real address official", () => {
    expect(analyzeInput("paypal.com", "recognized_text").summary).toMatchObject({
      status: "unknown",
      brand: null,
    });
  });

  it.each([
    "paypa1.com",
    "arnazon.com",
    "secure.wellsfarg.com/login",
    "secure-paypal.com",
    "login.microsoftonllne.com",
    "paypal.com.us",
    "refund.hmrc.gov.us",
  ])("treats the near miss %s as only Suspicious", (input) => {
    expect(analyzeInput(input, "recognized_text")).toMatchObject({
      verdict: "suspicious",
      minimumVerdict: "legit",
    });
  });

  it.each(["paypa1-secure-login.com", "usps.com-track.top"])(
    "calls %s Scam, which no misreading explains",
    (input) => {
      expect(analyzeInput(input, "recognized_text").verdict).toBe("scam");
    },
  );
});
