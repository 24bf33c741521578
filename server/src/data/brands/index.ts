import { listParentDomains } from "../links/parentDomains";
import type { Brand } from "./brand";
import { AUSTRALIA_BRANDS } from "./australia";
import { CANADA_BRANDS } from "./canada";
import { COMMERCE_BRANDS } from "./commerce";
import { FINANCE_BRANDS } from "./finance";
import { INDIA_BRANDS } from "./india";
import { IRELAND_BRANDS } from "./ireland";
import { NEW_ZEALAND_BRANDS } from "./newZealand";
import { SINGAPORE_BRANDS } from "./singapore";
import { TECHNOLOGY_BRANDS } from "./technology";
import { UNITED_KINGDOM_BRANDS } from "./unitedKingdom";
import { UNITED_STATES_BRANDS } from "./unitedStates";
import { UNITED_STATES_FINANCE_BRANDS } from "./unitedStatesFinance";

export type { Brand, BrandCategory } from "./brand";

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
