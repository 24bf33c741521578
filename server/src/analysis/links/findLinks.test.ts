import { describe, expect, it } from "vitest";

import { findLinks } from "./findLinks";

function findHrefs(text: string): string[] {
  return findLinks(text).map(({ url }) => url.href);
}

describe("findLinks", () => {
  it.each([
    ["Pay 1.99 at bit.ly/xyz within 2 hours", "https://bit.ly/xyz"],
    ["(see www.gov.uk/tax).", "https://www.gov.uk/tax"],
    ["Visit:PAYPA1.TOP!", "https://paypa1.top/"],
    ["Open it now.https://example.com", "https://example.com/"],
    ["Go to usps.com.Reply STOP to end", "https://usps.com/"],
    ["Go to https://usps.com.Call us", "https://usps.com/"],
    ["It was hxxps://example[.]com/a", "https://example.com/a"],
    ["Use pay\u200Bpal-help.com", "https://paypal-help.com/"],
    ["He said tax dash refund dot co dot uk", "https://tax-refund.co.uk/"],
    ["Sign in at 203.0.113.7/login", "https://203.0.113.7/login"],
    ["Try example.com:8080 today", "https://example.com:8080/"],
    ["Tap👉example.top/x👈now", "https://example.top/x"],
    ["点击example.top/x查看", "https://example.top/x"],
    ["Go to prize.top today", "https://prize.top/"],
    ["At https://bank.example@example.com/", "https://bank.example@example.com/"],
    ["At example.top/?next=https://paypal.com", "https://example.top/?next=https://paypal.com"],
  ])("finds the link in %j", (text, href) => {
    expect(findHrefs(text)).toEqual([href]);
  });

  it.each([
    ["at https://usps.com-\ntrack.top/x now", "https://usps.com-track.top/x"],
    ["at https://secure-pay\npal.com/login", "https://secure-paypal.com/login"],
    ["at https://paypal.com\n.example.top/x", "https://paypal.com.example.top/x"],
    ["at example.com/pay?id=\n12345", "https://example.com/pay?id=12345"],
  ])("joins the wrapped link in %j", (text, href) => {
    expect(findHrefs(text)).toEqual([href]);
  });

  it.each(["Thanks", "-USPS", "to track it"])("does not join the next line %j", (nextLine) => {
    expect(findHrefs(`https://usps.com\n${nextLine}`)).toEqual(["https://usps.com/"]);
  });

  it.each([
    "Thanks.Call me",
    "ok.see you.love you",
    "Write to sam.co@example.com.",
    "Rs.500.00 at 9 a.m. Ref.no 5",
    "a polka dot dress",
    "See statement.pdf",
  ])("finds no link in %j", (text) => {
    expect(findHrefs(text)).toEqual([]);
  });

  it("separates links that only a comma divides", () => {
    expect(findHrefs("https://example.com/a,https://example.org")).toEqual([
      "https://example.com/a",
      "https://example.org/",
    ]);
  });

  it("gives the range in the original text", () => {
    const text = "📦\u200B Pay at hxxp://exam\u200Bple[.]com/a.";

    const slices = findLinks(text).map(({ range }) => text.slice(range.start, range.end));

    expect(slices).toEqual(["hxxp://exam\u200Bple[.]com/a"]);
  });
});
