import { describe, expect, it } from "vitest";

import { readStoreConfig } from "./storeConfig";
import { EC_KEY_PAIR, exportPem, RSA_KEY_PAIR } from "./testing/keyPairs";

const EC_PEM = exportPem(EC_KEY_PAIR.privateKey);
const RSA_PEM = exportPem(RSA_KEY_PAIR.privateKey);

const APPLE_VARIABLES = {
  APP_STORE_BUNDLE_ID: "example.scamlight",
  APP_STORE_APP_ID: "1234567890",
  APP_STORE_ISSUER_ID: "test-issuer",
  APP_STORE_KEY_ID: "TESTKEY123",
  APP_STORE_PRIVATE_KEY: EC_PEM,
};

const GOOGLE_VARIABLES = {
  GOOGLE_PLAY_PACKAGE_NAME: "example.scamlight",
  GOOGLE_PLAY_CLIENT_EMAIL: "billing@project.example",
  GOOGLE_PLAY_PRIVATE_KEY: RSA_PEM.replaceAll("\n", "\\n"),
  GOOGLE_PLAY_PUSH_EMAIL: "push@project.example",
  GOOGLE_PLAY_PUSH_AUDIENCE: "https://api.example/webhooks/google",
};

describe("readStoreConfig", () => {
  it("treats empty variables as unset", () => {
    expect(readStoreConfig({ APP_STORE_KEY_ID: "" })).toEqual({ apple: null, google: null });
  });

  it("ignores an unrelated variable with a store's prefix", () => {
    expect(readStoreConfig({ APP_STORE_CONNECT_TEAM: "team" }).apple).toBeNull();
  });

  it("configures one store without the other", () => {
    const config = readStoreConfig(APPLE_VARIABLES);

    expect(config).toMatchObject({ apple: { appAppleId: 1234567890 }, google: null });
  });

  it("converts escaped line breaks in a private key", () => {
    expect(readStoreConfig(GOOGLE_VARIABLES).google?.privateKey).toBe(RSA_PEM);
  });

  it.each([
    ["APP_STORE_ISSUER_ID", undefined],
    ["APP_STORE_APP_ID", "example.scamlight"],
    ["APP_STORE_PRIVATE_KEY", RSA_PEM],
    ["GOOGLE_PLAY_PRIVATE_KEY", "key.json"],
    ["GOOGLE_PLAY_PUSH_AUDIENCE", ""],
  ])("names an invalid %s", (name, value) => {
    const environment = { ...APPLE_VARIABLES, ...GOOGLE_VARIABLES, [name]: value };

    expect(() => readStoreConfig(environment)).toThrow(name);
  });
});
