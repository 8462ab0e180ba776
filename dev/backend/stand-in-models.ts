import { setTimeout as sleep } from "node:timers/promises";
import { formatHeadword, getShortGloss } from "@/lib/catalog/entry";
import type { Models, TranslationTask, TutorTask } from "@/server/models/types";

const CHUNK_DELAY_MS = 15;
const SLOW_CHUNK_DELAY_MS = 700;
const STALL_DELAY_MS = 600_000;

const TUTOR_TEXT = {
  km: {
    notice:
      "នេះជាចម្លើយពីម៉ូដែលជំនួសសម្រាប់សាកល្បង មិនមែនគ្រូ AI ពិតទេ។ វាបង្ហាញតែអ្វីដែលមានក្នុងវចនានុក្រម និងមេរៀនប៉ុណ្ណោះ។",
    noMatch: "សូមសួរអំពីពាក្យបារាំងណាមួយ ឬចំណុចវេយ្យាករណ៍ណាមួយ។",
  },
  en: {
    notice:
      "This answer comes from a stand-in, not from a real model. It only shows what the dictionary and the lessons hold.",
    noMatch: "Ask about a French word or a grammar point.",
  },
};

function composeTranslation({ direction, text, glossary }: TranslationTask): string {
  const label = direction === "km_fr" ? "(simulation, mot à mot)" : "(ម៉ូដែលជំនួស ប្រែតាមពាក្យ)";
  const words = glossary
    .map(({ entries: [entry] }) => (direction === "km_fr" ? entry.headword : getShortGloss(entry)))
    .filter((word) => !word.startsWith("("));
  return [label, ...words, text.endsWith("?") ? "?" : ""].join(" ");
}

function composeTutorAnswer({ lang, entries, lesson }: TutorTask): string {
  const entryLines = entries.map((entry) => {
    const senses = lang === "km" ? entry.sensesKm : entry.sensesEn;
    return `- **${formatHeadword(entry)}**: ${senses.join("; ")}. **${entry.examples[0].fr}**`;
  });
  const sections = [
    entryLines.join("\n"),
    lesson ? `## ${lesson.titleKm}\n\n${lesson.bodyKm}` : "",
  ];
  const body = sections.join("\n\n").trim();
  return `${TUTOR_TEXT[lang].notice}\n\n${body || TUTOR_TEXT[lang].noMatch}`;
}

/** `#slow`, `#timeout`, `#fail` or `#truncate` in the learner's text selects a failure mode. */
async function* streamReply(
  reply: string,
  input: string,
  signal: AbortSignal,
): AsyncGenerator<string> {
  if (input.includes("#fail")) throw new Error("Stand-in failure requested by #fail");
  if (input.includes("#timeout")) await sleep(STALL_DELAY_MS, undefined, { signal });
  const delayMs = input.includes("#slow") ? SLOW_CHUNK_DELAY_MS : CHUNK_DELAY_MS;
  const chunks = reply.split(/(?<=\s)/);
  for (const [index, chunk] of chunks.entries()) {
    if (input.includes("#truncate") && index >= chunks.length / 2) {
      throw new Error("Stand-in failure requested by #truncate");
    }
    await sleep(delayMs, undefined, { signal });
    yield chunk;
  }
}

/** Models that compose replies from the bundled content, for development without a model server. */
export const standInModels: Models = {
  languageModel: {
    streamTranslation: (task, signal) => streamReply(composeTranslation(task), task.text, signal),
    streamTutorAnswer: (task, signal) =>
      streamReply(composeTutorAnswer(task), task.messages[task.messages.length - 1].text, signal),
  },
  speechModels: {
    fr: { transcribeAudio: () => Promise.resolve("Ceci est une phrase de simulation.") },
    km: { transcribeAudio: () => Promise.resolve("នេះជាប្រយោគសាកល្បង") },
  },
};
