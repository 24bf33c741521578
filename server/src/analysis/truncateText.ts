const MAX_ADDRESS_LENGTH = 60;

const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

/** Bounded, so that text in a script without spaces loses at most 40 more characters. */
const TRAILING_PARTIAL_WORD = /\s\S{0,40}$/;

/** Returns at most maxLength UTF-16 code units of text, without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE, "");
}

/** Shortens text that exceeds maxLength to its last whole word, followed by an ellipsis. */
export function truncateAtWord(text: string, maxLength: number): string {
  if (text.length <= maxLength) {
    return text;
  }
  return `${truncateText(text, maxLength - 1).replace(TRAILING_PARTIAL_WORD, "")}…`;
}

/** Keeps the end of a long address, because the end decides where it goes. */
export function truncateAddress(address: string): string {
  return address.length > MAX_ADDRESS_LENGTH ? `…${address.slice(-MAX_ADDRESS_LENGTH)}` : address;
}
