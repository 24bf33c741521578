import commonProviders from "email-providers/common.json" with { type: "json" };
import { getCountryCallingCode, isSupportedCountry } from "libphonenumber-js";

import type { Brand } from "../../data/brands/index";
import type { SignalType } from "../../data/messages/signalRules";
import type { AnalysisItem } from "../analysisItem";
import type { Signal } from "../signalReport";
import type { Entity } from "./findEntities";
import { analyzeHost } from "./hostOwnership";

/** The package also lists these, which give no mailboxes to the public. */
const CORPORATE_DOMAINS = ["facebook.com", "alibaba.com", "example.com"];
const FREE_EMAIL_DOMAINS = new Set(
  commonProviders.filter((domain) => !CORPORATE_DOMAINS.includes(domain)),
);

/** Senders give their own address first, and this bounds the work for a long recipient list. */
const MAX_EMAIL_ADDRESS_COUNT = 4;
/** The status bar and the title of a conversation fit in this many characters. */
const MAX_HEADER_LENGTH = 40;
const RECIPIENT_LABEL =
  /\b(?:^to|cc|dear|hi|hello|for|account|id|sent to|user)[:,]?\s[^\n]{0,2}$/im;
/** 090 and 0871 in the United Kingdom, and 1-900 in North America. */
const PREMIUM_RATE_NUMBER = /^(?:(?:0|\+44)(?:90\d|871)|\+?1900)\d{7}$/;
const PAYMENT_QR_CODE =
  /^(?:bitcoin|ethereum|litecoin|monero|tron|solana|upi|payto):|^000201|^BCD\s/i;

function getEmailTypes(domain: string, sender: Brand | null): SignalType[] {
  const mismatchTypes: SignalType[] = sender === null ? [] : ["senderEmailMismatch"];
  if (FREE_EMAIL_DOMAINS.has(domain)) {
    return sender?.domains[0] === domain ? [] : ["freeEmailAddress", ...mismatchTypes];
  }

  const status = analyzeHost(domain)?.summary.status;
  if (status === "lookalike") {
    return ["deceptiveEmailAddress"];
  }
  return status === undefined || status === "official" ? [] : mismatchTypes;
}

function findEmailSignals(text: string, entities: Entity[], sender: Brand | null): Signal[] {
  return entities
    .filter(({ placeholder }) => placeholder === "#email")
    .slice(0, MAX_EMAIL_ADDRESS_COUNT)
    .filter(({ start }) => !RECIPIENT_LABEL.test(text.slice(Math.max(0, start - 12), start)))
    .flatMap(({ start, end }) => {
      const address = text.slice(start, end).replace(/\s/g, "").toLowerCase();
      const detail = address.slice(address.indexOf("@") + 1);
      return getEmailTypes(detail, sender).map((type) => ({ type, range: { start, end }, detail }));
    });
}

function isForeignNumber(phoneNumber: string, locale: string): boolean {
  const region = phoneNumber.startsWith("+") ? (new Intl.Locale(locale).region ?? "") : "";
  return isSupportedCountry(region) && !phoneNumber.startsWith(`+${getCountryCallingCode(region)}`);
}

function findPhoneSignals({ inputType, text, locale }: AnalysisItem, entities: Entity[]): Signal[] {
  return entities
    .filter(({ placeholder }) => placeholder === "#phone")
    .flatMap(({ start, end }) => {
      const isHeader = inputType === "screenshot" && start < MAX_HEADER_LENGTH;
      const types: SignalType[] = [isHeader ? "unsavedNumber" : "phoneNumber"];
      const phoneNumber = text.slice(start, end).replace(/[^+\d]/g, "");
      if (isForeignNumber(phoneNumber, locale)) {
        types.push("foreignNumber");
      }
      if (PREMIUM_RATE_NUMBER.test(phoneNumber)) {
        types.push("premiumNumber");
      }
      return types.map((type) => ({ type, range: { start, end } }));
    });
}

/** Returns what the email addresses, phone numbers and payment codes of item show about its sender. */
export function findAddressSignals(
  item: AnalysisItem,
  entities: Entity[],
  sender: Brand | null,
): Signal[] {
  const hasPaymentCode = item.qrCodeContents.some((content) => PAYMENT_QR_CODE.test(content));
  return [
    ...findEmailSignals(item.text, entities, sender),
    ...findPhoneSignals(item, entities),
    ...(hasPaymentCode ? [{ type: "paymentQrCode" as const, range: null }] : []),
  ];
}
