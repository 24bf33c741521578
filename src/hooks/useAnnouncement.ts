import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** A screen reader drops an announcement that is made during a screen transition. */
const ANNOUNCEMENT_DELAY_MS = 500;

/** Has a screen reader speak message when it appears or changes. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message === null) {
      return;
    }
    const timeoutId = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [message]);
}
