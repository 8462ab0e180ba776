import { readFileSync } from "node:fs";
import { buf as hashBytes, str as hashString } from "crc-32";
import { isCorePack } from "@/lib/audio/pack-names";
import { type SpokenLine, toClipKey } from "@/lib/audio/spoken-line";
import type { Utterance } from "@/lib/audio/utterances";
import { dedupeBy, groupBy } from "@/lib/collections";
import { readCourse } from "../content/course-source";
import { readLexicon } from "../content/lexicon-source";
import { readVerbs } from "../content/verb-source";
import {
  COURSE_ENCODING,
  DICTIONARY_ENCODING,
  type Encoding,
  NUMBER_ENCODING,
  RECORDINGS_DIRECTORY,
  VOICE,
} from "./config";
import {
  listEntryUtterances,
  listLessonUtterances,
  listNumberUtterances,
  listVerbUtterances,
} from "./content-utterances";
import { readCorrections } from "./pronunciation/corrections";
import { prepareScript } from "./pronunciation/prepare-script";
import { createVocabulary, type Vocabulary } from "./pronunciation/vocabulary";
import { findRecording, readRecordings, type Recordings } from "./recordings";
import type { Script } from "./voice";

/** Increment when trimming, loudness, alignment or encoding changes, to render every clip again. */
const PIPELINE_VERSION = 1;

export type ClipJob = {
  key: string;
  /** Covers everything that determines the clip's sound. */
  sourceHash: number;
  script: Script;
  encoding: Encoding;
  recordingPath?: string;
};

export type PackPlan = { packName: string; jobs: ClipJob[] };
export type PlanContext = { vocabulary: Vocabulary; recordings: Recordings; voiceId: string };

export function createClipJob(line: SpokenLine, encoding: Encoding, context: PlanContext): ClipJob {
  const script = prepareScript(line, context.vocabulary);
  const recordingPath = findRecording(context.recordings, line);
  const speaker = recordingPath ? hashBytes(readFileSync(recordingPath)) : context.voiceId;
  const sourceHash = hashString(JSON.stringify([PIPELINE_VERSION, speaker, script, encoding]));
  return { key: toClipKey(line), sourceHash, script, encoding, recordingPath };
}

function assertRecordingsUsed(recordings: Recordings, plans: PackPlan[]): void {
  const usedPaths = new Set(plans.flatMap(({ jobs }) => jobs.map((job) => job.recordingPath)));
  const unusedPaths = [...recordings.values()].filter((filePath) => !usedPaths.has(filePath));
  if (unusedPaths.length > 0)
    throw new Error(`These recordings match no line:\n${unusedPaths.join("\n")}`);
}

/** Lists the clips that `content/` needs, by pack, with the core packs first. */
export function planPacks(scope: "core" | "all"): PackPlan[] {
  const entries = readLexicon();
  const context: PlanContext = {
    vocabulary: createVocabulary(entries, readCorrections()),
    recordings: readRecordings(RECORDINGS_DIRECTORY),
    voiceId: VOICE.id,
  };

  function planUtterances(utterances: Utterance[], encoding: Encoding): PackPlan[] {
    return [...groupBy(utterances, ({ packName }) => packName)].flatMap(([packName, members]) => {
      if (packName === null || (scope === "core" && !isCorePack(packName))) return [];
      const lines = dedupeBy(
        members.flatMap((utterance) => utterance.lines),
        toClipKey,
      );
      return { packName, jobs: lines.map((line) => createClipJob(line, encoding, context)) };
    });
  }

  const plans = [
    ...planUtterances(readCourse().flatMap(listLessonUtterances), COURSE_ENCODING),
    ...planUtterances(readVerbs().flatMap(listVerbUtterances), COURSE_ENCODING),
    ...planUtterances(listNumberUtterances(), NUMBER_ENCODING),
    ...planUtterances(entries.flatMap(listEntryUtterances), DICTIONARY_ENCODING),
  ];
  if (scope === "all") assertRecordingsUsed(context.recordings, plans);
  return plans;
}
