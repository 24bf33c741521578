import { describe, expect, it } from "vitest";

import { RSA_KEY_PAIR } from "../testing/keyPairs";
import { buildPushBody, signPushHeader, startPlayStoreStub } from "../testing/playStoreStub";

const { verifier } = await startPlayStoreStub();
const RENEWAL = { subscriptionNotification: { notificationType: 2, purchaseToken: "token" } };
const VALID_REQUEST = { body: buildPushBody(RENEWAL), authorizationHeader: await signPushHeader() };

describe("verifyNotification", () => {
  it("returns the purchase token of an authenticated notification", async () => {
    const reference = await verifier.verifyNotification(VALID_REQUEST);

    expect(reference).toEqual({ storeSubscriptionId: "token", isSandbox: false });
  });

  it.each([
    { aud: "https://other.example" },
    { iss: "https://other.example" },
    { email: "other@project.example" },
    { email_verified: false },
    { iat: 1000, exp: 2000 },
  ])("throws 401 for a bearer token with %j", async (claims) => {
    const authorizationHeader = await signPushHeader(claims);

    const result = verifier.verifyNotification({ ...VALID_REQUEST, authorizationHeader });

    await expect(result).rejects.toMatchObject({ statusCode: 401 });
  });

  it("throws 401 for a bearer token that Google did not sign", async () => {
    const authorizationHeader = await signPushHeader({}, RSA_KEY_PAIR.privateKey);

    const result = verifier.verifyNotification({ ...VALID_REQUEST, authorizationHeader });

    await expect(result).rejects.toMatchObject({ statusCode: 401 });
  });

  it.each([
    ["a test notification", { testNotification: { version: "1.0" } }],
    ["another app's notification", { ...RENEWAL, packageName: "example.other" }],
  ])("returns null for %s", async (_description, notification) => {
    const body = buildPushBody(notification);

    expect(await verifier.verifyNotification({ ...VALID_REQUEST, body })).toBeNull();
  });

  it("throws 400 when message.data is not JSON", async () => {
    const body = { message: { data: "bm90IEpTT04=" } };

    const result = verifier.verifyNotification({ ...VALID_REQUEST, body });

    await expect(result).rejects.toMatchObject({ statusCode: 400 });
  });
});
