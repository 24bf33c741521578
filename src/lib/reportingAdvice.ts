import type { Channel, CountryContacts, OrganizationContact } from "@scamlight/contract";
import type { TFunction } from "i18next";

/** Returns one sentence per reporting route that fits channel, the quickest route first. */
export function buildReportingAdvice(
  { textForwarding, emailForwarding, reportingBody }: CountryContacts,
  channel: Channel,
  t: TFunction,
): string[] {
  const sentences: string[] = [];

  if (channel === "message" && textForwarding !== undefined) {
    const { phoneNumber, carrier } = textForwarding;
    sentences.push(
      carrier === undefined
        ? t("reporting.forwardText", { phoneNumber })
        : t("reporting.forwardTextWithCarrier", { phoneNumber, carrier }),
    );
  }
  if (channel === "email" && emailForwarding !== undefined) {
    sentences.push(t("reporting.forwardEmail", { emailAddress: emailForwarding.emailAddress }));
  }
  sentences.push(describeReportingBody(reportingBody, t));

  return sentences;
}

export function describeReportingBody(reportingBody: OrganizationContact, t: TFunction): string {
  const { regionalException } = reportingBody;
  const sentence = t("reporting.reportTo", {
    organization: describeOrganization(reportingBody, t),
  });
  return regionalException === undefined
    ? sentence
    : `${sentence} ${t("reporting.regionalException", regionalException)}`;
}

/** Returns the name with its website, or else with its phone number. */
export function describeOrganization(
  { name, website, phoneNumber }: OrganizationContact,
  t: TFunction,
): string {
  if (website !== undefined) {
    return t("reporting.nameWithWebsite", { name, website });
  }
  return phoneNumber === undefined
    ? name
    : t("reporting.nameWithPhoneNumber", { name, phoneNumber });
}
