import { MAX_DESCRIPTION_LENGTH, MAX_TEXT_LENGTH, MIN_DESCRIPTION_LENGTH } from "./limits";

export type TextInputProblem = "empty" | "too_short" | "too_long";

export const TEXT_LENGTH_LIMITS = {
  text: { minLength: 1, maxLength: MAX_TEXT_LENGTH },
  describe: { minLength: MIN_DESCRIPTION_LENGTH, maxLength: MAX_DESCRIPTION_LENGTH },
};

const VISIBLE_CHARACTER = /[^\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069]/;

/** Returns the reason why text cannot be submitted, or null. Surrounding whitespace is not counted. */
export function findTextInputProblem(
  inputType: keyof typeof TEXT_LENGTH_LIMITS,
  text: string,
): TextInputProblem | null {
  const { minLength, maxLength } = TEXT_LENGTH_LIMITS[inputType];
  const trimmedLength = text.trim().length;

  if (!VISIBLE_CHARACTER.test(text)) {
    return "empty";
  }
  if (trimmedLength < minLength) {
    return "too_short";
  }
  return trimmedLength > maxLength ? "too_long" : null;
}
