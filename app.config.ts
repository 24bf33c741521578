import type { ExpoConfig } from "expo/config";
import {
  AndroidConfig,
  withAndroidManifest,
  withGradleProperties,
  type ConfigPlugin,
} from "expo/config-plugins";

import packageJson from "./package.json";

const APP_ID = "app.scamlight.mobile";
const BRAND_COLOR = "#10214B";

function assertProductionApiUrl(): void {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? "";
  if (process.env.NODE_ENV === "production" && !/^https:\/\/\S+$/.test(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the https:// address of the Scamlight API in a production build; received "${apiUrl}".`,
    );
  }
}

/** Has Google Play services download the text recognition model at install, not at first use. */
const withTextRecognitionModel: ConfigPlugin = (expoConfig) =>
  withAndroidManifest(expoConfig, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    const name = "com.google.mlkit.vision.DEPENDENCIES";
    // expo-dev-launcher declares the same name in debug builds, so the merger needs tools:replace.
    const attributes = {
      "android:name": name,
      "android:value": "ocr",
      "tools:replace": "android:value",
    };
    AndroidConfig.Manifest.removeMetaDataItemFromMainApplication(application, name);
    (application["meta-data"] ??= []).push({ $: attributes });
    return modConfig;
  });

/** AsyncStorage holds 6 MB on Android by default, which a long history would fill. */
const withLargerAsyncStorage: ConfigPlugin = (expoConfig) =>
  withGradleProperties(expoConfig, (modConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      modConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      "100",
    );
    return modConfig;
  });

const ACCESSED_API_REASONS = {
  NSPrivacyAccessedAPICategoryFileTimestamp: ["C617.1", "0A2A.1", "3B52.1"],
  NSPrivacyAccessedAPICategoryDiskSpace: ["E174.1", "85F4.1"],
  NSPrivacyAccessedAPICategorySystemBootTime: ["35F9.1"],
  NSPrivacyAccessedAPICategoryUserDefaults: ["CA92.1", "1C8F.1"],
};

const COLLECTED_DATA = [
  { type: "DeviceID", purpose: "AppFunctionality", isLinked: true },
  { type: "PurchaseHistory", purpose: "AppFunctionality", isLinked: true },
  { type: "OtherDiagnosticData", purpose: "AppFunctionality", isLinked: true },
  { type: "EmailsOrTextMessages", purpose: "AppFunctionality", isLinked: false },
  { type: "PhotosorVideos", purpose: "AppFunctionality", isLinked: false },
  { type: "OtherUserContent", purpose: "AppFunctionality", isLinked: false },
  { type: "ProductInteraction", purpose: "Analytics", isLinked: false },
  { type: "AdvertisingData", purpose: "Analytics", isLinked: false },
];

const config: ExpoConfig = {
  name: "Scamlight",
  slug: "scamlight",
  scheme: "scamlight",
  version: packageJson.version,
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Plain HTTP is allowed only on the local network, where a development build finds the dev API.
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
        NSPrivacyAccessedAPIType: type,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA.map(({ type, purpose, isLinked }) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: isLinked,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: [`NSPrivacyCollectedDataTypePurpose${purpose}`],
      })),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      backgroundColor: BRAND_COLOR,
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/monochrome-icon.png",
    },
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
  },
  plugins: [
    [
      "expo-image-picker",
      {
        microphonePermission: false,
        cameraPermission:
          "Scamlight uses the camera to photograph a letter or screen that you want checked.",
        photosPermission: "Scamlight only sees the screenshot that you choose to check.",
      },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    "expo-localization",
    [
      "expo-sharing",
      {
        ios: {
          enabled: true,
          activationRule: {
            supportsText: true,
            supportsWebUrlWithMaxCount: 1,
            supportsImageWithMaxCount: 1,
          },
        },
        android: { enabled: true, singleShareMimeTypes: ["text/plain", "image/*"] },
      },
    ],
    [
      "expo-splash-screen",
      { image: "./assets/splash.png", imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
  ],
};

/** A function, because Expo sets NODE_ENV and reads .env only after it has loaded this module. */
export default function createConfig(): ExpoConfig {
  assertProductionApiUrl();
  return withLargerAsyncStorage(withTextRecognitionModel(structuredClone(config)));
}
