import { z } from "zod";

const httpUrl = z.url({ protocol: /^https?$/, error: "expected an http(s) URL" });
const positiveInteger = z.coerce.number().int().positive();

const serverSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8787),
  RATE_LIMIT_PER_MINUTE: positiveInteger.default(1200),
  MAX_MODEL_CALLS: positiveInteger.default(64),
  // Below the app's 30 s timeout, so that the app receives the 504.
  MODEL_TIMEOUT_MS: positiveInteger.default(28_000),
  TRUSTED_PROXIES: z.string().optional(),
  REDIS_URL: z.url({ protocol: /^rediss?$/, error: "expected a redis(s) URL" }).optional(),
  LOG_LEVEL: z.enum(["silent", "error", "warn", "info"]).default("info"),
});

const modelSchema = z
  .object({
    LLM_BASE_URL: z.string("missing: the address of an OpenAI-compatible server").pipe(httpUrl),
    LLM_MODEL: z.string("missing: the name of the model on that server"),
    LLM_API_KEY: z.string().optional(),
    SPEECH_BASE_URL: httpUrl.optional(),
    SPEECH_MODEL: z.string().optional(),
    SPEECH_API_KEY: z.string().optional(),
    SPEECH_KM_BASE_URL: httpUrl.optional(),
    SPEECH_KM_MODEL: z.string().optional(),
    SPEECH_KM_API_KEY: z.string().optional(),
  })
  .refine((env) => Boolean(env.SPEECH_BASE_URL) === Boolean(env.SPEECH_MODEL), {
    path: ["SPEECH_MODEL"],
    error: "must be set together with SPEECH_BASE_URL",
  })
  .refine(
    (env) =>
      env.SPEECH_KM_MODEL
        ? (env.SPEECH_KM_BASE_URL ?? env.SPEECH_BASE_URL)
        : !env.SPEECH_KM_BASE_URL,
    {
      path: ["SPEECH_KM_MODEL"],
      error: "must be set together with SPEECH_KM_BASE_URL or SPEECH_BASE_URL",
    },
  );

export type Environment = Record<string, string | undefined>;
export type ServerConfig = z.output<typeof serverSchema>;
export type ModelConfig = z.output<typeof modelSchema>;

function parseEnvironment<Config>(schema: z.ZodType<Config>, environment: Environment): Config {
  const variables = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const result = schema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join(".")}: ${issue.message}`);
  throw new Error(["Invalid environment variables:", ...lines].join("\n"));
}

export function parseServerConfig(environment: Environment): ServerConfig {
  return parseEnvironment(serverSchema, environment);
}

export function parseModelConfig(environment: Environment): ModelConfig {
  return parseEnvironment(modelSchema, environment);
}
