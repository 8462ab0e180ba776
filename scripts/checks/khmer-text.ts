const WELL_FORMED_CLUSTER =
  /[\u1780-\u17B3]\u17CC?(?:\u17D2[\u1780-\u17B3]){0,2}[\u17C9-\u17CA]?[\u17B6-\u17C5]?(?:\u17C6|\u17CB|[\u17CD-\u17D1]|\u17DD){0,2}[\u17C7-\u17C8]?/g;
const KHMER_MARK = /[\u17B4-\u17D3]/;
const SUBSCRIPT_RO_FIRST = /\u17D2\u179A\u17D2/;
const NON_KHMER_LETTER = /(?!\p{Script=Khmer})[\p{L}\p{M}\p{N}]/u;
const NON_KHMER_NON_LATIN_LETTER =
  /[^\p{Script=Khmer}\p{Script=Latin}\p{Script=Common}\p{Script=Inherited}]/u;

/** Describes the first defect of a Khmer text, or returns null. */
export function findKhmerTextDefect(
  text: string,
  options: { allowsLatin: boolean },
): string | null {
  const foreignLetter = (options.allowsLatin ? NON_KHMER_NON_LATIN_LETTER : NON_KHMER_LETTER).exec(
    text,
  );
  if (foreignLetter) return `unexpected character "${foreignLetter[0]}" in Khmer text`;
  const malformedWord = text
    .split(/\s/)
    .find(
      (word) =>
        KHMER_MARK.test(word.replace(WELL_FORMED_CLUSTER, "")) || SUBSCRIPT_RO_FIRST.test(word),
    );
  return malformedWord ? `malformed Khmer cluster in "${malformedWord}"` : null;
}
