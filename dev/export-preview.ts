import { buildContentIfStale } from "@/scripts/content/build";
import { runExpoCli } from "@/scripts/expo-cli";
import { runScript } from "@/scripts/run-script";

// The backend address is relative, because the dev backend serves this export itself.
runScript(async () => {
  await buildContentIfStale();
  runExpoCli(["export", "--platform", "web"], { BACKEND_URL: "/" }, __dirname);
});
