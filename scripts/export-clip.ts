import { writeFileSync } from "node:fs";
import { wrapInOgg } from "@/lib/audio/ogg-container";
import { runScript } from "./run-script";
import { findUtterance } from "./voice/find-utterance";
import { loadStoredClip } from "./voice/stored-clip-loader";

runScript(async () => {
  const [text, outputPath, ...extraArguments] = process.argv.slice(2);
  if (!outputPath?.endsWith(".ogg") || extraArguments.length > 0) {
    throw new Error('Usage: npm run -s clip -- "TEXT" FILE.ogg');
  }
  const utterance = findUtterance(text);
  if (!utterance)
    throw new Error(`"${text}" is not a headword, an example or a line of the course`);
  const clip = await loadStoredClip(utterance).catch(() => null);
  if (!clip)
    throw new Error(
      `Pack "${utterance.packName}" has no intact clip of "${utterance.text}". Run: npm run voice`,
    );
  writeFileSync(outputPath, wrapInOgg(clip));
});
