import { afterEach, describe, expect, it, vi } from "vitest";

import { createStoreVerifiers } from "./createStoreVerifiers";
import { APPLE_CONFIG, startAppStoreStub } from "./testing/appStoreStub";

const appStore = await startAppStoreStub();

afterEach(() => {
  vi.unstubAllGlobals();
});

describe("createStoreVerifiers", () => {
  it("rejects a well-formed receipt under a root other than Apple's", async () => {
    vi.stubGlobal("fetch", () => Promise.reject(new Error("fetch must not be called.")));
    const { apple } = createStoreVerifiers({ apple: APPLE_CONFIG, google: null });
    const receipt = await appStore.signReceipt(appStore.addSubscription());

    expect(await apple?.verifyReceipt(receipt)).toBeNull();
  });
});
