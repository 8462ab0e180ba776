import { defineConfig } from "@playwright/test";
import { findChromium } from "./scripts/chromium";

const PORT = process.env.TEST_PORT ?? "8790";

export default defineConfig({
  testDir: "test/browser",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // The playback tests follow real audio, which can outrun a stalled CI machine.
  retries: process.env.CI ? 1 : 0,
  workers: "75%",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 360, height: 740 },
    timezoneId: "Asia/Phnom_Penh",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: ["--use-fake-device-for-media-stream", "--deny-permission-prompts"],
    },
  },
  webServer: {
    command: "tsx dev/backend/main.ts --serve dev/dist",
    url: `http://127.0.0.1:${PORT}/health`,
    env: { PORT, HOST: "127.0.0.1", LLM_BASE_URL: "", LOG_LEVEL: "silent" },
  },
});
