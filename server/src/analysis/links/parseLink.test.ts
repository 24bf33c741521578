import { describe, expect, it } from "vitest";

import { parseLink } from "./parseLink";

describe("parseLink", () => {
  it("converts an international name to ASCII", () => {
    expect(parseLink("münchen.de")?.hostname).toBe("xn--mnchen-3ya.de");
  });

  it("accepts a public suffix that is itself a site", () => {
    expect(parseLink("gov.uk")?.href).toBe("https://gov.uk/");
  });

  it("rejects a top-level domain that does not exist", () => {
    expect(parseLink("Mr.Smith")).toBeNull();
  });

  it("rejects the content of a Wi-Fi QR code", () => {
    expect(parseLink("WIFI:S:cafe.com;T:WPA;;")).toBeNull();
  });
});
