import { isImageInputType } from "@scamlight/contract";

import type { Brand } from "../../data/brands/index";
import type { SignalType } from "../../data/messages/signalRules";
import type { AnalysisItem } from "../analysisItem";
import { findLinks } from "../links/findLinks";
import type { Signal } from "../signalReport";
import { findAddressSignals } from "./findAddressSignals";
import { BRAND_WORDS, findClaimedSender } from "./findClaimedSender";
import { findEntities } from "./findEntities";
import type { ItemLink } from "./findItemLinks";
import { findLinkSignals } from "./findLinkSignals";
import { findWordingSignals, RULE_WORDS } from "./findWordingSignals";
import { createLexicon } from "./normalizeWord";
import type { Wording } from "./scoreWording";
import { type Token, tokenizeText } from "./tokenizeText";

const LEXICON = createLexicon([...BRAND_WORDS, ...RULE_WORDS]);

const SENDER_TYPES: Partial<Record<Brand["category"], SignalType>> = {
  bank: "bank",
  courier: "parcel",
  government: "government",
  toll: "roadCharge",
  utility: "utility",
};

function getSenderSignals(sender: Brand | null): Signal[] {
  const types = sender === null ? [] : (["namedSender", SENDER_TYPES[sender.category]] as const);
  return types.flatMap((type) => (type === undefined ? [] : [{ type, range: null }]));
}

/** Text recognition swaps characters by itself, so only pasted text can show a deliberate disguise. */
function findDisguisedWords(item: AnalysisItem, tokens: Token[]): Signal[] {
  return tokens
    .filter(({ isDisguised }) => isDisguised && !isImageInputType(item.inputType))
    .map(({ start, end }) => ({ type: "disguisedWord", range: { start, end } }));
}

/** A prompt to follow a link, in an item that shows none, points to a button or an unread QR code. */
function findHiddenLinks(wordingSignals: Signal[], links: ItemLink[]): Signal[] {
  return wordingSignals
    .filter(({ type }) => type === "linkPrompt" && links.length === 0)
    .map(({ range }) => ({ type: "hiddenLink", range }));
}

/** A QR code can hold a message of its own. Its words have no offsets in the item's text. */
function findQrCodeSignals(content: string): Signal[] {
  const entities = findEntities(
    content,
    findLinks(content).map(({ range }) => range),
  );
  const signals = findWordingSignals(content, tokenizeText(content, entities, LEXICON));
  return signals.map(({ type }) => ({ type, range: null }));
}

/** Returns every signal in item, harmless ones included, and the organisation it claims to be from. */
export function findMessageSignals(
  item: AnalysisItem,
  links: ItemLink[],
): { signals: Signal[]; sender: Brand | null; wording: Wording } {
  const entities = findEntities(
    item.text,
    links.flatMap(({ range }) => range ?? []),
  );
  const tokens = tokenizeText(item.text, entities, LEXICON);
  const sender = findClaimedSender(item.text, tokens);
  const wordingSignals = findWordingSignals(item.text, tokens).filter(
    ({ type }) => type !== "readerStartedIt" || item.inputType === "describe",
  );
  const isBareLink = links.length > 0 && tokens.every(({ word }) => word === "#link");

  const signals: Signal[] = [
    ...(isBareLink ? [{ type: "bareLink" as const, range: null }] : []),
    ...(item.inputType === "describe" ? [{ type: "described" as const, range: null }] : []),
    ...wordingSignals,
    ...item.qrCodeContents.flatMap(findQrCodeSignals),
    ...getSenderSignals(sender),
    ...findLinkSignals(item.text, tokens, links, sender),
    ...findHiddenLinks(wordingSignals, links),
    ...findAddressSignals(item, entities, sender),
    ...findDisguisedWords(item, tokens),
  ];
  const foundTypes = [...new Set(signals.map(({ type }) => type))];
  return { signals, sender, wording: { inputType: item.inputType, tokens, foundTypes } };
}
