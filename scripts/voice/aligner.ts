import path from "node:path";
import type { Decoder, Segment, SoundSwallowerModule } from "soundswallower";
import type { WordTiming } from "@/lib/audio/clip";
import { normalizeFrench } from "@/lib/language/french";
import { approximateIpa } from "./pronunciation/approximate-ipa";
import { splitElision } from "./pronunciation/elision";
import { parsePhonemes } from "./pronunciation/phonemes";
import { SAMPLE_RATE, SAMPLES_PER_MS, type Script, type WordPart } from "./voice";

/** The model was trained on recordings, and fails on digital silence. */
const NOISE_AMPLITUDE = 0.0002;
/** Much wider than the default, because pruning can lose the only path through the words. */
const BEAM = 1e-90;

let decoderPromise: Promise<Decoder> | undefined;

async function createDecoder(): Promise<Decoder> {
  const { default: createModule } = (await import("soundswallower")) as {
    default: (options: {
      modelBase: string;
      defaultModel: string;
    }) => Promise<SoundSwallowerModule>;
  };
  const modelBase = path.join(path.dirname(require.resolve("soundswallower")), "model/");
  const soundSwallower = await createModule({ modelBase, defaultModel: "fr-fr" });
  const decoder = new soundSwallower.Decoder({
    samprate: SAMPLE_RATE,
    loglevel: "FATAL",
    beam: BEAM,
    pbeam: BEAM,
    wbeam: BEAM,
    bestpath: false,
  });
  await decoder.initialize();
  return decoder;
}

/** Returns the name of a dictionary word that is pronounced `ipa`, adding one if necessary. */
function defineWord(decoder: Decoder, ipa: string): string {
  const phones = parsePhonemes(ipa).map(({ sphinx }) => sphinx);
  const name = `_${phones.join("_")}`;
  if (!decoder.lookup_word(name)) decoder.add_words([name, phones.join(" ")]);
  return name;
}

function toDictionaryWords(decoder: Decoder, { text, ipa }: WordPart): string[] {
  if (ipa !== undefined) return [defineWord(decoder, ipa)];
  const spelling = normalizeFrench(text);
  if (decoder.lookup_word(spelling)) return [spelling];
  const { prefixIpa, base } = splitElision(spelling);
  if (prefixIpa !== "")
    return [defineWord(decoder, prefixIpa), ...toDictionaryWords(decoder, { text: base })];
  if (!spelling.includes("-")) return [defineWord(decoder, approximateIpa(spelling))];
  return spelling
    .split("-")
    .flatMap((part) =>
      toDictionaryWords(decoder, { text: part, ipa: part === "t" ? "t" : undefined }),
    );
}

/** The noise is a function of the index, so that the same audio always gets the same timings. */
function addNoise(samples: Float32Array): Float32Array {
  let state = 1;
  return samples.map((sample) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) | 0;
    return sample + (NOISE_AMPLITUDE * state) / 2 ** 31;
  });
}

function decodeSegments(decoder: Decoder, words: string[], speech: Float32Array): Segment[] {
  decoder.set_align_text(words.join(" "));
  decoder.start();
  decoder.process_audio(addNoise(speech), false, true);
  decoder.stop();
  const segments = (decoder.get_alignment().w ?? []).filter(({ t }) => !/^[<(]/.test(t));
  if (segments.length !== words.length) {
    throw new Error(`Forced alignment found ${segments.length} of ${words.length} words`);
  }
  return segments;
}

/** `speech` must be trimmed: the model would place a short first word in leading silence. */
export async function alignWords(speech: Float32Array, script: Script): Promise<WordTiming[]> {
  const durationMs = Math.floor(speech.length / SAMPLES_PER_MS);
  if (script.words.length === 1) return [{ startMs: 0, endMs: durationMs }];

  const decoder = await (decoderPromise ??= createDecoder());
  const groups = script.words.map(({ parts }) =>
    parts.flatMap((part) => toDictionaryWords(decoder, part)),
  );
  const segments = decodeSegments(decoder, groups.flat(), speech);
  return groups.map((group, index) => {
    const wordSegments = segments.splice(0, group.length);
    const lastSegment = wordSegments[wordSegments.length - 1];
    // The model takes a weak first or last consonant for silence.
    return {
      startMs: index === 0 ? 0 : Math.round(wordSegments[0].b * 1000),
      endMs:
        index === groups.length - 1
          ? durationMs
          : Math.round((lastSegment.b + lastSegment.d) * 1000),
    };
  });
}
