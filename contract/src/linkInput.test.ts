import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { parseLinkInput } from "./linkInput";

const LINK_FRAGMENTS = [
  "https://",
  "hxxp",
  "www.",
  "shop",
  ".com",
  "[.]",
  " dot ",
  "80",
  "é",
  "\u200B",
  ...'./\\:@-_()[]<>"?\n ',
];
const linkLikeText = fc
  .array(fc.constantFrom(...LINK_FRAGMENTS, "shop.com", "a.co/"))
  .map((parts) => parts.join(""));

describe("parseLinkInput", () => {
  it.each([
    ["a missing scheme", "examp1e-bank.com", "https://examp1e-bank.com"],
    ["upper case", "HTTP://Example.COM/Path", "http://Example.COM/Path"],
    ["a mistyped scheme", "https//example.com", "https://example.com"],
    ["surrounding spaces", "  example.com \n", "https://example.com"],
    ["quotes", "“example.com”", "https://example.com"],
    ["angle brackets", "<https://example.com>", "https://example.com"],
    ["trailing punctuation", "(example.com/a).", "https://example.com/a"],
    ["brackets of its own", "example.com/a_(b)", "https://example.com/a_(b)"],
    ["zero-width characters", "exam\u200Bple.com", "https://example.com"],
    ["defanging", "hxxps[://]example[.]com", "https://example.com"],
    ["dictated separators", "example dot com slash pay", "https://example.com/pay"],
    ["a space that the keyboard added", "example. com", "https://example.com"],
    ["a port", "example.com:8080", "https://example.com:8080"],
    ["a line break", "https://example.com/long-\r\n path", "https://example.com/long-path"],
    ["a Markdown label", "[bank.example](https://example.com)", "https://example.com"],
    ["an email client's label", "bank.example<https://example.com>", "https://example.com"],
    ["an international name", "münchen.de", "https://münchen.de"],
    ["an IPv4 host", "203.0.113.7", "https://203.0.113.7"],
    ["an IPv6 host", "http://[2001:db8::1]", "http://[2001:db8::1]"],
    ["userinfo", "bank.example@example.com/a", "https://bank.example@example.com/a"],
  ])("accepts a link with %s", (_form, input, link) => {
    expect(parseLinkInput(input)).toEqual({ isValid: true, link });
  });

  it.each([
    [" \u200B", "empty"],
    ["sam@example.com", "email_address"],
    ["mailto:sam@example.com", "email_address"],
    ["(555) 555-0123", "phone_number"],
    ["555.555.0123", "phone_number"],
    ["tel:+15555550123", "phone_number"],
    ["javascript:alert('a b')", "unsupported_scheme"],
    ["ftp://example.com", "unsupported_scheme"],
    ["Pay at example.com", "message"],
    ["Is this really my bank?", "message"],
    ["https://example.com\nThanks", "message"],
    ["https://example.com/a\nhttps://example.org/b", "message"],
    ["hello", "not_a_link"],
    ["19.99", "not_a_link"],
    ["statement.pdf", "not_a_link"],
    ["https://", "not_a_link"],
    ["example.com:99999", "not_a_link"],
  ])("rejects %j as %s", (input, problem) => {
    expect(parseLinkInput(input)).toEqual({ isValid: false, problem });
  });

  it("rejects a link that the added scheme takes over the length limit", () => {
    const input = "example.com/".padEnd(5000, "a");

    expect(parseLinkInput(input)).toEqual({ isValid: false, problem: "too_long" });
  });

  it("returns its own output unchanged", () => {
    const property = fc.property(linkLikeText, (input) => {
      const result = parseLinkInput(input);
      fc.pre(result.isValid);

      expect(parseLinkInput(result.link)).toEqual(result);
    });

    fc.assert(property, { seed: 1, numRuns: 5000 });
  });
});
