import { generateKeyPairSync, type KeyObject, randomUUID } from "node:crypto";

import express, { Router } from "express";
import { jwtVerify, SignJWT } from "jose";

import { getDateInDays } from "../../testing/dates";
import { createGoogleVerifier } from "../google/googleVerifier";
import type { GoogleConfig } from "../storeConfig";
import type { StoreVerifier } from "../storeVerifier";
import { exportPem, RSA_KEY_PAIR } from "./keyPairs";
import { type StubServer, startStubServer } from "./stubServer";

const GOOGLE_CONFIG: GoogleConfig = {
  packageName: "example.scamlight",
  clientEmail: "billing@project.example",
  privateKey: exportPem(RSA_KEY_PAIR.privateKey),
  pushEmail: "push@project.example",
  pushAudience: "https://api.example/webhooks/google",
};

const PURCHASES_PATH = `/androidpublisher.googleapis.com/androidpublisher/v3/applications/${GOOGLE_CONFIG.packageName}/purchases`;
const ACCESS_TOKEN = randomUUID();
const GOOGLE_KEY_ID = "test-key";
const GOOGLE_KEY_PAIR = generateKeyPairSync("rsa", { modulusLength: 2048 });

/** A test changes Google Play's state by assigning to these fields. */
type PlayPurchase = {
  purchaseToken: string;
  /** subscriptionState without its prefix. */
  state: string;
  productId: string;
  expiryTime?: Date;
  isTrial: boolean;
  isAcknowledged: boolean;
  linkedPurchaseToken?: string;
};

type PlayStoreStub = Pick<StubServer, "failRequests"> & {
  /** The production verifier, connected to the stub. */
  verifier: StoreVerifier;
  /** Defaults to an active, unacknowledged monthly subscription with 30 days left. */
  addPurchase(overrides?: Partial<PlayPurchase>): PlayPurchase;
};

export async function startPlayStoreStub(): Promise<PlayStoreStub> {
  const purchases = new Map<string, PlayPurchase>();
  const router = createOAuthRouter().use(PURCHASES_PATH, createPurchasesRouter(purchases));
  const { fetchUrl, failRequests } = await startStubServer(router);

  return {
    verifier: createGoogleVerifier(GOOGLE_CONFIG, fetchUrl),
    failRequests,

    addPurchase(overrides) {
      const purchase = {
        purchaseToken: `token.${randomUUID()}`,
        state: "ACTIVE",
        productId: "scamlight.monthly",
        expiryTime: getDateInDays(30),
        isTrial: false,
        isAcknowledged: false,
        ...overrides,
      };
      purchases.set(purchase.purchaseToken, purchase);
      return purchase;
    },
  };
}

/** Returns the Authorization header of a Pub/Sub push request. */
export async function signPushHeader(
  claimOverrides: object = {},
  signingKey: KeyObject = GOOGLE_KEY_PAIR.privateKey,
): Promise<string> {
  const nowSeconds = Math.floor(Date.now() / 1000);
  const idToken = await new SignJWT({
    iss: "https://accounts.google.com",
    aud: GOOGLE_CONFIG.pushAudience,
    email: GOOGLE_CONFIG.pushEmail,
    email_verified: true,
    iat: nowSeconds,
    exp: nowSeconds + 3600,
    ...claimOverrides,
  })
    .setProtectedHeader({ alg: "RS256", kid: GOOGLE_KEY_ID })
    .sign(signingKey);
  return `Bearer ${idToken}`;
}

export function buildPushBody(notification: object): object {
  const json = JSON.stringify({
    version: "1.0",
    packageName: GOOGLE_CONFIG.packageName,
    ...notification,
  });
  return { message: { data: Buffer.from(json).toString("base64"), messageId: randomUUID() } };
}

function createOAuthRouter(): Router {
  const router = Router();

  router.post("/oauth2.googleapis.com/token", express.urlencoded(), async ({ body }, response) => {
    const { payload } = await jwtVerify(body.assertion, RSA_KEY_PAIR.publicKey);
    const isScopeValid = payload.scope === "https://www.googleapis.com/auth/androidpublisher";
    if (payload.iss !== GOOGLE_CONFIG.clientEmail || !isScopeValid) {
      return response.status(400).json({ error: "invalid_grant" });
    }
    // The token expires at once, so every test signs in and none depends on an earlier one.
    return response.json({ access_token: ACCESS_TOKEN, token_type: "Bearer", expires_in: 1 });
  });

  router.get("/www.googleapis.com/oauth2/v1/certs", (_request, response) => {
    response.json({ [GOOGLE_KEY_ID]: exportPem(GOOGLE_KEY_PAIR.publicKey) });
  });

  return router;
}

function createPurchasesRouter(purchases: Map<string, PlayPurchase>): Router {
  const router = Router();

  router.use((request, response, next) =>
    request.get("Authorization") === `Bearer ${ACCESS_TOKEN}` ? next() : response.sendStatus(401),
  );

  router.get("/subscriptionsv2/tokens/:token", ({ params }, response) => {
    const purchase = purchases.get(params.token);
    if (purchase === undefined) {
      return response.status(400).json({ error: { code: 400, message: "Invalid Value" } });
    }

    const { state, productId, expiryTime, isTrial, isAcknowledged, linkedPurchaseToken } = purchase;
    const offerPhase = isTrial ? { freeTrial: {} } : { basePrice: {} };
    return response.json({
      subscriptionState: `SUBSCRIPTION_STATE_${state}`,
      acknowledgementState: `ACKNOWLEDGEMENT_STATE_${isAcknowledged ? "ACKNOWLEDGED" : "PENDING"}`,
      linkedPurchaseToken,
      lineItems: [{ productId, expiryTime, offerPhase }],
    });
  });

  router.post<{ productId: string; token: string }>(
    "/subscriptions/:productId/tokens/:token\\:acknowledge",
    ({ params }, response) => {
      const purchase = purchases.get(params.token);
      if (purchase?.productId !== params.productId) {
        return response.sendStatus(400);
      }
      purchase.isAcknowledged = true;
      return response.sendStatus(204);
    },
  );

  return router;
}
