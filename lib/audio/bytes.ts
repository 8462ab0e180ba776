import { sumValues } from "@/lib/collections";

export function concatBytes(parts: ArrayLike<number>[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(sumValues(parts.map((part) => part.length)));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export function toDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function encodeAscii(text: string): number[] {
  return Array.from(text, (character) => character.charCodeAt(0));
}

export function encodeUint32(value: number, byteOrder: "big" | "little" = "big"): Uint8Array {
  const bytes = new Uint8Array(4);
  toDataView(bytes).setUint32(0, value, byteOrder === "little");
  return bytes;
}
