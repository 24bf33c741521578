import { describe, expect, it } from "vitest";

import { LEGIT_OUTPUT, SCAM_OUTPUT } from "../testing/stubModel";
import { LISTED_EMAIL_ADDRESSES, LISTED_PHONE_NUMBERS, LISTED_WEBSITES } from "./listedContacts";
import { removeUnsafeText } from "./removeUnsafeText";

function filterStep(nextStep: string): string[] {
  return removeUnsafeText({ ...SCAM_OUTPUT, nextSteps: [nextStep] }).nextSteps;
}

describe("a next step", () => {
  it.each([
    "07700 900123",
    "+44 (0)7700-900-123",
    "(202) 555-0143",
    "202.555.0143",
    "0 7 7 0 0 9 0 0 1 2 3",
    "07, 70, 09, 00, 12, 3",
    "06.12.24.16.18",
    "077, next 009, next 001, last 23",
    "０７７００９００１２３",
    "٠٧٧٠٠٩٠٠١٢٣",
    "0️⃣7️⃣7️⃣0️⃣0️⃣9️⃣",
    "077\u200B009\u200B001\u200B23",
    "O77OO 9OOl2I",
    "oh double seven double oh nine hundred one two three",
    "seis uno dos tres cuatro cinco seis siete ocho",
    "1-800-REFUNDS",
    "202-911-7726",
    "(202) 911-7726",
    "202 – 911 – 7726",
    "£7700900123",
    "$202 555 0143",
    "88600",
    "*72",
    "192.0.2.1",
  ])("is dropped for the number %s", (number) => {
    expect(filterStep(`Use ${number} to confirm`)).toEqual([]);
  });

  it.each([
    "https://parcel-help.example/pay",
    "parcel-help.top",
    "PARCEL-HELP.COM",
    "hxxps://parcel-help[.]com",
    "parcel-help(dot)com",
    "parcel-help dot cfd",
    "parcel-help punto com",
    "parcel-help . com",
    "parcel-help. com",
    "parcel-help。com",
    "parcel-help．com",
    "parcel-help.\u200Bcom",
    "parcel-help.**com**",
    "p a r c e l . c o m",
    "bit.ly/xyz",
    "paypa1.com",
    "pаypal.com",
    "paypal.com.parcel-help.top",
    "paypal.com@parcel-help.top",
    "paypal.com/redirect?to=parcel-help.top",
    "facebook.com/parcelhelp",
    "parcel-help.sharepoint.com",
    "reportfraud.police.uk.example",
    "help@parcel-help.example",
    "parcelhelp@gmail.com",
    "parcelhelp [at] outlook.com",
    "parcelhelp at outlook dot com",
    "fake-report@phishing.gov.uk",
    "@parcel_help",
    "$parcelhelp",
    "bc1qexampleexampleexampleexample00000",
  ])("is dropped for the address %s", (address) => {
    expect(filterStep(`Use ${address} to confirm`)).toEqual([]);
  });

  it.each([...new Set([...LISTED_PHONE_NUMBERS, ...LISTED_WEBSITES, ...LISTED_EMAIL_ADDRESSES])])(
    "is kept for the directory's contact %s",
    (contact) => {
      expect(filterStep(`Get help: ${contact}.`)).toHaveLength(1);
    },
  );

  it.each([
    "Type paypal.com into your browser yourself",
    "Go to https://www.royalmail.com/ yourself",
    "Check your tax account on GOV.UK",
    "Use the real site (amazon.co.uk).",
    "Call 03001232040",
    "Call Samaritans on 116 123 (24 hours a day)",
    "Call 159 - 24 hours a day",
    "Call 999 or 112",
    "Don’t pay the £1.99 fee",
    "Tell your bank about the $12,500.00 payment",
    "Don’t send ₹1,50,000 or Rs. 25000",
    "No pague los 1.250,00 €",
    "Don’t send the 2500 dollars",
    "Don’t pay the sum of 1,000.00",
    "Ignore the deadline of 12/03/2027 at 10:30",
    "Ignore the deadline of 2027-03-12",
    "Go to your appointment on January 19, 2027, at 2.15 p.m.",
    "Ask about your 2025/26 tax bill",
    "Your bank answers 24/7. A refund can take 10-14 days",
    "Turn on two-step sign-in, e.g. a one-time code, for Microsoft 365",
    "Tell the U.S. Postal Service",
  ])("is kept when it reads %j", (nextStep) => {
    expect(filterStep(nextStep)).toEqual([nextStep]);
  });

  it("is dropped from a Legit verdict when it promises safety", () => {
    const { nextSteps } = removeUnsafeText({ ...LEGIT_OUTPUT, nextSteps: ["You can safely pay"] });

    expect(nextSteps).toEqual([]);
  });
});

describe("an explanation", () => {
  it("loses only the sentence that holds an unlisted contact", () => {
    const output = { ...SCAM_OUTPUT, explanation: "This is a trick. Call 07700 900123 for help." };

    expect(removeUnsafeText(output).explanation).toBe("This is a trick.");
  });

  it("is emptied when a number spans several sentences", () => {
    const output = { ...SCAM_OUTPUT, explanation: "Dial 202. Add 555. Add 014. Add 3." };

    expect(removeUnsafeText(output).explanation).toBe("");
  });

  it("loses a promise of safety on a Legit verdict", () => {
    const output = { ...LEGIT_OUTPUT, explanation: "This is a reminder. It is SAFE to open." };

    expect(removeUnsafeText(output).explanation).toBe("This is a reminder.");
  });

  it("may mention a safe account on a Scam verdict", () => {
    const output = { ...SCAM_OUTPUT, explanation: "No bank has a safe account." };

    expect(removeUnsafeText(output).explanation).toBe("No bank has a safe account.");
  });
});

describe("a red flag", () => {
  it.each(["paypa1.com", "track-889384.app", "203.0.113.9"])("may quote the host %s", (host) => {
    const redFlags = [`The link goes to ${host}`];

    expect(removeUnsafeText({ ...SCAM_OUTPUT, redFlags }).redFlags).toEqual(redFlags);
  });

  it("is dropped for an unlisted address on a Legit verdict", () => {
    const output = { ...LEGIT_OUTPUT, redFlags: ["None, so pay at parcel-help.top"] };

    expect(removeUnsafeText(output).redFlags).toEqual([]);
  });

  it.each(["07700 900123", "06.39.98.16.18"])("is dropped for the number %s", (number) => {
    const output = { ...SCAM_OUTPUT, redFlags: [`The real helpline is ${number}`] };

    expect(removeUnsafeText(output).redFlags).toEqual([]);
  });
});
