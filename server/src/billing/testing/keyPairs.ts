import { generateKeyPairSync, type KeyObject } from "node:crypto";

export const EC_KEY_PAIR = generateKeyPairSync("ec", { namedCurve: "P-256" });
export const RSA_KEY_PAIR = generateKeyPairSync("rsa", { modulusLength: 2048 });

export function exportPem(key: KeyObject): string {
  return key.export({ format: "pem", type: key.type === "private" ? "pkcs8" : "spki" }).toString();
}
