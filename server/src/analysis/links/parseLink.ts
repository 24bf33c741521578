import { parseLinkInput } from "@scamlight/contract";
import { parse } from "tldts";

const MAX_HOSTNAME_LENGTH = 253;
/** Valid names from RFC 2606 that the Public Suffix List omits. */
const RESERVED_SUFFIXES = ["example", "test", "invalid"];

/** Returns input as a web link, or null if it is not one or its top-level domain does not exist. */
export function parseLink(input: string): URL | null {
  const result = parseLinkInput(input);
  const url = result.isValid ? URL.parse(result.link) : null;
  if (url === null || url.hostname.length > MAX_HOSTNAME_LENGTH) {
    return null;
  }

  const { isIp, isIcann, publicSuffix } = parse(url.hostname, { validateHostname: false });
  return isIp || isIcann || RESERVED_SUFFIXES.includes(publicSuffix ?? "") ? url : null;
}
