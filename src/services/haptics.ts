import type { Verdict } from "@scamlight/contract";
import { impactAsync, notificationAsync, NotificationFeedbackType } from "expo-haptics";

export type Haptics = {
  playSubmit: () => void;
  playVerdict: (verdict: Verdict) => void;
};

const VERDICT_FEEDBACK: Record<Verdict, NotificationFeedbackType> = {
  scam: NotificationFeedbackType.Error,
  suspicious: NotificationFeedbackType.Warning,
  legit: NotificationFeedbackType.Success,
};

export const haptics: Haptics = {
  playSubmit: () => void impactAsync(),
  playVerdict: (verdict) => void notificationAsync(VERDICT_FEEDBACK[verdict]),
};
