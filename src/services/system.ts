import { nativeApplicationVersion } from "expo-application";
import { openSettings, openURL } from "expo-linking";
import { getLocales } from "expo-localization";
import { PixelRatio, Share } from "react-native";

export type System = {
  appVersion: string;
  getLocale: () => { languageCode: string; regionCode: string | null };
  getFontScale: () => number;
  openSettings: () => Promise<void>;
  shareText: (text: string) => Promise<unknown>;
  /** Rejects on a device that cannot make calls. */
  dialNumber: (phoneNumber: string) => Promise<unknown>;
};

export const system: System = {
  appVersion: nativeApplicationVersion ?? "",
  getLocale: () => {
    const [{ languageCode, regionCode }] = getLocales();
    return { languageCode: languageCode ?? "en", regionCode };
  },
  getFontScale: () => PixelRatio.getFontScale(),
  openSettings,
  shareText: (text) => Share.share({ message: text }),
  dialNumber: (phoneNumber) => openURL(`tel:${phoneNumber.replace(/\D/g, "")}`),
};
