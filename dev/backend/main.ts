import path from "node:path";
import { parseArgs } from "node:util";
import cors from "@fastify/cors";
import staticFiles from "@fastify/static";
import { runScript } from "@/scripts/run-script";
import { buildApp } from "@/server/app";
import { parseModelConfig, parseServerConfig } from "@/server/config";
import { createOpenAiModels } from "@/server/models/openai-models";
import type { Models } from "@/server/models/types";
import { openNodeDictionary } from "@/server/open-dictionary";
import { standInModels } from "./stand-in-models";

const LOOPBACK_ORIGIN = /^http:\/\/(?:localhost|127\.0\.0\.1|\[::1\]):\d+$/;

function selectModels(): Models {
  if (!process.env.LLM_BASE_URL) return standInModels;
  const { languageModel, speechModels } = createOpenAiModels(parseModelConfig(process.env));
  const { fr = standInModels.speechModels.fr, km = standInModels.speechModels.km } = speechModels;
  return { languageModel, speechModels: { fr, km } };
}

// The real backend, open to the browser preview. `--serve DIRECTORY` also hosts an exported one.
runScript(async () => {
  const { values } = parseArgs({ options: { serve: { type: "string" } } });
  const config = parseServerConfig({ LOG_LEVEL: "warn", ...process.env });
  const app = await buildApp({
    config,
    models: selectModels(),
    dictionary: await openNodeDictionary(),
  });
  await app.register(cors, { origin: LOOPBACK_ORIGIN });
  if (values.serve) {
    await app.register(staticFiles, { root: path.resolve(values.serve), serve: false });
    app.get<{ Params: { "*": string } }>(
      "/*",
      { config: { rateLimit: false } },
      (request, reply) => {
        const filePath = request.params["*"];
        return reply.sendFile(path.extname(filePath) ? filePath : "index.html");
      },
    );
  }
  await app.listen({ host: config.HOST, port: config.PORT });
});
