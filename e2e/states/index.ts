import { HISTORY_STATES } from "./historyStates";
import { INPUT_STATES } from "./inputStates";
import { LAUNCH_STATES } from "./launchStates";
import { PLAN_STATES } from "./planStates";
import { RESULT_STATES } from "./resultStates";
import type { ScreenStates } from "./screenStates";
import { SETTINGS_AND_HELP_STATES } from "./settingsAndHelpStates";

/** Every screen state. The screenshot gallery and the accessibility tests both cover all of them. */
export const SCREEN_STATES: ScreenStates = {
  ...LAUNCH_STATES,
  ...INPUT_STATES,
  ...RESULT_STATES,
  ...HISTORY_STATES,
  ...PLAN_STATES,
  ...SETTINGS_AND_HELP_STATES,
};
