import type { Verdict } from "@scamlight/contract";

/**
 * What one signal is worth, and how it is put to the user.
 *
 * In user-facing text, "{It asks|They ask}" gives the first form for something written and the
 * second for a call or a visit. "{sender}" is the claimed sender, "{detail}" the signal's detail.
 */
export type SignalRule = {
  /** Added once to the item's total; see riskThresholds.ts. Negative for a sign of honesty. */
  points: number;
  /** Set only where the signal is conclusive alone. */
  minimumVerdict?: Verdict;
  redFlag?: string;
  /** Appends the matched words to redFlag when they are short enough to read. */
  isQuoted?: boolean;
  /** Completes "They want…". */
  goal?: string;
  /** One sentence that says how we can tell. */
  reason?: string;
};

/**
 * A signal that is found by its wording. A phrase is a list of slots separated by spaces:
 *
 *     pay|settle   either word             ..3       up to three other words
 *     the?         an optional slot        @amount   any phrase of that term in terms.ts
 *     block*       with regular endings    #link     a link; also #email, #phone, #money,
 *                                                    #number, and #masked for XX1234
 *     sign-in      two words in one slot   !zip      first or last: this word must not be there
 *
 * Words are written in lower case without apostrophes. A match that is negated ("never share this
 * code") or only mentioned ("scammers may ask for gift cards") is ignored; see negation.ts.
 */
export type WordingRule = SignalRule & { phrases: string[] };
