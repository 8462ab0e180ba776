import concurrently from "concurrently";
import { buildContentIfStale } from "@/scripts/content/build";
import { EXPO_ENVIRONMENT } from "@/scripts/expo-cli";
import { runScript } from "@/scripts/run-script";
import { parseServerConfig } from "@/server/config";

const DEFAULT_APP_PORT = 8081;

runScript(async () => {
  const { HOST, PORT } = parseServerConfig(process.env);
  const appPort = Number(process.env.APP_PORT || DEFAULT_APP_PORT);
  const isLoopback = HOST === "127.0.0.1" || HOST === "localhost";
  const backendUrl = `http://${HOST}:${PORT}`;
  await buildContentIfStale();

  console.log(`App:     http://localhost:${appPort}`);
  console.log(
    `Backend: ${backendUrl} (${process.env.LLM_BASE_URL ? "real model" : "stand-in model"})`,
  );
  const { result } = concurrently(
    [
      { name: "backend", command: "tsx dev/backend/main.ts" },
      {
        name: "app",
        command: `expo start dev --port ${appPort} ${isLoopback ? "--localhost" : "--lan"}`,
        env: { ...EXPO_ENVIRONMENT, BACKEND_URL: process.env.BACKEND_URL || backendUrl },
      },
    ],
    { killOthersOn: ["failure", "success"] },
  );
  await result.catch(() => (process.exitCode = 1));
});
