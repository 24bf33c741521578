import { createPrivateKey } from "node:crypto";

import { z } from "zod";

const appleConfigSchema = z
  .object({
    APP_STORE_BUNDLE_ID: z.string().min(1),
    APP_STORE_APP_ID: z.coerce.number().int().positive(),
    APP_STORE_ISSUER_ID: z.string().min(1),
    APP_STORE_KEY_ID: z.string().min(1),
    APP_STORE_PRIVATE_KEY: createPrivateKeySchema("ec"),
  })
  .transform((variables) => ({
    bundleId: variables.APP_STORE_BUNDLE_ID,
    appAppleId: variables.APP_STORE_APP_ID,
    issuerId: variables.APP_STORE_ISSUER_ID,
    keyId: variables.APP_STORE_KEY_ID,
    privateKey: variables.APP_STORE_PRIVATE_KEY,
  }));

const googleConfigSchema = z
  .object({
    GOOGLE_PLAY_PACKAGE_NAME: z.string().regex(/^\w+(\.\w+)+$/),
    GOOGLE_PLAY_CLIENT_EMAIL: z.email(),
    GOOGLE_PLAY_PRIVATE_KEY: createPrivateKeySchema("rsa"),
    GOOGLE_PLAY_PUSH_EMAIL: z.email(),
    GOOGLE_PLAY_PUSH_AUDIENCE: z.string().min(1),
  })
  .transform((variables) => ({
    packageName: variables.GOOGLE_PLAY_PACKAGE_NAME,
    clientEmail: variables.GOOGLE_PLAY_CLIENT_EMAIL,
    privateKey: variables.GOOGLE_PLAY_PRIVATE_KEY,
    pushEmail: variables.GOOGLE_PLAY_PUSH_EMAIL,
    pushAudience: variables.GOOGLE_PLAY_PUSH_AUDIENCE,
  }));

export type AppleConfig = z.infer<typeof appleConfigSchema>;
export type GoogleConfig = z.infer<typeof googleConfigSchema>;
export type StoreConfig = { apple: AppleConfig | null; google: GoogleConfig | null };

/** A store with none of its variables set is null. Throws if a group is incomplete or invalid. */
export function readStoreConfig(environment: NodeJS.ProcessEnv): StoreConfig {
  return {
    apple: readVariableGroup(environment, appleConfigSchema),
    google: readVariableGroup(environment, googleConfigSchema),
  };
}

function readVariableGroup<Config>(
  environment: NodeJS.ProcessEnv,
  schema: z.ZodType<Config> & { in: z.ZodObject },
): Config | null {
  if (Object.keys(schema.in.shape).every((name) => !environment[name])) {
    return null;
  }

  const result = schema.safeParse(environment);
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => `${path.join()}: ${message}.`);
    throw new Error(problems.join(" "));
  }
  return result.data;
}

/** Accepts a PEM key whose line breaks are real or written as \n. */
function createPrivateKeySchema(keyType: "ec" | "rsa"): z.ZodType<string> {
  return z
    .string()
    .transform((pem) => pem.replaceAll("\\n", "\n"))
    .refine((pem) => isPrivateKey(pem, keyType), `Expected a PEM private key of type ${keyType}`);
}

function isPrivateKey(pem: string, keyType: string): boolean {
  try {
    return createPrivateKey(pem).asymmetricKeyType === keyType;
  } catch {
    return false;
  }
}
