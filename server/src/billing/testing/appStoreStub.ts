import { randomInt } from "node:crypto";

import { Router } from "express";
import { jwtVerify } from "jose";

import { getDateInDays } from "../../testing/dates";
import { createAppleVerifier } from "../apple/appleVerifier";
import type { AppleConfig } from "../storeConfig";
import type { StoreVerifier } from "../storeVerifier";
import { type CertificateChain, generateCertificateChain, signPayload } from "./certificateChain";
import { EC_KEY_PAIR, exportPem } from "./keyPairs";
import { type StubServer, startStubServer } from "./stubServer";

export const APPLE_CONFIG: AppleConfig = {
  bundleId: "example.scamlight",
  appAppleId: 1234567890,
  issuerId: "test-issuer",
  keyId: "TESTKEY123",
  privateKey: exportPem(EC_KEY_PAIR.privateKey),
};

const ENVIRONMENTS_BY_HOST: Record<string, string> = {
  "api.storekit.apple.com": "Production",
  "api.storekit-sandbox.apple.com": "Sandbox",
};

/** A test changes the App Store's state by assigning to these fields. */
export type AppleSubscription = {
  status: number;
  autoRenewStatus: number;
  transaction: Record<string, unknown>;
};

type AppStoreStub = Pick<StubServer, "failRequests"> & {
  /** The production verifier, connected to the stub. */
  verifier: StoreVerifier;
  chain: CertificateChain;
  /** Defaults to an active monthly subscription with 30 days left. */
  addSubscription(overrides?: Partial<AppleSubscription>): AppleSubscription;
  signReceipt(subscription: AppleSubscription): Promise<string>;
  signNotification(
    notificationType: string,
    subscription: AppleSubscription,
    dataOverrides?: object,
  ): Promise<{ signedPayload: string }>;
};

export async function startAppStoreStub(): Promise<AppStoreStub> {
  const chain = await generateCertificateChain();
  const subscriptions: AppleSubscription[] = [];

  const router = Router().get("/:host/inApps/v1/subscriptions/:id", async (request, response) => {
    if (!(await isAuthorized(request.get("Authorization")))) {
      return response.sendStatus(401);
    }
    const subscription = subscriptions.find(
      ({ transaction }) =>
        transaction.originalTransactionId === request.params.id &&
        transaction.environment === ENVIRONMENTS_BY_HOST[request.params.host],
    );
    if (subscription === undefined) {
      return response.status(404).json({ errorCode: 4040010 });
    }

    const { status, autoRenewStatus, transaction } = subscription;
    const lastTransaction = {
      originalTransactionId: request.params.id,
      status,
      signedTransactionInfo: await signPayload(chain, transaction),
      signedRenewalInfo: await signPayload(chain, { autoRenewStatus }),
    };
    return response.json({ data: [{ lastTransactions: [lastTransaction] }] });
  });
  const { fetchUrl, failRequests } = await startStubServer(router);

  return {
    verifier: createAppleVerifier(APPLE_CONFIG, chain.rootFingerprint, fetchUrl),
    chain,
    failRequests,

    addSubscription({ status = 1, autoRenewStatus = 1, transaction } = {}) {
      const defaultTransaction = {
        bundleId: APPLE_CONFIG.bundleId,
        environment: "Production",
        originalTransactionId: String(randomInt(2 ** 47)),
        productId: "scamlight.monthly",
        purchaseDate: getDateInDays(0).getTime(),
        expiresDate: getDateInDays(30).getTime(),
      };
      const subscription = {
        status,
        autoRenewStatus,
        transaction: { ...defaultTransaction, ...transaction },
      };
      subscriptions.push(subscription);
      return subscription;
    },

    signReceipt: ({ transaction }) => signPayload(chain, transaction),

    async signNotification(notificationType, { status, transaction }, dataOverrides) {
      const data = {
        appAppleId: APPLE_CONFIG.appAppleId,
        bundleId: APPLE_CONFIG.bundleId,
        environment: transaction.environment,
        status,
        signedTransactionInfo: await signPayload(chain, transaction),
        ...dataOverrides,
      };
      return { signedPayload: await signPayload(chain, { notificationType, data }) };
    },
  };
}

async function isAuthorized(authorizationHeader = ""): Promise<boolean> {
  const token = await jwtVerify(authorizationHeader.replace("Bearer ", ""), EC_KEY_PAIR.publicKey, {
    issuer: APPLE_CONFIG.issuerId,
    audience: "appstoreconnect-v1",
    typ: "JWT",
    requiredClaims: ["iat", "exp"],
  }).catch(() => null);
  return (
    token?.protectedHeader.kid === APPLE_CONFIG.keyId && token.payload.bid === APPLE_CONFIG.bundleId
  );
}
