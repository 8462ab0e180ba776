import multipart from "@fastify/multipart";
import rateLimit from "@fastify/rate-limit";
import Fastify, { type FastifyInstance } from "fastify";
import { Redis } from "ioredis";
import { MAX_RECORDING_BYTES } from "@/lib/backend/protocol";
import type { DictionaryDatabase } from "@/lib/catalog/database";
import type { ServerConfig } from "./config";
import { handleError } from "./error-handler";
import { createModelCallRunner } from "./model-call-limiter";
import type { Models } from "./models/types";
import { registerTranscribeRoute } from "./routes/transcribe";
import { registerTranslateRoute } from "./routes/translate";
import { registerTutorRoute } from "./routes/tutor";

export type AppOptions = {
  config: ServerConfig;
  models: Models;
  dictionary: DictionaryDatabase;
  logStream?: { write: (line: string) => void };
};

const MAX_JSON_BODY_BYTES = 512 * 1024;
const UPLOAD_TIMEOUT_MS = 60_000;
const REDIS_TIMEOUT_MS = 500;

async function connectRedis(app: FastifyInstance, url: string): Promise<Redis> {
  const redis = new Redis(url, {
    lazyConnect: true,
    enableOfflineQueue: false,
    commandTimeout: REDIS_TIMEOUT_MS,
  });
  redis.on("error", (error: Error) => app.log.warn(`Redis: ${error.message}`));
  app.addHook("onClose", () => redis.disconnect());
  // The client keeps reconnecting; until then requests are served without a rate limit.
  await redis.connect().catch(() => app.log.warn("Redis is unreachable at startup"));
  return redis;
}

export async function buildApp({
  config,
  models,
  dictionary,
  logStream,
}: AppOptions): Promise<FastifyInstance> {
  const app = Fastify({
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: UPLOAD_TIMEOUT_MS,
    trustProxy: config.TRUSTED_PROXIES ?? false,
    logger: {
      level: config.LOG_LEVEL,
      stream: logStream,
      // The default serializer logs the client address and the full URL.
      serializers: {
        req: (request) => ({ method: request.method, url: request.routeOptions.url }),
      },
    },
  });
  app.setErrorHandler(handleError);
  app.setNotFoundHandler((_request, reply) =>
    reply.code(404).send({ error: "not_found", message: "No such route" }),
  );

  await app.register(multipart, {
    limits: { fileSize: MAX_RECORDING_BYTES, files: 1, fields: 4, fieldSize: 100 },
  });
  await app.register(rateLimit, {
    max: config.RATE_LIMIT_PER_MINUTE,
    timeWindow: "1 minute",
    redis: config.REDIS_URL ? await connectRedis(app, config.REDIS_URL) : undefined,
    skipOnError: true,
  });

  const runModelCall = createModelCallRunner(config.MAX_MODEL_CALLS, config.MODEL_TIMEOUT_MS);
  const dependencies = { ...models, dictionary, runModelCall };
  app.get("/health", { config: { rateLimit: false } }, () => ({ status: "ok" }));
  registerTranslateRoute(app, dependencies);
  registerTutorRoute(app, dependencies);
  registerTranscribeRoute(app, dependencies);
  return app;
}
