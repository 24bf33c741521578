import emailProviders from "email-providers/common.json" with { type: "json" };

import { analyzeLink } from "../../links/analyzeLink";
import { parseLink } from "../../links/parseLink";
import { LISTED_EMAIL_ADDRESSES, LISTED_WEBSITES } from "./listedContacts";

/** Spellings of the dot in a hostname that a reader understands and a link parser does not. */
const DISGUISED_DOTS = [
  / ?[[({<] ?(\.|dot|punto) ?[\])}>] ?/g,
  /[ _-]dot[ _-]/g,
  / \. ?(?=\p{L})/gu,
  /(?<=[a-z\d])[。·](?=[a-z])/g,
  // These separators also occur in ordinary sentences, so they need a well-known suffix.
  /(\. |,| punto | point | period )(?=(com|net|org|info|co|top|xyz)\b)/g,
];
const DISGUISED_AT_SIGN = / ?[[({<] ?(@|at) ?[\])}>] ?| @ | arroba /g;

/** The spaces in "e v i l". */
const LETTER_SPACING = /(?<=(^|[ .])[a-z\d]) (?=[a-z\d]\b)/g;

/** "help at gmail.com" names a mailbox, although gmail.com is an official domain. */
const SPOKEN_AT_SIGN = / at (?<domain>[a-z\d.-]*[a-z])/g;

const MARKDOWN_CHARACTERS = /[*`\\]/g;
const WORD_SEPARATOR = /[\s,;"“”«»()<>—]+/;
const SURROUNDING_PUNCTUATION = /^['‘[¿¡]+|['’]s\b|['’\].:!?/]+$/g;

/** Any suffix counts as a hostname, because the list of real suffixes changes. */
const ADDRESS_PATTERNS = {
  hostname: /[\p{L}\p{N}]\.\p{L}{2}/u,
  linkWithScheme: /:\/\//,
  emailAddressOrHandle: /@[\p{L}\p{N}]/u,
  paymentHandle: /^\$\p{L}/u,
  walletAddress: /[a-z\d]{26}/,
};

/**
 * Returns whether text holds a link, email address, handle or wallet address, other than an entry
 * of the contact directory or the bare official domain of a brand.
 */
export function containsUnlistedAddress(text: string): boolean {
  return restoreAddresses(text.toLowerCase())
    .split(WORD_SEPARATOR)
    .map((word) => word.replace(SURROUNDING_PUNCTUATION, ""))
    .some((word) => isAddress(word) && !isListedAddress(word));
}

function restoreAddresses(text: string): string {
  let restoredText = text
    .replace(MARKDOWN_CHARACTERS, "")
    .replace(LETTER_SPACING, "")
    .replace(DISGUISED_AT_SIGN, "@");
  for (const disguisedDot of DISGUISED_DOTS) {
    restoredText = restoredText.replace(disguisedDot, ".");
  }
  return restoredText.replace(SPOKEN_AT_SIGN, (match, domain: string) =>
    emailProviders.includes(domain) ? `@${domain}` : match,
  );
}

function isAddress(word: string): boolean {
  return Object.values(ADDRESS_PATTERNS).some((pattern) => pattern.test(word));
}

function isListedAddress(address: string): boolean {
  const website = address.replace(/^(https?:\/\/)?(www\.)?/, "");
  return (
    LISTED_EMAIL_ADDRESSES.includes(address) ||
    LISTED_WEBSITES.includes(website) ||
    isOfficialHostname(website)
  );
}

/** A path is never allowed, because anyone can own a page such as facebook.com/name. */
function isOfficialHostname(website: string): boolean {
  const url = parseLink(`https://${website}`);
  return url?.hostname === website && analyzeLink(url, "text").summary.status === "official";
}
