import { getInstallReferrerAsync } from "expo-application";
import { addEventListener, getInitialURL } from "expo-linking";
import { Platform } from "react-native";

/** The links that installed or opened the app. */
export type AppLinks = {
  /** Resolves to the query string that Google Play recorded, or null on iOS. */
  getInstallReferrer: () => Promise<string | null>;
  getLaunchUrl: () => Promise<string | null>;
  /** Returns a function that removes listener. */
  addUrlListener: (listener: (url: string) => void) => () => void;
};

export const appLinks: AppLinks = {
  getInstallReferrer: async () => (Platform.OS === "android" ? getInstallReferrerAsync() : null),
  getLaunchUrl: getInitialURL,
  addUrlListener: (listener) => {
    const subscription = addEventListener("url", ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
