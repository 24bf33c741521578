import { parseCampaign } from "./campaign";

describe("parseCampaign", () => {
  it("reads the parameters of a campaign link", () => {
    const campaign = parseCampaign(
      "scamlight://open?utm_source=radio&utm_medium=ad&utm_campaign=winter#top",
    );

    expect(campaign).toEqual({ source: "radio", medium: "ad", name: "winter" });
  });

  it("reduces a value to the characters that the API accepts", () => {
    expect(parseCampaign("utm_source=Daily%20Mail!")?.source).toBe("daily_mail_");
  });

  it("returns null for a link without utm_source", () => {
    expect(parseCampaign("scamlight://expo-sharing")).toBeNull();
  });

  it("returns null for an organic install from Google Play", () => {
    expect(parseCampaign("utm_source=google-play&utm_medium=organic")).toBeNull();
  });
});
