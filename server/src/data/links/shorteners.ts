/** Services that forward to a destination which anyone can set and the link does not show. */
export const SHORTENER_DOMAINS = new Set(
  `adf.ly bit.do bit.ly bitly.ws bl.ink buff.ly clck.ru cutt.ly cutt.us did.li dub.sh gg.gg goo.gl
   goo.su is.gd j.mp kutt.it l.ead.me lihi.cc ln.run lnkd.in me-qr.com mimecastprotect.com n9.cl
   ouo.io ow.ly q-r.to qr.codes qr.net qrco.de rb.gy rebrand.ly reurl.cc s.id short.gy shorter.me
   shorturl.at shrtco.de snip.ly soo.gd surl.li t.co t.ly t2m.io tiny.cc tiny.one tinyurl.com
   tny.im u.to urlz.fr v.gd v.ht vk.cc x.gd app.link page.link onelink.me ct.sendgrid.net
   share.google search.app safelinks.protection.outlook.com`.split(/\s+/),
);
