/** What anyone can put on a well-known service. */
export type UserContentKind = "site" | "form" | "file" | "chat" | "payment" | "post";

/**
 * Each entry is a domain, which covers its subdomains, and an optional path prefix.
 * A prefix of "/" covers every page except the home page. The first kind that matches applies.
 */
export const USER_CONTENT_LOCATIONS: { kind: UserContentKind; locations: string[] }[] = [
  {
    kind: "form",
    locations: [
      "docs.google.com/forms",
      "forms.gle/",
      "forms.office.com/",
      "forms.microsoft.com/",
      "forms.cloud.microsoft/",
      "customervoice.microsoft.com/",
      "form.jotform.com/",
      "typeform.com/to/",
      "tally.so/r/",
      "surveymonkey.com/r/",
      "forms.zohopublic.com/",
      "form.123formbuilder.com/",
      "wufoo.com/forms/",
    ],
  },
  {
    kind: "site",
    locations: [
      "sites.google.com/",
      "script.google.com/",
      "storage.cloud.google.com/",
      "storage.googleapis.com/",
      "firebasestorage.googleapis.com/",
      "sway.office.com/",
      "sway.cloud.microsoft/",
      "express.adobe.com/",
      "indd.adobe.com/",
      "ipfs.io/ipfs/",
      "telegra.ph/",
      "linktr.ee/",
    ],
  },
  {
    kind: "file",
    locations: [
      "docs.google.com/",
      "drive.google.com/",
      "drive.usercontent.google.com/",
      "lookerstudio.google.com/",
      "onedrive.live.com/",
      "1drv.ms/",
      "sharepoint.com",
      "dropbox.com/s/",
      "dropbox.com/sh/",
      "dropbox.com/scl/",
      "dropbox.com/t/",
      "wetransfer.com/downloads/",
      "we.tl/",
      "acrobat.adobe.com/id/",
      "icloud.com/iclouddrive/",
      "cdn.discordapp.com/",
      "box.com/s/",
      "mega.nz/",
      "mediafire.com/file/",
    ],
  },
  {
    kind: "chat",
    locations: [
      "wa.me/",
      "wa.link/",
      "chat.whatsapp.com/",
      "whatsapp.com/send",
      "whatsapp.com/channel/",
      "t.me/",
      "telegram.me/",
      "m.me/",
      "signal.me/",
      "signal.group/",
      "line.me/ti/",
      "discord.gg/",
      "discord.com/invite/",
    ],
  },
  {
    kind: "payment",
    locations: [
      "paypal.me/",
      "paypal.com/paypalme/",
      "paypal.com/invoice/",
      "paypal.com/donate",
      "paypal.com/ncp/",
      "cash.app/$",
      "venmo.com/u/",
      "revolut.me/",
      "monzo.me/",
      "wise.com/pay/",
      "buy.stripe.com/",
      "checkout.stripe.com/",
      "invoice.stripe.com/",
      "gofundme.com/f/",
    ],
  },
  {
    kind: "post",
    locations: [
      "facebook.com/",
      "fb.com/",
      "fb.me/",
      "fb.watch/",
      "instagram.com/",
      "tiktok.com/",
      "x.com/",
      "twitter.com/",
      "linkedin.com/",
      "youtube.com/",
      "youtu.be/",
      "snapchat.com/add/",
      "github.com/",
      "groups.google.com/",
      "maps.app.goo.gl/",
      "photos.app.goo.gl/",
      "discussions.apple.com/",
      "answers.microsoft.com/",
    ],
  },
];

/** First path segments that a social network keeps for its own pages. */
export const PLATFORM_PAGE =
  /^\/(?:login|signin|accounts?|settings|help|security|privacy|legal|policies|recover|hacked|checkpoint)(?:\.php)?(?:[/?]|$)/i;

/** Services that give anyone a subdomain but are not in the Public Suffix List. */
export const UNLISTED_HOSTING_DOMAINS = new Set(
  `000webhostapp.com glitch.me godaddysites.com jimdofree.com jimdosite.com mystrikingly.com
   site123.me tilda.ws tumblr.com ukit.me webnode.page weebly.com weeblysite.com wordpress.com
   cloudapp.azure.com`.split(/\s+/),
);

/** Business services where a company's own pages have its name as their subdomain. */
export const VENDOR_DOMAINS = new Set(
  `custhelp.com fandom.com greenhouse.io icims.com medallia.com myworkdayjobs.com narvar.com
   okta.com qualtrics.com service-now.com stackexchange.com statuspage.io taleo.net zendesk.com`.split(
    /\s+/,
  ),
);

/** Shared hosts made for blogs and documentation, where most sites are personal. */
export const PUBLISHING_HOST_DOMAINS = new Set(
  `bearblog.dev blogspot.com codeberg.page github.io gitlab.io hashnode.dev hatenablog.com
   neocities.org readthedocs.io sourceforge.io tumblr.com wordpress.com`.split(/\s+/),
);
