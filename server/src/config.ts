import { z } from "zod";

const serverConfigSchema = z
  .object({
    DATABASE_URL: z.url({
      protocol: /^postgres(ql)?$/,
      error: "must be set to an address such as postgres://user:password@host:5432/database",
    }),
    HOST: z.string().default("0.0.0.0"),
    PORT: z.coerce
      .number("must be an integer from 0 to 65535")
      .int()
      .min(0)
      .max(65_535)
      .default(4000),
    TRUST_PROXY: z.coerce
      .number("must be the number of proxies in front of the server")
      .int()
      .min(0)
      .default(0),
    FREE_CHECKS_PER_IP_PER_HOUR: z.coerce
      .number("must be a positive integer")
      .int()
      .min(1)
      .default(300),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxyCount: variables.TRUST_PROXY,
    freeChecksPerIpPerHour: variables.FREE_CHECKS_PER_IP_PER_HOUR,
  }));
export type ServerConfig = z.output<typeof serverConfigSchema>;

const modelConfigSchema = z
  .object({
    MODEL_BASE_URL: z.url({
      protocol: /^https?$/,
      error: "must be set to the address of an OpenAI-compatible API",
    }),
    MODEL_NAME: z.string("must be set to the name of a model that accepts images"),
    MODEL_API_KEY: z.string().optional(),
  })
  .transform((variables) => ({
    baseUrl: variables.MODEL_BASE_URL,
    modelName: variables.MODEL_NAME,
    apiKey: variables.MODEL_API_KEY,
  }));
type ModelConfig = z.output<typeof modelConfigSchema>;

export function parseServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  return parseEnvironment(serverConfigSchema, environment);
}

export function parseModelConfig(environment: NodeJS.ProcessEnv): ModelConfig {
  return parseEnvironment(modelConfigSchema, environment);
}

/** An empty variable counts as unset. The error names each invalid variable, never its value. */
function parseEnvironment<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== "");
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));

  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => `${path.join()} ${message}.`);
    throw new Error(problems.join(" "));
  }
  return result.data;
}
