import { createRange } from "@/lib/collections";
import { concatBytes, encodeAscii, encodeUint32 } from "./bytes";
import { type Clip, getSamplesPerPacket, OPUS_PRE_SKIP_SAMPLES, OPUS_SAMPLE_RATE } from "./clip";

const FIRST_PAGE_FLAG = 2;
const LAST_PAGE_FLAG = 4;
const STREAM_SERIAL_NUMBER = 1;
const CHECKSUM_OFFSET = 22;
const SEGMENT_LENGTH = 255;

// Ogg's CRC is unreflected, unlike the one that the crc-32 package computes.
const CRC_TABLE = createRange(256).map((byte) =>
  createRange(8).reduce((crc) => (crc << 1) ^ (crc < 0 ? 0x04c11db7 : 0), byte << 24),
);

function computeChecksum(page: Uint8Array): number {
  return page.reduce((crc, byte) => (crc << 8) ^ CRC_TABLE[(crc >>> 24) ^ byte], 0);
}

function createPage(
  packet: Uint8Array,
  pageIndex: number,
  endSample: number,
  flags: number,
): Uint8Array {
  const segmentLengths = [
    ...createRange(Math.floor(packet.length / SEGMENT_LENGTH)).fill(SEGMENT_LENGTH),
    packet.length % SEGMENT_LENGTH,
  ];
  // The 64-bit granule position, the serial number, the page number and a blank checksum.
  const fields = [endSample, 0, STREAM_SERIAL_NUMBER, pageIndex, 0];
  const page = concatBytes([
    encodeAscii("OggS"),
    [0, flags],
    ...fields.map((value) => encodeUint32(value, "little")),
    [segmentLengths.length, ...segmentLengths],
    packet,
  ]);
  page.set(encodeUint32(computeChecksum(page), "little"), CHECKSUM_OFFSET);
  return page;
}

/** Wraps a clip as Ogg Opus (RFC 7845), which Android and Chromium play. */
export function wrapInOgg(clip: Clip): Uint8Array<ArrayBuffer> {
  const identificationHeader = concatBytes([
    encodeAscii("OpusHead"),
    [1, 1], // version, channel count
    encodeUint32(OPUS_PRE_SKIP_SAMPLES, "little").subarray(0, 2),
    encodeUint32(OPUS_SAMPLE_RATE, "little"),
    [0, 0, 0], // 16-bit gain, channel mapping family
  ]);
  const emptyCommentHeader = concatBytes([encodeAscii("OpusTags"), new Uint8Array(8)]);
  const audioPages = clip.packets.map((packet, index) => {
    const flags = index === clip.packets.length - 1 ? LAST_PAGE_FLAG : 0;
    return createPage(packet, index + 2, (index + 1) * getSamplesPerPacket(clip), flags);
  });
  return concatBytes([
    createPage(identificationHeader, 0, 0, FIRST_PAGE_FLAG),
    createPage(emptyCommentHeader, 1, 0, 0),
    ...audioPages,
  ]);
}
