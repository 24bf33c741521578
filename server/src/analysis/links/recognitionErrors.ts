import getEditDistance from "damerau-levenshtein";

import { BRANDS } from "../../data/brands";
import type { LinkParts } from "./linkParts";
import type { LinkSignal } from "./linkSignal";
import { createSkeleton } from "./skeleton";

const OFFICIAL_SKELETONS = BRANDS.flatMap(({ domains }) =>
  domains.filter((domain) => domain.includes(".")).map((domain) => createSkeleton(domain).text),
);

/** Returns whether misread characters or one edit could have made link's host from a listed one. */
function isNearOfficialHost({ displayHost }: LinkParts): boolean {
  // A dot can be misread as a hyphen or lost, so any trailing run of parts may be the domain.
  const parts = displayHost.replace(/^www/, "").split(/[.-]/);
  return parts
    .map((_part, index) => createSkeleton(parts.slice(index).join("")).text)
    .some((skeleton, index) =>
      OFFICIAL_SKELETONS.some((officialSkeleton) => {
        const followsHyphen = displayHost.at(-parts.slice(index).join(".").length - 1) === "-";
        const maxEditCount = followsHyphen ? 0 : 1;
        return (
          Math.abs(skeleton.length - officialSkeleton.length) <= maxEditCount &&
          getEditDistance(skeleton, officialSkeleton).steps <= maxEditCount
        );
      }),
    );
}

/** Lowers to a warning each conclusive signal that an error of text recognition could explain. */
export function discountRecognitionErrors(signals: LinkSignal[], link: LinkParts): LinkSignal[] {
  return signals.map((signal) => {
    const isAboutSpelling =
      signal.type === "lookalikeCharacters" || signal.type === "misspelledBrand";
    const isDoubtful =
      signal.strength === "conclusive" && (isAboutSpelling || isNearOfficialHost(link));
    return isDoubtful ? { ...signal, strength: "warning" } : signal;
  });
}
