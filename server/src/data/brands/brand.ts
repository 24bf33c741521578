export type BrandCategory =
  | "bank"
  | "payment"
  | "investment"
  | "crypto"
  | "courier"
  | "government"
  | "toll"
  | "shop"
  | "technology"
  | "social"
  | "entertainment"
  | "telecom"
  | "utility"
  | "travel"
  | "insurance";

/** An organisation that scams commonly impersonate. */
export type Brand = {
  /** The name that users see. */
  name: string;
  category: BrandCategory;
  /**
   * Domains that the organisation uses, each with its subdomains. The first is the main one.
   * Includes its own short-link domains, such as aka.ms. Related brands can share a domain.
   */
  domains: [string, ...string[]];
  /** Other names that people write for the organisation or its products. None is a common word. */
  aliases?: string[];
  /** True if name is also an ordinary word, a surname or the name of unrelated organisations. */
  isOrdinaryWord?: true;
};
