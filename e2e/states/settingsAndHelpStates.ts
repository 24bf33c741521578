import type { AppDriver } from "../support/appDriver";
import type { ScreenStates } from "./screenStates";

async function selectIncidents(app: AppDriver): Promise<void> {
  await app.launch();
  await app.tapButton(/Need help right now/);
  await app.page.getByRole("checkbox", { name: "I gave card or bank details" }).click();
  await app.page.getByRole("checkbox", { name: "I gave a password or code" }).click();
}

export const SETTINGS_AND_HELP_STATES: ScreenStates = {
  settings: async (app) => {
    await app.launch();
    await app.tapButton("Settings");
  },
  "settings-privacy": async (app) => {
    await app.launch();
    await app.tapButton("Settings");
    await app.tapButton("Privacy");
  },
  "settings-terms": async (app) => {
    await app.launch();
    await app.tapButton("Settings");
    await app.tapButton("Terms");
  },
  "settings-country": async (app) => {
    await app.launch();
    await app.tapButton("Settings");
    await app.tapButton(/Change country/);
  },
  help: async (app) => {
    await selectIncidents(app);
  },
  "help-live-call": async (app) => {
    await app.launch();
    await app.tapButton(/Need help right now/);
    await app.tapButton("They are on the phone now");
  },
  "help-steps": async (app) => {
    await selectIncidents(app);
    await app.tapButton("Show me what to do");
  },
  "help-steps-other-country": async (app) => {
    await selectIncidents(app);
    await app.tapButton("Show me what to do");
    await app.tapButton(/Change country/);
    await app.page.getByRole("radio", { name: "Another country" }).click();
    await app.waitForText(/We don't have phone numbers/);
  },
};
