import { createInstance } from "i18next";

import checks from "./en/checks.json";
import general from "./en/general.json";
import help from "./en/help.json";
import legal from "./en/legal.json";
import plans from "./en/plans.json";
import results from "./en/results.json";

const english = { translation: { ...general, ...checks, ...results, ...plans, ...help, legal } };

declare module "i18next" {
  interface CustomTypeOptions {
    resources: typeof english;
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: "en",
  resources: { en: english },
  initAsync: false,
  // React Native renders text as text, so HTML escaping would only corrupt it.
  interpolation: { escapeValue: false },
});
