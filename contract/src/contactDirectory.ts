/** source is the page that confirms the entry. Check each one before a release. */
export type PhoneContact = { name: string; phoneNumber: string; source: string };

export type OrganizationContact = {
  name: string;
  phoneNumber?: string;
  website?: string;
  /** Who to call in a part of the country that the organisation does not cover. */
  regionalException?: { region: string; name: string; phoneNumber: string };
  source: string;
};

/** An optional entry is absent where the country has no such service, or none is confirmed. */
export type CountryContacts = {
  emergency: { phoneNumber: string; source: string };
  /** Present where the ambulance has a number of its own. */
  ambulance?: { phoneNumber: string; source: string };
  crisisLine: PhoneContact;
  bankLine?: PhoneContact;
  /** carrier is present where only that carrier's customers can use the number. */
  textForwarding?: { phoneNumber: string; carrier?: string; source: string };
  emailForwarding?: { emailAddress: string; source: string };
  /** name completes the sentence "Tell …". */
  reportingBody: OrganizationContact;
  identityHelp?: OrganizationContact;
};

export const COUNTRY_CODES = ["AU", "CA", "IN", "IE", "MX", "NZ", "SG", "ES", "GB", "US"] as const;
export type CountryCode = (typeof COUNTRY_CODES)[number];

const SCAMWATCH_PAGE =
  "https://www.scamwatch.gov.au/stay-protected/what-to-do-if-youve-been-scammed";
const ANTI_FRAUD_CENTRE_PAGE =
  "https://antifraudcentre-centreantifraude.ca/scams-fraudes/victim-victime-eng.htm";
const INTERNAL_AFFAIRS_PAGE = "https://www.dia.govt.nz/Spam-How-to-Report-Scams";
const LIFELINE_988_PAGE =
  "https://health.wyo.gov/publichealth/prevention/wivpp/suicide-prevention/988-suicide-crisis-lifeline";

