import { type Voice, VoiceQuality } from "expo-speech";

function scoreVoice({ identifier, language, quality }: Voice): number {
  // iOS lists its robotic Eloquence voices (Grandpa, Rocko) among the ordinary ones.
  if (identifier.includes("eloquence")) return 0;
  return 1 + (/^fr[-_]FR/i.test(language) ? 2 : 0) + (quality === VoiceQuality.Enhanced ? 1 : 0);
}

/** Android's "network" voices are never chosen: they send the text to a server. */
export function selectFrenchVoice(voices: Voice[]): Voice | undefined {
  return voices
    .filter(
      ({ identifier, language }) =>
        /^fr(?:$|[-_])/i.test(language) && !identifier.endsWith("-network"),
    )
    .sort((a, b) => scoreVoice(b) - scoreVoice(a))
    .at(0);
}
