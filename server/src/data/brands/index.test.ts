import { parse } from "tldts";
import { describe, expect, it } from "vitest";

import { BRANDS, findBrandByHostname } from ".";

describe("BRANDS", () => {
  it("lists at least 200 organisations", () => {
    expect(BRANDS.length).toBeGreaterThanOrEqual(200);
  });

  it("has no repeated name", () => {
    expect(new Set(BRANDS.map(({ name }) => name)).size).toBe(BRANDS.length);
  });

  it("has only lower-case hostnames under real suffixes", () => {
    const invalidDomains = BRANDS.flatMap(({ domains }) => domains).filter((domain) => {
      const { hostname, isIcann } = parse(domain);
      return hostname !== domain || !isIcann;
    });

    expect(invalidDomains).toEqual([]);
  });
});

describe("findBrandByHostname", () => {
  it("finds the owner of a subdomain", () => {
    expect(findBrandByHostname("tools.usps.com")?.name).toBe("USPS");
  });

  it("prefers the longest listed domain", () => {
    expect(findBrandByHostname("www.tax.service.gov.uk")?.name).toBe("HMRC");
  });

  it("gives a shared domain to the first brand that lists it", () => {
    expect(findBrandByHostname("www.gov.uk")?.name).toBe("GOV.UK");
  });

  it("matches only whole labels", () => {
    expect(findBrandByHostname("notusps.com")).toBeNull();
  });
});
