import { Encoder } from "@evan/opus";
import { createRange } from "@/lib/collections";
import type { Encoding } from "./config";
import { SAMPLE_RATE, SAMPLES_PER_MS } from "./voice";
import { INT16_SCALE } from "./wav";

const encoder = new Encoder({ channels: 1, sample_rate: SAMPLE_RATE, application: "voip" });

/** The last packet is padded with silence. */
export function encodeOpusPackets(samples: Float32Array, encoding: Encoding): Uint8Array[] {
  encoder.reset();
  encoder.signal = "voice";
  // A narrower band would remove the difference between s, ch and f.
  encoder.bandwidth = "wideband";
  encoder.bitrate = encoding.bitsPerSecond;

  const packetLength = encoding.packetDurationMs * SAMPLES_PER_MS;
  const packetCount = Math.ceil(samples.length / packetLength);
  const pcm = new Int16Array(packetCount * packetLength);
  pcm.set(samples.map((sample) => Math.round(sample * INT16_SCALE)));
  return createRange(packetCount).map((index) =>
    Uint8Array.from(encoder.encode(pcm.slice(index * packetLength, (index + 1) * packetLength))),
  );
}
