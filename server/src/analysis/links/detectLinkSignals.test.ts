import { describe, expect, it } from "vitest";

import { detectLinkSignals } from "./detectLinkSignals";
import { splitLink } from "./linkParts";
import { isFlagging, type LinkSignal } from "./linkSignal";

function detectSignals(address: string): LinkSignal[] {
  return detectLinkSignals(splitLink(new URL(`https://${address}`)));
}

describe("detectLinkSignals", () => {
  it.each([
    ["paypa1.com", "lookalikeCharacters"],
    ["rnicrosoft.com", "lookalikeCharacters"],
    ["\u0430\u0440\u0440\u04CF\u0435.com", "lookalikeCharacters"],
    ["vill\u0430gestore.com", "lookalikeCharacters"],
    ["examp1e-bank.com", "lookalikeCharacters"],
    ["microsfot.com", "misspelledBrand"],
    ["netflxbilling.com", "misspelledBrand"],
    ["chase.com.example.net", "brandInSubdomain"],
    ["uspsredelivery.com", "brandWithWords"],
    ["paypal-verify.pages.dev", "brandOnSharedHost"],
    ["xfinity-billing.weebly.com", "brandOnSharedHost"],
    ["sites.google.com/view/paypal-refund", "brandInPath"],
    ["gov-uk-rebate.com", "governmentImitation"],
    ["paypal.com@example.net", "urlUserinfo"],
  ])("finds %s conclusive by %s", (address, type) => {
    expect(detectSignals(address)).toContainEqual(
      expect.objectContaining({ type, strength: "conclusive" }),
    );
  });

  it.each([
    ["netflixtechblog.com", "brandWithWords"],
    ["chase.cm", "brandWithOtherSuffix"],
    ["example.com/paypal/login.php", "brandInPath"],
    ["village.com-help.net", "falseSuffix"],
    ["203.0.113.7", "ipHost"],
    ["bit.ly/xyz", "shortener"],
    ["forms.gle/abc", "userContent"],
    ["storage.googleapis.com/abc/index.html", "userContent"],
    ["parcel-redelivery-fee.com", "lureWords"],
    ["example.com/tracker.apk", "programDownload"],
    ["example.com/wp-includes/js/a/index.php", "systemDirectory"],
  ])("warns about %s by %s", (address, type) => {
    expect(detectSignals(address)).toContainEqual(
      expect.objectContaining({ type, strength: "warning" }),
    );
  });

  it.each([
    ["a longer word", "applebees.com"],
    ["an abbreviation inside a word", "firstlogin.com"],
    ["a brand across two words", "columbusbankandtrust.com"],
    ["a word one edit from a brand", "finance.com"],
    ["other initials", "mebank.com.au"],
    ["an ordinary word as a subdomain", "apple.example.com"],
    ["a brand's page at a vendor", "netflix.zendesk.com"],
    ["an unlisted country site", "www.google.co.ke"],
    ["an unlisted government", "www.gov.si"],
    ["an accented name", "münchen.de"],
    ["a name in one other alphabet", "пример.рф"],
    ["digits that are numbers", "a1-autocare247.com"],
    ["a sign-in subdomain", "secure.login.example.com"],
    ["an article about a brand", "example.com/news/paypal-refund"],
    ["an uploaded file", "example.com/wp-content/uploads/menu.pdf"],
    ["an @ in the path", "example.com/@bank"],
  ])("does not flag %s", (_kind, address) => {
    expect(detectSignals(address).filter(isFlagging)).toEqual([]);
  });
});
