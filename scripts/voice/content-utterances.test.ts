import fc from "fast-check";
import { toClipKey } from "@/lib/audio/spoken-line";
import { createNumberUtterance } from "@/lib/audio/utterances";
import { MAX_NUMBER, spellNumber, spellPrice } from "@/lib/language/number-words";
import { PROPERTY_OPTIONS } from "@/test/support/property-options";
import { listNumberUtterances } from "./content-utterances";

const renderedKeys = new Set(listNumberUtterances().flatMap(({ lines }) => lines.map(toClipKey)));

test.each([
  ["number", fc.nat(MAX_NUMBER).map(spellNumber)],
  ["price", fc.nat(MAX_NUMBER * 100).map((cents) => spellPrice(cents)[0])],
])("every piece of any %s is rendered", (_name, readings) => {
  const property = fc.property(readings, (words) => {
    const keys = createNumberUtterance(words).lines.map(toClipKey);
    expect(keys.filter((key) => !renderedKeys.has(key))).toEqual([]);
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 5000 });
});
