// Soft hyphen, zero-width and bidirectional controls, BOM, and Khmer's inherent vowels.
// `trim()` and `\s` match almost none of them.
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|\u17B4|\u17B5/g;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, "");
}

/** Composes accents, removes invisible characters and collapses whitespace. */
export function normalizeText(text: string): string {
  return removeInvisibleCharacters(text).normalize("NFC").replace(/\s+/g, " ").trim();
}

export function isBlank(text: string): boolean {
  return removeInvisibleCharacters(text).trim() === "";
}

/** The unit of every length limit, on the client and the server. */
export function countCodePoints(text: string): number {
  return text.length - (text.match(/[\uD800-\uDBFF][\uDC00-\uDFFF]/g)?.length ?? 0);
}
