import type { Campaign } from "@scamlight/contract";

const MAX_PARAMETER_LENGTH = 64;

/** Reads the UTM parameters of a URL or a bare query string. Returns null without utm_source. */
export function parseCampaign(urlOrQuery: string): Campaign | null {
  const query = urlOrQuery.slice(urlOrQuery.indexOf("?") + 1).replace(/#.*/, "");
  const parameters = new URLSearchParams(query);
  const source = readParameter(parameters, "utm_source");
  const medium = readParameter(parameters, "utm_medium");

  // Google Play gives this medium to an install that no campaign led to.
  if (source === null || medium === "organic") {
    return null;
  }
  return { source, medium, name: readParameter(parameters, "utm_campaign") };
}

function readParameter(parameters: URLSearchParams, name: string): string | null {
  const value = (parameters.get(name) ?? "")
    .trim()
    .toLowerCase()
    .replace(/[^a-z0-9_.-]+/g, "_")
    .slice(0, MAX_PARAMETER_LENGTH);
  return value === "" ? null : value;
}
