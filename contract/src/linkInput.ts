import { MAX_LINK_LENGTH } from "./limits";
import { cleanLinkInput } from "./linkInputCleanup";
import { findTextInputProblem } from "./textInput";

export { LINK_START, LINK_TEXT_REWRITES, trimTrailingPunctuation } from "./linkInputCleanup";

/** "message" means that a whole message was pasted, which can be checked as text. */
export type LinkInputProblem =
  | "empty"
  | "too_long"
  | "email_address"
  | "phone_number"
  | "unsupported_scheme"
  | "message"
  | "not_a_link";

type LinkInputResult =
  { isValid: true; link: string } | { isValid: false; problem: LinkInputProblem };

const MIN_MESSAGE_WORD_COUNT = 4;
const MAX_PORT = 65_535;

/** Also matches mistyped forms, such as "https:/" and "https//". */
const WEB_SCHEME = /^(https?)(?::[/\\]*|;?\/\/)/i;
/** Has no dot, so that host:port is not read as a scheme. */
const OTHER_SCHEME = /^[a-z][a-z\d+-]*:\S/i;
const SCRIPT_SCHEME = /^(?:javascript|vbscript|data):/i;
/** Excludes "bank.com@other.example", which is a link with deceptive userinfo. */
const EMAIL_ADDRESS = /^mailto:|^(?!www\.|[^@]*\.(?:com|gov|co\.uk)@)[^\s/:@]+@[^\s/@]+$/i;
const PHONE_NUMBER = /^(?:tel|sms):\S+$|^(?!\d+\.\d\d$)\+?\d[\d\s().-]{3,22}\d$/i;

const HOST_AND_PORT = /^(\[[^\]]*\]|[^:]*)(?::(\d*))?$/;
const DOMAIN_NAME = /^(?:[\w\u00A1-\uFFFF-]+\.)+[a-z\u00A1-\uFFFF][\w\u00A1-\uFFFF-]+\.?$/i;
const FILE_NAME =
  /\.(?:pdf|docx?|xlsx?|pptx?|txt|csv|jpe?g|png|gif|heic|html?|php|exe|apk|mp[34])$/i;
const IPV4_ADDRESS = /^(?:(?:25[0-5]|2[0-4]\d|1?\d?\d)\.){3}(?:25[0-5]|2[0-4]\d|1?\d?\d)$/;
/** IPv6, or IPv4 in hexadecimal, octal or one number. Only a scheme marks these as links. */
const OTHER_IP_ADDRESS =
  /^\[[\da-f.]*:[\da-f:.]+\]$|^(?=.{7})(?:(?:0x[\da-f]+|\d+)(?:\.|$)){1,4}$/i;

/**
 * Returns input as an http or https link, or the reason why it is not one.
 * It does not use URL, because Expo's implementation lacks IDNA and so disagrees with Node's.
 */
export function parseLinkInput(input: string): LinkInputResult {
  if (findTextInputProblem("text", input) === "empty") {
    return { isValid: false, problem: "empty" };
  }
  if (input.trim().length > MAX_LINK_LENGTH) {
    return { isValid: false, problem: "too_long" };
  }

  const text = cleanLinkInput(input);
  const problem = findOtherContent(text);
  if (problem !== null) {
    return { isValid: false, problem };
  }

  const scheme = WEB_SCHEME.exec(text)?.[1]?.toLowerCase();
  const address = text.replace(WEB_SCHEME, "").replace(/^\/\//, "");
  if (!hasValidAuthority(address, scheme !== undefined)) {
    return { isValid: false, problem: "not_a_link" };
  }

  const link = `${scheme ?? "https"}://${address}`;
  return link.length > MAX_LINK_LENGTH
    ? { isValid: false, problem: "too_long" }
    : { isValid: true, link };
}

/** Returns what text is, if it is recognisably something other than one web link. */
function findOtherContent(text: string): LinkInputProblem | null {
  if (PHONE_NUMBER.test(text) && !IPV4_ADDRESS.test(text)) {
    return "phone_number";
  }

  const words = text.split(/\s+/);
  if (words.length > 1 && !SCRIPT_SCHEME.test(text)) {
    const hasAddress = /\w\.\w\w/.test(text);
    return hasAddress || words.length >= MIN_MESSAGE_WORD_COUNT ? "message" : "not_a_link";
  }
  if (EMAIL_ADDRESS.test(text)) {
    return "email_address";
  }
  return OTHER_SCHEME.test(text) && !WEB_SCHEME.test(text) ? "unsupported_scheme" : null;
}

function hasValidAuthority(address: string, hasScheme: boolean): boolean {
  const [authority = ""] = address.split(/[/\\?#]/);
  const hostAndPort = authority.slice(authority.lastIndexOf("@") + 1);
  const [, host = "", port = ""] = HOST_AND_PORT.exec(hostAndPort) ?? [];

  const isDomainName = DOMAIN_NAME.test(host) && !FILE_NAME.test(host);
  const isIpAddress = IPV4_ADDRESS.test(host) || (hasScheme && OTHER_IP_ADDRESS.test(host));
  return (isDomainName || isIpAddress) && Number(port) <= MAX_PORT;
}
