import { removeInvisibleCharacters } from "@/lib/language/text";

// Up to 600 characters, ending at the last sentence end, else at the last space, else anywhere.
const BLOCK = /[^]{1,600}$|[^]{1,600}[.!?…»]\s|[^]{1,600}\s|[^]{1,600}/gu;

/** Splits text at blank lines, and splits long paragraphs so that the list can virtualize them. */
export function splitParagraphs(text: string): string[] {
  return removeInvisibleCharacters(text)
    .normalize("NFC")
    .replace(/\r\n?/g, "\n")
    .split(/\n\s*\n/)
    .flatMap((paragraph) => paragraph.match(BLOCK) ?? [])
    .map((block) => block.trim())
    .filter((block) => block !== "");
}
