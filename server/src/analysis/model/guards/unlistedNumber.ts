import { LISTED_PHONE_NUMBERS } from "./listedContacts";

/** Three-digit numbers belong to public services. A premium short code has four digits or more. */
const MIN_SHORT_CODE_DIGIT_COUNT = 4;
const MIN_PHONE_NUMBER_DIGIT_COUNT = 7;

const LISTED_NUMBERS = LISTED_PHONE_NUMBERS.map((phoneNumber) =>
  [...phoneNumber.replace(/\D/g, "")].join("[ .()-]{0,2}"),
);

/** At most 99,999,999, so that a currency sign cannot disguise a full phone number. */
const QUANTITY = /([1-9]\d?[ ,.]\d{2,3}[ ,.]\d{3}|[1-9]\d{0,2}[ ,.]?\d{3}|\d{1,3})([,.]\d\d?)?/
  .source;
const CURRENCY_SIGN = /(\p{Sc}|\b(AUD|CAD|EUR|GBP|INR|MXN|NZD|SGD|USD|Rs\.?))/u.source;
const CURRENCY_NAME = /(dollars|pounds|euros|rupees|pesos|dólares)/.source;
const AMOUNT_WITHOUT_CURRENCY = /[1-9]\d{0,2},\d{3}\.\d\d/.source;
const AMOUNTS = [
  AMOUNT_WITHOUT_CURRENCY,
  `${CURRENCY_SIGN} ?${QUANTITY}`,
  `${QUANTITY} ?(${CURRENCY_SIGN}|${CURRENCY_NAME})`,
];

const YEAR = /20[0-4]\d/.source;
const DAY_OR_MONTH = /(0?[1-9]|[12]\d|3[01])/.source;
const TIME = /[012]?\d[:.][0-5]\d/.source;
const DATES_AND_TIMES = [
  `${DAY_OR_MONTH}[./-]${DAY_OR_MONTH}[./-](20)?[0-4]\\d( ${TIME})?`,
  `${YEAR}-${DAY_OR_MONTH}-${DAY_OR_MONTH}( ${TIME})?`,
  `${DAY_OR_MONTH}/${DAY_OR_MONTH}`,
  `${YEAR}([/-][0-4]\\d)?`,
  `${TIME}( ?- ?${TIME})?`,
  `\\d\\d ?- ?\\d\\d (minutes|hours|days)`,
];

/** Matches only a whole number: "999" in "0800 999 123" is part of another number. */
const ALLOWED_NUMBER = new RegExp(
  `(?<!\\d[ .)-]?)(${[...LISTED_NUMBERS, ...AMOUNTS, ...DATES_AND_TIMES].join("|")})(?![ .-]?\\d)`,
  "giu",
);

const DIGIT_WORDS = [
  "zero|oh|nought|one|two|three|four|five|six|seven|eight|nine|double|triple|hundred",
  "twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety",
  "cero|uno|dos|tres|cuatro|cinco|seis|siete|ocho|nueve",
];
const DIGIT_WORD = new RegExp(`\\b(${DIGIT_WORDS.join("|")})\\b`, "gi");

/** The letters O, I and l in a word that otherwise consists of digits, as in "O77OO". */
const DIGITS_WITH_LOOKALIKES = /\b[OoIl]*\d[\dOoIl]*\b/g;

/** Digits of any script, with no letter between them. */
const DIGIT_SEQUENCE = /\p{Nd}\P{L}*/gu;

/** A code such as *72 makes the phone forward its calls. */
const DIAL_CODE = /[*#]\d\d/;

/**
 * Returns whether text holds a number that could be dialled and is not in the contact directory.
 * It counts digits rather than parsing phone numbers, because a parser ignores unusual spellings
 * and unassigned ranges. Amounts, dates and times are allowed.
 */
export function containsUnlistedNumber(text: string): boolean {
  // Only the count of digits matters, so "0" represents any disguised digit. An allowed number
  // counts as one digit, so that it cannot hide the middle of a longer number.
  const remainder = text
    .replace(/\p{Dash}/gu, "-")
    .replace(ALLOWED_NUMBER, " 0 ")
    .replace(DIGITS_WITH_LOOKALIKES, (digits) => "0".repeat(digits.length))
    .replace(DIGIT_WORD, "0");
  const sequences = remainder.match(DIGIT_SEQUENCE) ?? [];

  return (
    DIAL_CODE.test(remainder) ||
    countDigits(remainder) >= MIN_PHONE_NUMBER_DIGIT_COUNT ||
    sequences.some((sequence) => countDigits(sequence) >= MIN_SHORT_CODE_DIGIT_COUNT)
  );
}

function countDigits(text: string): number {
  return text.match(/\p{Nd}/gu)?.length ?? 0;
}
