import type { Brand } from "./brand";

export const NEW_ZEALAND_BRANDS: Brand[] = [
  {
    name: "Inland Revenue",
    category: "government",
    domains: ["ird.govt.nz"],
    aliases: ["IRD", "myIR"],
  },
  { name: "RealMe", category: "government", domains: ["realme.govt.nz"], isOrdinaryWord: true },
  {
    name: "NZ Transport Agency",
    category: "toll",
    domains: ["nzta.govt.nz"],
    aliases: ["NZTA", "Waka Kotahi"],
  },
  {
    name: "NZ Post",
    category: "courier",
    domains: ["nzpost.co.nz"],
    aliases: ["New Zealand Post"],
  },
  { name: "ASB", category: "bank", domains: ["asb.co.nz"], aliases: ["ASB Bank"] },
  { name: "BNZ", category: "bank", domains: ["bnz.co.nz"], aliases: ["Bank of New Zealand"] },
  { name: "Kiwibank", category: "bank", domains: ["kiwibank.co.nz"] },
  { name: "Spark", category: "telecom", domains: ["spark.co.nz"], isOrdinaryWord: true },
  { name: "One NZ", category: "telecom", domains: ["one.nz"] },
  { name: "Trade Me", category: "shop", domains: ["trademe.co.nz"], isOrdinaryWord: true },
];
