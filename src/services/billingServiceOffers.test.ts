import { getTrialDayCount, selectOffer } from "./billingServiceOffers";
import type { StoreOffer } from "./storeClient";

const TRIAL_OFFER: StoreOffer = {
  productId: "scamlight.annual",
  offerToken: "trial",
  displayPrice: "$29.99",
  price: 29.99,
  currencyCode: "USD",
  trialPeriod: "P1W",
};

describe("selectOffer", () => {
  it("returns a trial offer that cannot be declined", () => {
    expect(selectOffer([TRIAL_OFFER], "annual", false)).toBe(TRIAL_OFFER);
  });

  it("ignores the offers of another plan", () => {
    expect(selectOffer([TRIAL_OFFER], "monthly", true)).toBeUndefined();
  });
});

describe("getTrialDayCount", () => {
  it.each([
    ["P7D", 7],
    ["P2W", 14],
    ["P4W2D", 30],
    ["P1M", 30],
    ["P1Y", 365],
    [null, null],
  ])("converts trialPeriod %s to %s", (trialPeriod, expectedDayCount) => {
    expect(getTrialDayCount({ ...TRIAL_OFFER, trialPeriod })).toBe(expectedDayCount);
  });
});
