type Phoneme = { xSampa: string; sphinx: string; isVowel: boolean };

// IPA, X-SAMPA (SVOX Pico manual, A.4.5) and the phone of CMU Sphinx's French model.
const VOWEL_ROWS =
  "a a aa,ɑ a aa,e e ei,ɛ E ai,ə @ ee,i i ii,o o au,ɔ O oo,ø 2 eu,œ 9 oe,u u ou,y y uu," +
  "ɑ̃ A~ an,ɛ̃ E~ in,ɔ̃ O~ on,œ̃ 9~ un";
const CONSONANT_ROWS =
  "b b bb,d d dd,f f ff,ɡ g gg,g g gg,k k kk,l l ll,m m mm,n n nn,ɲ J gn,ŋ N gn,p p pp,ʁ R rr," +
  "s s ss,ʃ S ch,t t tt,v v vv,z z zz,ʒ Z jj,j j yy,w w ww,ɥ H uy";

function parseRows(rows: string, isVowel: boolean): [string, Phoneme][] {
  return rows.split(",").map((row) => {
    const [ipa, xSampa, sphinx] = row.split(" ");
    return [ipa, { xSampa, sphinx, isVowel }];
  });
}

const PHONEMES = new Map([...parseRows(VOWEL_ROWS, true), ...parseRows(CONSONANT_ROWS, false)]);

export function splitIpaWords(ipa: string): string[] {
  return ipa.split(/[ ‿]+/).filter((word) => word !== "");
}

export function hasVowel(ipa: string): boolean {
  return [...ipa].some((symbol) => PHONEMES.get(symbol)?.isVowel);
}

/** Throws on a symbol that is not a French phoneme, which a synthesizer would silently skip. */
export function parsePhonemes(ipa: string): Phoneme[] {
  return Array.from(ipa.matchAll(/[^ ‿.]\u0303?/gu), ([symbol]) => {
    const phoneme = PHONEMES.get(symbol);
    if (!phoneme) throw new Error(`Unsupported IPA symbol "${symbol}" in "${ipa}"`);
    return phoneme;
  });
}
