import { CONTACT_DIRECTORY } from "@scamlight/contract";

import { i18n } from "../locales/i18n";
import { buildReportingAdvice } from "./reportingAdvice";

describe("buildReportingAdvice", () => {
  it("starts with the forwarding number for a text message", () => {
    const [advice] = buildReportingAdvice(CONTACT_DIRECTORY.US, "message", i18n.t);

    expect(advice).toBe("If it came as a text, forward it to 7726.");
  });

  it("names the carrier where only one takes forwarded texts", () => {
    const [advice] = buildReportingAdvice(CONTACT_DIRECTORY.AU, "message", i18n.t);

    expect(advice).toBe("If it came as a text and you are with Telstra, forward it to 7226.");
  });

  it("starts with the forwarding address for an email", () => {
    const [advice] = buildReportingAdvice(CONTACT_DIRECTORY.GB, "email", i18n.t);

    expect(advice).toBe("Forward the email to report@phishing.gov.uk.");
  });

  it("gives only the reporting body for a call", () => {
    const advice = buildReportingAdvice(CONTACT_DIRECTORY.NZ, "call", i18n.t);

    expect(advice).toEqual(["Tell the police on 105."]);
  });

  it("names the separate route for Scotland", () => {
    const [advice] = buildReportingAdvice(CONTACT_DIRECTORY.GB, "letter", i18n.t);

    expect(advice).toContain("In Scotland, call Police Scotland on 101 instead.");
  });
});
