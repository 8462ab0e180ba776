import { execFileSync } from "node:child_process";
import { runScript } from "@/scripts/run-script";
import { buildApp } from "./app";
import { parseModelConfig, parseServerConfig } from "./config";
import { createOpenAiModels } from "./models/openai-models";
import { openNodeDictionary } from "./open-dictionary";

runScript(async () => {
  const config = parseServerConfig(process.env);
  const models = createOpenAiModels(parseModelConfig(process.env));
  // A child process, so that the server does not keep the memory of the build.
  execFileSync(
    process.execPath,
    [...process.execArgv, require.resolve("../scripts/build-content")],
    { stdio: "inherit" },
  );
  const app = await buildApp({ config, models, dictionary: await openNodeDictionary() });
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, () => void app.close());
  await app.listen({ host: config.HOST, port: config.PORT });
});
