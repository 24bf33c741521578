import { createSnippet, skipHeaderLines } from "./snippet";

describe("createSnippet", () => {
  it("puts the text on one line", () => {
    expect(createSnippet(" Dear\r\n\r\ncustomer ")).toBe("Dear customer");
  });

  it.each([
    "4111 1111 1111 1111",
    "4111-1111-1111-1111",
    "4111\u00A01111\n1111 1111",
    "482913",
    "+44 7700 900123",
  ])("masks the number %j", (number) => {
    expect(createSnippet(`Use ${number} now`)).toBe("Use •••• now");
  });

  it.each(["£1,299.00", "2027-01-08", "10:30"])("keeps the short number %s", (number) => {
    expect(createSnippet(number)).toBe(number);
  });

  it("shortens long text to 120 characters", () => {
    expect(createSnippet("a".repeat(500))).toBe(`${"a".repeat(119)}…`);
  });

  it("does not split an emoji sequence", () => {
    expect(createSnippet(`${"a".repeat(115)}👩‍👩‍👧 family`)).toBe(`${"a".repeat(115)}…`);
  });
});

describe("skipHeaderLines", () => {
  it("starts at the first line that reads as a sentence", () => {
    expect(skipHeaderLines("9:41\nText Message\nHi Mum, I dropped my phone\ntoday")).toBe(
      "Hi Mum, I dropped my phone\ntoday",
    );
  });

  it("keeps text that has only short lines", () => {
    expect(skipHeaderLines("Pay here\nScan me")).toBe("Pay here\nScan me");
  });
});
