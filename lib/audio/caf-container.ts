import { concatBytes, encodeAscii, encodeUint32, toDataView } from "./bytes";
import { type Clip, getSamplesPerPacket, OPUS_PRE_SKIP_SAMPLES, OPUS_SAMPLE_RATE } from "./clip";

const MONO_LAYOUT_TAG = (100 << 16) | 1;

function encodeUint64(value: number): Uint8Array {
  return concatBytes([encodeUint32(0), encodeUint32(value)]);
}

function encodeFloat64(value: number): Uint8Array {
  const bytes = new Uint8Array(8);
  toDataView(bytes).setFloat64(0, value);
  return bytes;
}

/** Seven bits a byte. Two bytes are enough for any Opus packet. */
function encodePacketLength({ length }: Uint8Array): number[] {
  return length < 0x80 ? [length] : [0x80 | (length >> 7), length & 0x7f];
}

function createChunk(type: string, fields: ArrayLike<number>[]): Uint8Array {
  const body = concatBytes(fields);
  return concatBytes([encodeAscii(type), encodeUint64(body.length), body]);
}

/** Wraps a clip in Core Audio Format, the only container from which iOS 16 plays Opus. */
export function wrapInCaf(clip: Clip): Uint8Array {
  const samplesPerPacket = getSamplesPerPacket(clip);
  return concatBytes([
    encodeAscii("caff"),
    [0, 1, 0, 0], // 16-bit version and flags
    createChunk("desc", [
      encodeFloat64(OPUS_SAMPLE_RATE),
      encodeAscii("opus"),
      encodeUint32(0), // format flags
      encodeUint32(0), // bytes per packet: variable
      encodeUint32(samplesPerPacket),
      encodeUint32(1), // channel count
      encodeUint32(0), // bits per channel: compressed
    ]),
    createChunk("chan", [encodeUint32(MONO_LAYOUT_TAG), encodeUint32(0), encodeUint32(0)]),
    createChunk("pakt", [
      encodeUint64(clip.packets.length),
      encodeUint64(clip.packets.length * samplesPerPacket - OPUS_PRE_SKIP_SAMPLES),
      encodeUint32(OPUS_PRE_SKIP_SAMPLES),
      encodeUint32(0), // remainder frames
      ...clip.packets.map(encodePacketLength),
    ]),
    createChunk("data", [encodeUint32(0) /* edit count */, ...clip.packets]),
  ]);
}
