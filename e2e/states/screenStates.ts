import type { AppDriver } from "../support/appDriver";

/** Maps the name of a state to a function that launches the app and resolves once it is shown. */
export type ScreenStates = Record<string, (app: AppDriver) => Promise<void>>;
