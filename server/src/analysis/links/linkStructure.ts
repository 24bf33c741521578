import { unescape as decodePercentEscapes } from "node:querystring";

import { listParentDomains } from "../../data/links/parentDomains";
import { SHORTENER_DOMAINS } from "../../data/links/shorteners";
import { HIGH_ABUSE_SUFFIXES } from "../../data/links/suffixes";
import { findBrandMentions } from "./brandMentions";
import type { LinkParts } from "./linkParts";
import type { LinkSignal } from "./linkSignal";
import { getUserContentKind } from "./userContent";

const MAX_VISIBLE_USERINFO_LENGTH = 100;
const PROGRAM_FILE = /\.(?:apk|exe|scr|msi|bat|vbs|mobileconfig)$/i;
/** A page among the code files of a WordPress site. Intruders put pages there; owners do not. */
const SYSTEM_DIRECTORY_PAGE =
  /\/(?:wp-includes|wp-content|wp-admin\/[^/]+)\/(?:[^.]*|.*(?:\/|\.php|\.html?))$/i;

/** Reports text before "@". It precedes the hostname, so it can be misread as the destination. */
export function detectUrlUserinfo({ url, owner }: LinkParts): LinkSignal | null {
  if (url.username === "" && url.password === "") {
    return null;
  }

  const userinfo = decodePercentEscapes(`${url.username}:${url.password}`)
    .slice(0, MAX_VISIBLE_USERINFO_LENGTH)
    .toLowerCase();
  const brand = owner === null ? findBrandMentions(userinfo)[0]?.keyword.brand : undefined;
  const isDeceptive =
    brand !== undefined || (owner === null && /^www\.|\.(?:com|co|gov|org|net)\b/.test(userinfo));
  return { type: "urlUserinfo", brand, strength: isDeceptive ? "conclusive" : "warning" };
}

export function detectIpHost({ isIpAddress }: LinkParts): LinkSignal | null {
  return isIpAddress ? { type: "ipHost", strength: "warning" } : null;
}

export function detectShortener(link: LinkParts): LinkSignal | null {
  const isShortLink =
    link.pathText !== "/" &&
    listParentDomains(link.hostname).some((domain) => SHORTENER_DOMAINS.has(domain)) &&
    getUserContentKind(link) === null;
  return isShortLink ? { type: "shortener", strength: "warning" } : null;
}

export function detectProgramDownload({ url }: LinkParts): LinkSignal | null {
  return PROGRAM_FILE.test(url.pathname) ? { type: "programDownload", strength: "warning" } : null;
}

export function detectSystemDirectory({ url }: LinkParts): LinkSignal | null {
  return SYSTEM_DIRECTORY_PAGE.test(url.pathname)
    ? { type: "systemDirectory", strength: "warning" }
    : null;
}

export function detectSharedHost({ isSharedHost }: LinkParts): LinkSignal | null {
  return isSharedHost ? { type: "sharedHost", strength: "hint" } : null;
}

export function detectHighAbuseSuffix({ suffix }: LinkParts): LinkSignal | null {
  return HIGH_ABUSE_SUFFIXES.has(suffix)
    ? { type: "highAbuseSuffix", suffix, strength: "hint" }
    : null;
}

export function detectUnusualPort({ url }: LinkParts): LinkSignal | null {
  return ["", "80", "443"].includes(url.port) ? null : { type: "unusualPort", strength: "hint" };
}
