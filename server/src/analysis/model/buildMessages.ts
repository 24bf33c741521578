import type OpenAI from "openai";

import { getLocaleContacts } from "../explanation/localeContacts";
import { describeLinkSignals } from "../links/describeLinkSignals";
import type { LinkReport } from "../links/linkSignal";
import { SYSTEM_PROMPT } from "./systemPrompt";
import type { VerdictInput } from "./verdictModel";

const NO_TEXT_NOTE = "Text recognition found no text. Read the image itself.";

/** Returns the conversation for one check. Content appears only as JSON values or as the image. */
export function buildMessages(input: VerdictInput): OpenAI.ChatCompletionMessageParam[] {
  return [
    { role: "system", content: SYSTEM_PROMPT },
    { role: "user", content: buildUserContent(input) },
  ];
}

function buildUserContent(input: VerdictInput): string | OpenAI.ChatCompletionContentPart[] {
  const { inputType, image, qrCodeContents, locale } = input.item;
  const text = input.item.text.trim();
  const json = JSON.stringify({
    locale,
    contacts: describeContacts(locale),
    findings: describeFindings(input),
    note: image !== null && text === "" ? NO_TEXT_NOTE : undefined,
    item: { inputType, text, qrCodeContents },
  });

  if (image === null) {
    return json;
  }
  return [
    { type: "text", text: json },
    { type: "image_url", image_url: { url: `data:${image.mimeType};base64,${image.base64}` } },
  ];
}

function describeFindings({ item, report }: VerdictInput): object {
  return {
    minimumVerdict: report.minimumVerdict,
    isEmergency: report.isEmergency,
    channel: report.channel,
    signals: report.signals.map(({ type, range, detail }) => ({
      type,
      detail,
      quote: range === null ? null : item.text.slice(range.start, range.end),
    })),
    links: report.links.map(describeLink),
  };
}

function describeLink(link: LinkReport): object {
  const { displayHost, domain, status, brand, source } = link.summary;
  return { displayHost, domain, status, brand, source, warnings: describeLinkSignals(link) };
}

/** Omits each entry's source, which is a link that the model must not recommend. */
function describeContacts(locale: string): object | null {
  const contacts = getLocaleContacts(locale);
  if (contacts === null) {
    return null;
  }
  return Object.fromEntries(
    Object.entries(contacts).map(([purpose, { source, ...contact }]) => [purpose, contact]),
  );
}
