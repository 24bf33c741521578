import { base64url } from "jose";
import { describe, expect, it } from "vitest";

import { getDateInDays } from "../../testing/dates";
import { generateCertificateChain, signPayload } from "../testing/certificateChain";
import { verifySignedPayload } from "./signedPayload";

const chain = await generateCertificateChain();
const untrustedChain = await generateCertificateChain();

describe("verifySignedPayload", () => {
  it("returns a payload signed under the trusted root", async () => {
    const jws = await signPayload(chain, { productId: "scamlight.annual" });

    const payload = await verifySignedPayload(jws, chain.rootFingerprint);

    expect(payload).toMatchObject({ productId: "scamlight.annual" });
  });

  it.each([
    ["a signature by a key other than the leaf's", 0],
    ["a leaf that the intermediate did not sign", 1],
    ["an intermediate that the root did not sign", 2],
    ["an untrusted root", 3],
  ])("rejects %s", async (_description, untrustedCount) => {
    const x5c = [
      ...untrustedChain.x5c.slice(0, untrustedCount),
      ...chain.x5c.slice(untrustedCount),
    ];
    const jws = await signPayload({ ...untrustedChain, x5c }, {});

    expect(await verifySignedPayload(jws, chain.rootFingerprint)).toBeNull();
  });

  it.each([
    ["a leaf that is not for receipt signing", { leafOid: "1.2.3.4" }],
    ["an intermediate without Apple's extension", { intermediateOid: "1.2.3.4" }],
    ["an intermediate that is not a CA", { isIntermediateCa: false }],
  ])("rejects %s", async (_description, defect) => {
    const defectiveChain = await generateCertificateChain(defect);
    const jws = await signPayload(defectiveChain, {});

    expect(await verifySignedPayload(jws, defectiveChain.rootFingerprint)).toBeNull();
  });

  it.each([
    ["before the certificates were issued", getDateInDays(-31).getTime()],
    ["after the certificates expired", getDateInDays(31).getTime()],
    ["missing", undefined],
  ])("rejects a signedDate that is %s", async (_description, signedDate) => {
    const jws = await signPayload(chain, { signedDate });

    expect(await verifySignedPayload(jws, chain.rootFingerprint)).toBeNull();
  });

  it("rejects a chain of two certificates", async () => {
    const jws = await signPayload({ ...chain, x5c: chain.x5c.slice(0, 2) }, {});

    expect(await verifySignedPayload(jws, chain.rootFingerprint)).toBeNull();
  });

  it("rejects a payload changed after signing", async () => {
    const [header, , signature] = (await signPayload(chain, { status: 2 })).split(".");
    const payload = base64url.encode(JSON.stringify({ signedDate: Date.now(), status: 1 }));
    const jws = `${header}.${payload}.${signature}`;

    expect(await verifySignedPayload(jws, chain.rootFingerprint)).toBeNull();
  });

  it("rejects the algorithm none", async () => {
    const [, payload] = (await signPayload(chain, {})).split(".");
    const header = base64url.encode(JSON.stringify({ alg: "none", x5c: chain.x5c }));

    expect(await verifySignedPayload(`${header}.${payload}.`, chain.rootFingerprint)).toBeNull();
  });

  it("rejects text that is not a JWS", async () => {
    expect(await verifySignedPayload("receipt", chain.rootFingerprint)).toBeNull();
  });
});
