// @peculiar/x509 requires this polyfill to be loaded first.
import "reflect-metadata";

import { BasicConstraintsExtension, X509Certificate } from "@peculiar/x509";
import { compactVerify, decodeJwt, decodeProtectedHeader, importX509 } from "jose";
import { z } from "zod";

const RECEIPT_SIGNING_EXTENSION_OID = "1.2.840.113635.100.6.11.1";
const INTERMEDIATE_EXTENSION_OID = "1.2.840.113635.100.6.2.1";

const certificateSchema = z
  .base64()
  .transform((der) => new X509Certificate(Buffer.from(der, "base64")));
const chainSchema = z.tuple([certificateSchema, certificateSchema, certificateSchema]);
const signedDateSchema = z.number().pipe(z.coerce.date());

/**
 * Returns the payload of jws, or null unless it was signed by an App Store certificate under the
 * root whose SHA-256 is rootFingerprint. Certificates must be valid at the payload's signedDate,
 * because the transaction of an annual plan can outlive its signing certificate.
 */
export async function verifySignedPayload(jws: string, rootFingerprint: string): Promise<unknown> {
  try {
    const [leaf, intermediate, root] = chainSchema.parse(decodeProtectedHeader(jws).x5c);
    const payload = decodeJwt(jws);
    const signedDate = signedDateSchema.parse(payload.signedDate);

    const isChainTrusted =
      Buffer.from(await root.getThumbprint("SHA-256")).toString("hex") === rootFingerprint &&
      intermediate.getExtension(BasicConstraintsExtension)?.ca === true &&
      intermediate.getExtension(INTERMEDIATE_EXTENSION_OID) !== null &&
      leaf.getExtension(RECEIPT_SIGNING_EXTENSION_OID) !== null &&
      (await isIssuedBy(intermediate, root, signedDate)) &&
      (await isIssuedBy(leaf, intermediate, signedDate));
    if (!isChainTrusted) {
      return null;
    }

    const publicKey = await importX509(leaf.toString("pem"), "ES256");
    await compactVerify(jws, publicKey, { algorithms: ["ES256"] });
    return payload;
  } catch {
    // Nothing above performs I/O, so an error means a malformed jws or a wrong signature.
    return null;
  }
}

/** Also returns false if certificate is not valid at date. */
async function isIssuedBy(
  certificate: X509Certificate,
  issuer: X509Certificate,
  date: Date,
): Promise<boolean> {
  return (
    certificate.issuer === issuer.subject &&
    certificate.verify({ publicKey: issuer.publicKey, date })
  );
}
