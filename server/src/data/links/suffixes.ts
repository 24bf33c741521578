/** Top-level domains that are free or very cheap to register, and so are often used in scams. */
export const HIGH_ABUSE_SUFFIXES = new Set(
  `autos bid bond buzz cam cc cf cfd click cyou date ga gq help icu lat live loan lol ml mom monster
   online pw qpon quest rest sbs shop site support tk top vip win work world xin xyz zip`.split(
    /\s+/,
  ),
);

/** Domains under which only public bodies can have a name. */
export const GOVERNMENT_DOMAINS = new Set(
  `gov mil gov.uk nhs.uk police.uk parliament.uk gov.scot gov.wales gov.ie gc.ca canada.ca
   gov.bc.ca gov.on.ca gov.ab.ca gov.mb.ca gov.sk.ca gov.nl.ca gov.ns.ca gouv.qc.ca
   gov.au govt.nz gov.in nic.in gov.sg gob.mx gob.es gouv.fr europa.eu gov.it gov.pl gov.pt gov.gr
   gov.br gov.za gov.hk gov.my gov.ph gov.pk gov.cn gov.tw gov.tr gov.ua gov.il gov.ae go.jp go.kr`.split(
    /\s+/,
  ),
);

/** Country domains that are sold to anyone, or are typos of .com, so they imply no local branch. */
export const OPEN_COUNTRY_SUFFIXES = new Set(
  "ai cm cn co gg im io la ly me om ru sh so su to tv us ws".split(" "),
);
