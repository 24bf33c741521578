import type { Brand } from "./brand";

export const IRELAND_BRANDS: Brand[] = [
  { name: "An Post", category: "courier", domains: ["anpost.com", "anpost.ie"] },
  {
    name: "Revenue",
    category: "government",
    domains: ["revenue.ie", "ros.ie"],
    aliases: ["Revenue Commissioners"],
    isOrdinaryWord: true,
  },
  { name: "MyGovID", category: "government", domains: ["mygovid.ie"] },
  { name: "MyWelfare", category: "government", domains: ["mywelfare.ie"] },
  { name: "HSE", category: "government", domains: ["hse.ie"] },
  { name: "eFlow", category: "toll", domains: ["eflow.ie"] },
  {
    name: "AIB",
    category: "bank",
    domains: ["aib.ie", "aibgb.co.uk", "aibni.co.uk"],
    aliases: ["Allied Irish Banks"],
  },
  {
    name: "Bank of Ireland",
    category: "bank",
    domains: ["bankofireland.com", "365online.com", "bankofirelanduk.com", "boi.com"],
    aliases: ["BOI"],
  },
  {
    name: "PTSB",
    category: "bank",
    domains: ["ptsb.ie", "permanenttsb.ie", "open24.ie"],
    aliases: ["Permanent TSB"],
  },
  { name: "Electric Ireland", category: "utility", domains: ["electricireland.ie"] },
  { name: "Eir", category: "telecom", domains: ["eir.ie"], isOrdinaryWord: true },
];
