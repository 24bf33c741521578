import { describe, expect, it } from "vitest";

import { unwrapLink } from "./unwrapLink";

const DESTINATION = "https://my-shop.example.com/a";
const ENCODED = encodeURIComponent(DESTINATION);

describe("unwrapLink", () => {
  it.each([
    `https://nam12.safelinks.protection.outlook.com/?url=${ENCODED}&data=05`,
    `https://www.google.co.uk/url?q=${DESTINATION}&sa=D`,
    `https://l.facebook.com/l.php?u=${ENCODED}`,
    `https://www.bing.com/ck/a?u=a1${Buffer.from(DESTINATION).toString("base64url")}`,
    `https://urldefense.com/v3/__${DESTINATION}__;!!abc$`,
    "https://urldefense.proofpoint.com/v2/url?u=https-3A__my-2Dshop.example.com_a",
    "https://www.google.com/amp/s/my-shop.example.com/a",
    "https://my--shop-example-com.translate.goog/a",
  ])("reads the destination of %s", (wrapper) => {
    expect(unwrapLink(new URL(wrapper)).href).toBe(DESTINATION);
  });

  it("unwraps a wrapper inside a wrapper", () => {
    const innerWrapper = encodeURIComponent(`https://www.google.com/url?q=${ENCODED}`);

    const url = unwrapLink(new URL(`https://l.facebook.com/l.php?u=${innerWrapper}`));

    expect(url.href).toBe(DESTINATION);
  });

  it("does not unwrap a host that only imitates a wrapper", () => {
    const url = new URL("https://google.example.com/url?q=https://paypal.com");

    expect(unwrapLink(url).hostname).toBe("google.example.com");
  });
});
