import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { buildContentIfStale } from "../content/build";
import { runExpoCli } from "../expo-cli";
import { PROJECT_ROOT } from "../paths";

const PLATFORMS = ["android", "ios"];

function listBundledSources(platform: string): string[] {
  const directory = path.join(PROJECT_ROOT, "dist/_expo/static/js", platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith(".map"));
  if (!mapName) throw new Error(`${directory} has no source map`);
  return (JSON.parse(readFileSync(path.join(directory, mapName), "utf8")) as { sources: string[] })
    .sources;
}

/** Exports both phone bundles to `dist/`, and returns their source paths, such as `/index.tsx`. */
export async function exportPhoneBundles(): Promise<string[]> {
  await buildContentIfStale();
  runExpoCli([
    "export",
    "--source-maps",
    ...PLATFORMS.flatMap((platform) => ["--platform", platform]),
  ]);
  return [...new Set(PLATFORMS.flatMap(listBundledSources))];
}
