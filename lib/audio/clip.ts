export type WordTiming = { startMs: number; endMs: number };

/** Mono Opus packets without a container, since iOS and Android need different ones. */
export type Clip = {
  packets: Uint8Array[];
  packetDurationMs: number;
  /** One for each word of `findFrenchWords(text)`. */
  wordTimings: WordTiming[];
};

/** Opus containers count samples at 48 kHz, whatever the rate of the encoder's input. */
export const OPUS_SAMPLE_RATE = 48_000;
/** The encoder's delay of 6.5 ms, which a player discards. */
export const OPUS_PRE_SKIP_SAMPLES = 312;

export function getClipDurationMs(clip: Clip): number {
  return clip.packets.length * clip.packetDurationMs;
}

export function getSamplesPerPacket(clip: Clip): number {
  return (clip.packetDurationMs * OPUS_SAMPLE_RATE) / 1000;
}

/** Joins clips of one packet duration into one stream, so that no player pauses between them. */
export function joinClips(clips: Clip[]): Clip {
  return clips.reduce((joined, clip) => {
    const offsetMs = getClipDurationMs(joined);
    const shiftedTimings = clip.wordTimings.map(({ startMs, endMs }) => ({
      startMs: startMs + offsetMs,
      endMs: endMs + offsetMs,
    }));
    return {
      ...joined,
      packets: [...joined.packets, ...clip.packets],
      wordTimings: [...joined.wordTimings, ...shiftedTimings],
    };
  });
}