export const CONTACT_DIRECTORY: Record<CountryCode, CountryContacts> = {
  AU: {
    emergency: {
      phoneNumber: "000",
      source: "https://lifelineh2h.org.au/get-help/telephone-crisis-support/faqs/",
    },
    crisisLine: {
      name: "Lifeline",
      phoneNumber: "13 11 14",
      source: "https://lifelineh2h.org.au/get-help/telephone-crisis-support/faqs/",
    },
    textForwarding: {
      phoneNumber: "7226",
      carrier: "Telstra",
      source:
        "https://www.telstra.com.au/exchange/keep-snitching-on-scammers--how-our-new-7226-reporting-number-is",
    },
    reportingBody: { name: "Scamwatch", website: "scamwatch.gov.au", source: SCAMWATCH_PAGE },
    identityHelp: { name: "IDCARE", phoneNumber: "1800 595 160", source: SCAMWATCH_PAGE },
  },
  CA: {
    emergency: { phoneNumber: "911", source: ANTI_FRAUD_CENTRE_PAGE },
    crisisLine: {
      name: "Crisis Helpline",
      phoneNumber: "988",
      source:
        "https://www.newswire.ca/news-releases/government-of-canada-launches-three-digit-suicide-crisis-helpline-896472116.html",
    },
    textForwarding: { phoneNumber: "7726", source: "https://www.standagainstscams.ca/report" },
    reportingBody: {
      name: "the Canadian Anti-Fraud Centre",
      phoneNumber: "1-888-495-8501",
      website: "antifraudcentre-centreantifraude.ca",
      source: ANTI_FRAUD_CENTRE_PAGE,
    },
  },
  IN: {
    emergency: {
      phoneNumber: "112",
      source:
        "https://www.businesstoday.in/current/economy-politics/20-states-join-pan-india-single-emergency-helpline-number-112/story/338636.html",
    },
    crisisLine: {
      name: "Tele MANAS",
      phoneNumber: "14416",
      source:
        "https://theshillongtimes.com/2025/02/07/tele-manas-mental-health-helpline-handles-over-18-1-lakh-calls-centre/",
    },
    reportingBody: {
      name: "the National Cybercrime Reporting Portal",
      phoneNumber: "1930",
      website: "cybercrime.gov.in",
      source: "https://nagalandpost.com/citizens-asked-to-report-financial-frauds/",
    },
    identityHelp: {
      name: "the Aadhaar helpline",
      phoneNumber: "1947",
      source:
        "https://www.pratidintime.com/latest-assam-news-breaking-news-assam/uidai-advisories-safe-usage-aadhaar-cards",
    },
  },
  IE: {
    emergency: {
      phoneNumber: "112",
      source: "https://www2.hse.ie/emergencies/when-to-call-112-or-999/",
    },
    crisisLine: {
      name: "Samaritans",
      phoneNumber: "116 123",
      source:
        "https://www.irishexaminer.com/breakingnews/ireland/samaritans-answer-29m-calls-since-2014-charity-to-play-crucial-role-in-new-mental-help-phone-service-914684.html",
    },
    reportingBody: {
      name: "your local Garda station",
      source:
        "https://gov.ie/en/department-of-public-expenditure-ndp-delivery-and-reform/publications/alert-on-scam-phone-calls-and-text-messages",
    },
  },
  MX: {
    emergency: { phoneNumber: "911", source: "https://zamudionoticias.mx/?p=17586" },
    crisisLine: {
      name: "Línea de la Vida",
      phoneNumber: "800 911 2000",
      source:
        "https://www.eluniversal.com.mx/nacion/promueven-la-linea-de-la-vida-tras-presentar-encuesta-sobre-consumo-de-drogas-asi-puedes-pedir-ayuda/",
    },
    reportingBody: {
      name: "CONDUSEF",
      phoneNumber: "55 5340 0999",
      website: "condusef.gob.mx",
      source:
        "https://expansion.mx/finanzas-personales/2025/03/20/robo-de-identidad-como-recuperar-dinero",
    },
  },
  NZ: {
    emergency: {
      phoneNumber: "111",
      source:
        "https://www.govt.nz/browse/crime-and-justice/crimes-and-emergencies/111-emergency-service/",
    },
    crisisLine: {
      name: "Crisis line",
      phoneNumber: "1737",
      source:
        "https://www.health.govt.nz/news-media/news-items/phone-counselling-service-busy-following-christchurch-tragedy",
    },
    textForwarding: {
      phoneNumber: "7726",
      source:
        "https://ownyouronline.govt.nz/personal/get-protected/guides/protect-yourself-against-text-message-scams",
    },
    reportingBody: { name: "the police", phoneNumber: "105", source: INTERNAL_AFFAIRS_PAGE },
    identityHelp: { name: "IDCARE", phoneNumber: "0800 121 068", source: INTERNAL_AFFAIRS_PAGE },
  },
  SG: {
    emergency: {
      phoneNumber: "999",
      source: "http://www.police.gov.sg/media-room/news/20181024_advisory_phishing_websites_cid",
    },
    ambulance: {
      phoneNumber: "995",
      source:
        "https://www.scdf.gov.sg/home/about-us/information-on-ems/scdf-emergency-medical-services",
    },
    crisisLine: {
      name: "Samaritans",
      phoneNumber: "1767",
      source: "https://podcast.app/deep-dive-p925525",
    },
    bankLine: {
      name: "ScamShield Helpline",
      phoneNumber: "1799",
      source: "https://scamshield.gov.sg/scamshield-helpline",
    },
    reportingBody: {
      name: "the police",
      phoneNumber: "1800-255-0000",
      source: "https://www.moneysense.gov.sg/articles/2022/10/i-suspect-i-have-been-scammed",
    },
    identityHelp: {
      name: "the Singpass helpdesk",
      phoneNumber: "6335 3533",
      source: "https://ask.gov.sg/scamshield/questions/cmei5xyyc005wvf4enfgp61bn?from=topics",
    },
  },
  ES: {
    emergency: {
      phoneNumber: "112",
      source:
        "https://www.elnacional.cat/es/sociedad/telefono-024-detecta-585-suicidios-curso-primeros-meses-funcionamiento_852759_102.html",
    },
    crisisLine: {
      name: "Crisis line",
      phoneNumber: "024",
      source:
        "https://www.rtve.es/noticias/20220509/sanidad-presenta-telefono-prevencion-suicidio/2347183.shtml",
    },
    reportingBody: {
      name: "the Policía Nacional or the Guardia Civil",
      source:
        "https://www.genbeta.com/seguridad/como-quien-denunciar-fraudes-internet-estafas-sms-como-whatsapp-fedex-correos",
    },
  },
  GB: {
    emergency: {
      phoneNumber: "999",
      source: "https://www.hpft.nhs.uk/news/don-t-struggle-alone-change-the-narrative-on-suicide/",
    },
    crisisLine: {
      name: "Samaritans",
      phoneNumber: "116 123",
      source: "http://collierycourt.nhs.uk/self-care/suicide-prevention/",
    },
    bankLine: {
      name: "Bank fraud line",
      phoneNumber: "159",
      source: "https://www.reportfraud.police.uk/phishing/",
    },
    textForwarding: {
      phoneNumber: "7726",
      source: "https://www.ofcom.org.uk/phones-and-broadband/scam-calls-and-messages/",
    },
    emailForwarding: {
      emailAddress: "report@phishing.gov.uk",
      source: "https://www.nicybersecuritycentre.gov.uk/report-scam-email",
    },
    reportingBody: {
      name: "Report Fraud",
      regionalException: { region: "Scotland", name: "Police Scotland", phoneNumber: "101" },
      phoneNumber: "0300 123 2040",
      website: "reportfraud.police.uk",
      source:
        "https://www.wired-gov.net/wg/news.nsf/articles/report+fraud+service+goes+live+04122025143000?open",
    },
  },
  US: {
    emergency: { phoneNumber: "911", source: LIFELINE_988_PAGE },
    crisisLine: { name: "Crisis Lifeline", phoneNumber: "988", source: LIFELINE_988_PAGE },
    textForwarding: { phoneNumber: "7726", source: "http://mymoney.vermont.gov/node/221" },
    reportingBody: {
      name: "the Federal Trade Commission",
      website: "reportfraud.ftc.gov",
      source:
        "https://news4jax.com/money/2024/07/10/that-call-about-fraud-activity-on-your-bank-card-might-be-a-scam-ftc-warns",
    },
    identityHelp: {
      name: "the identity theft helpline",
      phoneNumber: "1-877-438-4338",
      website: "identitytheft.gov",
      source: "https://bfsfcu.org/learn/report-identity-theft.html",
    },
  },
};

/** Returns the contacts for an ISO 3166-1 region code, or null if the directory lacks the country. */
export function getCountryContacts(regionCode: string | null): CountryContacts | null {
  const countryCode = COUNTRY_CODES.find((code) => code === regionCode);
  return countryCode === undefined ? null : CONTACT_DIRECTORY[countryCode];
}
