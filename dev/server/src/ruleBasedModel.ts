import { isImageInputType } from "@scamlight/contract";
import { eld } from "eld/extrasmall";

import type { Assessment } from "../../../server/src/analysis/analysisItem";
import { buildRuleBasedResult } from "../../../server/src/analysis/explanation/buildRuleBasedResult";
import { describeLinkSignals } from "../../../server/src/analysis/links/describeLinkSignals";
import { isCommonWord } from "../../../server/src/analysis/links/dictionary";
import type { VerdictInput, VerdictModel } from "../../../server/src/analysis/model/verdictModel";

const OTHER_LANGUAGE_RESULT = {
  verdict: "suspicious",
  confidence: 40,
  explanation:
    "This isn’t in English, and for now we can only judge English. We can’t tell if it is a scam. Treat it with care.",
  redFlags: ["It is in a language that we can’t check"],
  nextSteps: [
    "Don’t pay or share any details until you know what it says",
    "Ask someone you trust who reads the language",
    "If you have it in English, check that too",
  ],
  scamType: null,
} satisfies Partial<Assessment>;

/** Letters with nothing but punctuation around them, which leaves out links, codes and amounts. */
const WORD = /^\p{P}{0,3}([\p{L}\p{M}]{2,})\p{P}{0,3}$/u;
const LATIN_LETTER = /\p{Script=Latin}/gu;
const OTHER_LETTER = /[^\P{L}\p{Script=Latin}]/gu;
const MIN_WORD_COUNT = 3;
const READABLE_WORD = /[\p{L}\p{M}]{3,}/gu;
const MIN_READABLE_LETTER_COUNT = 5;

/**
 * Slang and names mislead both the detector and the dictionary, so text is in another language
 * only if it meets one of these rows. scoreRatio is the best language's score over that of English.
 */
const OTHER_LANGUAGE_CRITERIA = [
  { minWordCount: MIN_WORD_COUNT, maxEnglishWordShare: 0.75, minScoreRatio: 1.15 },
  { minWordCount: 6, maxEnglishWordShare: 0.9, minScoreRatio: 1.3 },
  { minWordCount: 6, maxEnglishWordShare: 0.25, minScoreRatio: 0 },
];

function isOtherLanguage(submittedText: string): boolean {
  const text = submittedText.normalize("NFKC").replace(/\p{Cf}/gu, "");
  const countMatches = (pattern: RegExp): number => text.match(pattern)?.length ?? 0;
  if (countMatches(OTHER_LETTER) > countMatches(LATIN_LETTER) / 2) {
    return true;
  }

  const words = text.split(/\s+/).flatMap((chunk) => WORD.exec(chunk)?.[1]?.toLowerCase() ?? []);
  if (words.length < MIN_WORD_COUNT) {
    return false;
  }

  const englishWordShare = words.filter(isCommonWord).length / words.length;
  const scores = eld.detect(words.join(" ")).getScores();
  const bestScore = Math.max(0, ...Object.values(scores));
  return OTHER_LANGUAGE_CRITERIA.some(
    ({ minWordCount, maxEnglishWordShare, minScoreRatio }) =>
      words.length >= minWordCount &&
      englishWordShare <= maxEnglishWordShare &&
      bestScore >= (scores.en ?? 0) * minScoreRatio,
  );
}

function assessItem({ item, report }: VerdictInput): Assessment {
  const assessment = buildRuleBasedResult(item, report);
  // A link is judged alike in any language, and it can prove a scam by itself.
  const isDecided = assessment.verdict === "scam" || report.channel === "link";
  if (isDecided || !isOtherLanguage(item.text)) {
    return assessment;
  }

  const linkRedFlags = report.links
    .filter(({ verdict }) => verdict !== "legit")
    .flatMap(describeLinkSignals);
  return {
    ...assessment,
    ...OTHER_LANGUAGE_RESULT,
    redFlags: [...linkRedFlags, ...OTHER_LANGUAGE_RESULT.redFlags],
  };
}

/** The rules cannot see, so an image needs a QR code, a link, or words beyond a clock and noise. */
function isReadable({ item, report }: VerdictInput): boolean {
  const letterCount = item.text.match(READABLE_WORD)?.join("").length ?? 0;
  return (
    !isImageInputType(item.inputType) ||
    item.qrCodeContents.length > 0 ||
    report.links.length > 0 ||
    letterCount >= MIN_READABLE_LETTER_COUNT
  );
}

/** Returns a model that answers from the rules alone, so that checks work without an API key. */
export function createRuleBasedModel(): VerdictModel {
  return {
    async requestVerdict(input) {
      return JSON.stringify({ ...assessItem(input), isReadable: isReadable(input) });
    },
  };
}
