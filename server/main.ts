import { runScript } from "@/scripts/run-script";
import { buildApp } from "./app";
import { parseModelConfig, parseServerConfig } from "./config";
import { createOpenAiModels } from "./models/openai-models";
import { openNodeDictionary } from "./open-dictionary";

runScript(async () => {
  const config = parseServerConfig(process.env);
  const models = createOpenAiModels(parseModelConfig(process.env));
  const app = await buildApp({ config, models, dictionary: await openNodeDictionary() });
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void app.close());
  await app.listen({ host: config.HOST, port: config.PORT });
});
