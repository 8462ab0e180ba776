import { spawnSync } from "node:child_process";
import { PROJECT_ROOT } from "./paths";

/** Without these, the Expo CLI contacts its own servers and advertises itself on the network. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

export function runExpoCli(
  args: string[],
  environment: Record<string, string> = {},
  projectRoot = PROJECT_ROOT,
): void {
  const { status } = spawnSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: projectRoot,
    stdio: "inherit",
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...environment },
  });
  if (status !== 0) throw new Error(`"expo ${args.join(" ")}" exited with status ${status}`);
}
