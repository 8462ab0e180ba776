import { loadModule } from "hunspell-asm";

export type SpellChecker = (word: string) => boolean;

export async function loadFrenchSpellChecker(): Promise<SpellChecker> {
  const { default: dictionary } = await import("dictionary-fr");
  const factory = await loadModule();
  const hunspell = factory.create(
    factory.mountBuffer(dictionary.aff, "fr.aff"),
    factory.mountBuffer(dictionary.dic, "fr.dic"),
  );
  return (word) => hunspell.spell(word);
}
