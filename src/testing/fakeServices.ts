import { NO_ENTITLEMENT, type Quota } from "@scamlight/contract";

import { createEntitlement, createResponse, PLAN_OFFERS } from "./fixtures";

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Returns mocks of a British phone on which every operation succeeds. */
export function createFakeServices(quota: Partial<Quota> = {}) {
  const sourceImage = { uri: "file:///cache/picked.heic", mimeType: "image/heic" };

  return {
    apiClient: {
      analyzeItem: jest.fn().mockResolvedValue(createResponse()),
      getQuota: jest
        .fn()
        .mockResolvedValue({ freeChecksUsed: 0, entitlement: NO_ENTITLEMENT, ...quota }),
      submitReceipt: jest.fn(),
      sendEvents: jest.fn().mockResolvedValue(undefined),
    },
    appLinks: {
      getInstallReferrer: jest.fn().mockResolvedValue(null),
      getLaunchUrl: jest.fn().mockResolvedValue(null),
      addUrlListener: jest.fn().mockReturnValue(jest.fn()),
    },
    billing: {
      getPlans: jest.fn().mockResolvedValue(PLAN_OFFERS),
      purchase: jest
        .fn()
        .mockResolvedValue({ status: "purchased", entitlement: createEntitlement("trialing") }),
      restore: jest.fn().mockResolvedValue(NO_ENTITLEMENT),
      getEntitlement: jest.fn(),
      submitUnfinishedPurchases: jest.fn().mockResolvedValue(null),
      addPurchaseListener: jest.fn().mockReturnValue(jest.fn()),
      openSubscriptionManagement: jest.fn().mockResolvedValue(undefined),
    },
    clipboard: {
      readText: jest.fn().mockResolvedValue(""),
      readImage: jest.fn().mockResolvedValue(null),
    },
    decodeImage: jest.fn().mockResolvedValue({
      width: 1170,
      height: 2532,
      saveCopy: async () => ({ uri: "file:///cache/copy.jpg", base64: "aW1hZ2U=" }),
      release: jest.fn(),
    }),
    getInstallId: jest.fn().mockResolvedValue("5f0c6f0e-3d0b-4c55-9a53-0d7f3f1f2a11"),
    haptics: { playSubmit: jest.fn(), playVerdict: jest.fn() },
    imageFiles: createFakeImageFiles(),
    imagePicker: {
      pickFromLibrary: jest.fn().mockResolvedValue(sourceImage),
      takePhoto: jest.fn().mockResolvedValue(sourceImage),
      getPendingImage: jest.fn().mockResolvedValue(null),
      isCameraDenied: jest.fn().mockResolvedValue(false),
      requestCameraPermission: jest.fn().mockResolvedValue(true),
    },
    incomingShare: { getPayloads: jest.fn().mockReturnValue([]), clearPayloads: jest.fn() },
    recognizeText: jest.fn().mockResolvedValue("Recognised words"),
    speech: { speakText: jest.fn(), stopSpeaking: jest.fn() },
    system: {
      appVersion: "1.2.3",
      getLocale: jest.fn().mockReturnValue({ languageCode: "en", regionCode: "GB" }),
      getFontScale: jest.fn().mockReturnValue(1),
      openSettings: jest.fn().mockResolvedValue(undefined),
      shareText: jest.fn().mockResolvedValue(undefined),
      dialNumber: jest.fn().mockResolvedValue(undefined),
    },
  };
}

function createFakeImageFiles() {
  const files = new Map<string, string>();

  return {
    listPaths: () => [...files.keys()],
    getUri: (path: string) => `file:///cache/checks/${path}`,
    writeBase64: (path: string, base64: string) => files.set(path, base64),
    readBase64: async (path: string) => files.get(path) ?? Promise.reject(new Error("No file.")),
    deleteFile: (path: string) => files.delete(path),
    deleteAllFiles: () => files.clear(),
    deleteTemporaryFile: jest.fn(),
  };
}
