import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { InputType } from "@scamlight/contract";

import type { Incident } from "../data/recoverySteps";
import type { Submission } from "../lib/check";

export type RouteParams = {
  Welcome: undefined;
  PrivacyConsent: undefined;
  TrialOffer: undefined;
  Home: undefined;
  ScreenshotInput: undefined;
  PhotoInput: undefined;
  MessageInput: undefined;
  LinkInput: undefined;
  DescribeInput: undefined;
  Checking: Submission;
  /** fresh is present straight after the check. Its checkedText is never stored. */
  Result: { checkId: string; fresh?: { checkedText: string | null; isSaved: boolean } };
  FailedCheck: { checkId: string };
  History: undefined;
  Paywall: { pendingInputType: InputType } | undefined;
  Settings: undefined;
  Country: undefined;
  Legal: { page: "privacy" | "terms" };
  Help: undefined;
  LiveCall: undefined;
  Recovery: { incidents: Incident[] };
};

export type AppNavigation = NativeStackNavigationProp<RouteParams>;

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export const INPUT_ROUTES = {
  screenshot: "ScreenshotInput",
  photo: "PhotoInput",
  text: "MessageInput",
  link: "LinkInput",
  describe: "DescribeInput",
} as const satisfies Record<InputType, keyof RouteParams>;
