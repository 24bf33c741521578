import "reflect-metadata";

import {
  BasicConstraintsExtension,
  Extension,
  type X509Certificate,
  X509CertificateGenerator,
} from "@peculiar/x509";
import { SignJWT } from "jose";

import { getDateInDays } from "../../testing/dates";

const DER_NULL = new Uint8Array([5, 0]);

type Signer = { certificate: X509Certificate; privateKey: CryptoKey };

export type CertificateChain = {
  /** Leaf, intermediate, root. */
  x5c: string[];
  leafKey: CryptoKey;
  rootFingerprint: string;
};

/** Generates a chain shaped like Apple's. Each option introduces one defect. */
export async function generateCertificateChain({
  leafOid = "1.2.840.113635.100.6.11.1",
  intermediateOid = "1.2.840.113635.100.6.2.1",
  isIntermediateCa = true,
} = {}): Promise<CertificateChain> {
  const root = await generateSigner("CN=Test Root", "P-384", [new BasicConstraintsExtension(true)]);
  const intermediateExtensions = [
    new BasicConstraintsExtension(isIntermediateCa),
    new Extension(intermediateOid, false, DER_NULL),
  ];
  const intermediate = await generateSigner("CN=Test CA", "P-384", intermediateExtensions, root);
  const leafExtensions = [new Extension(leafOid, false, DER_NULL)];
  const leaf = await generateSigner("CN=Test Leaf", "P-256", leafExtensions, intermediate);

  return {
    x5c: [leaf, intermediate, root].map(({ certificate }) => certificate.toString("base64")),
    leafKey: leaf.privateKey,
    rootFingerprint: Buffer.from(await root.certificate.getThumbprint("SHA-256")).toString("hex"),
  };
}

export function signPayload({ x5c, leafKey }: CertificateChain, payload: object): Promise<string> {
  return new SignJWT({ signedDate: Date.now(), ...payload })
    .setProtectedHeader({ alg: "ES256", x5c })
    .sign(leafKey);
}

/** The certificate is valid for 30 days either side of now. Without issuer it is self-signed. */
async function generateSigner(
  subject: string,
  namedCurve: string,
  extensions: Extension[],
  issuer?: Signer,
): Promise<Signer> {
  const keys = await crypto.subtle.generateKey({ name: "ECDSA", namedCurve }, true, ["sign"]);
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: getDateInDays(-30),
    notAfter: getDateInDays(30),
    extensions,
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: { name: "ECDSA", hash: "SHA-384" },
  });
  return { certificate, privateKey: keys.privateKey };
}
