import { listParentDomains } from "../links/parentDomains.js";
import type { Brand } from "./brand.js";
import { AUSTRALIA_BRANDS } from "./australia.js";
import { CANADA_BRANDS } from "./canada.js";
import { COMMERCE_BRANDS } from "./commerce.js";
import { FINANCE_BRANDS } from "./finance.js";
import { INDIA_BRANDS } from "./india.js";
import { IRELAND_BRANDS } from "./ireland.js";
import { NEW_ZEALAND_BRANDS } from "./newZealand.js";
import { SINGAPORE_BRANDS } from "./singapore.js";
import { TECHNOLOGY_BRANDS } from "./technology.js";
import { UNITED_KINGDOM_BRANDS } from "./unitedKingdom.js";
import { UNITED_STATES_BRANDS } from "./unitedStates.js";
import { UNITED_STATES_FINANCE_BRANDS } from "./unitedStatesFinance.js";

export type { Brand, BrandCategory } from "./brand.js";

export const BRANDS: Brand[] = [
  ...TECHNOLOGY_BRANDS,
  ...COMMERCE_BRANDS,
  ...FINANCE_BRANDS,
  ...UNITED_STATES_FINANCE_BRANDS,
  ...UNITED_STATES_BRANDS,
  ...UNITED_KINGDOM_BRANDS,
  ...IRELAND_BRANDS,
  ...CANADA_BRANDS,
  ...AUSTRALIA_BRANDS,
  ...NEW_ZEALAND_BRANDS,
  ...INDIA_BRANDS,
  ...SINGAPORE_BRANDS,
];

/** Built in reverse, so that a shared domain maps to the first brand that lists it. */
const BRANDS_BY_DOMAIN = new Map(
  BRANDS.toReversed().flatMap((brand) => brand.domains.map((domain) => [domain, brand] as const)),
);

/**
 * Returns the brand that owns hostname (lower-case ASCII), or null. The longest listed domain wins.
 * Other brands can list the same domain: gov.uk gives GOV.UK, although HMRC uses it too.
 */
export function findBrandByHostname(hostname: string): Brand | null {
  const owners = listParentDomains(hostname).map((domain) => BRANDS_BY_DOMAIN.get(domain));
  return owners.find((brand) => brand !== undefined) ?? null;
}
