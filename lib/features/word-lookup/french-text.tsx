import { useValue } from "@legendapp/state/react";
import { Fragment, type ReactElement, useMemo } from "react";
import { StyleSheet, Text } from "react-native";
import type { Utterance } from "@/lib/audio/utterances";
import { AppText, type AppTextProps, InlineText } from "@/lib/components/text";
import { usePalette } from "@/lib/contexts/palette";
import { useServices } from "@/lib/contexts/services";
import { findFrenchWords } from "@/lib/language/french";
import { wordSelection$ } from "./word-selection";

type Props = {
  text: string;
  highlightedIndex?: number | null;
  isWordSaved?: (wordIndex: number) => boolean;
};

/** Keeps French punctuation on the line of its word. */
function bindPunctuation(separator: string): string {
  return separator.replace(/ ([?!:;»])/g, "\u00A0$1").replace(/« /g, "«\u00A0");
}

/** Inline French text in which every word opens its dictionary popover. */
export function TappableWords({ text, highlightedIndex, isWordSaved }: Props): ReactElement {
  const palette = usePalette();
  const words = useMemo(() => findFrenchWords(text), [text]);
  const highlightStyle = { color: palette.onAccent, backgroundColor: palette.accentFill };
  const savedStyle = [styles.saved, { color: palette.accent }];

  return (
    <InlineText lang="fr">
      {words.map((word, wordIndex) => (
        <Fragment key={word.start}>
          {bindPunctuation(text.slice(wordIndex === 0 ? 0 : words[wordIndex - 1].end, word.start))}
          <Text
            role="link"
            testID={wordIndex === highlightedIndex ? "highlighted-word" : undefined}
            style={[
              isWordSaved?.(wordIndex) && savedStyle,
              wordIndex === highlightedIndex && highlightStyle,
            ]}
            // A screen reader activates a link without a position.
            onPress={(event) =>
              wordSelection$.set({ text, wordIndex, pageY: event.nativeEvent.pageY ?? 0 })
            }
          >
            {word.text}
          </Text>
        </Fragment>
      ))}
      {bindPunctuation(text.slice(words.at(-1)?.end ?? 0))}
    </InlineText>
  );
}

/** Tappable text whose words are highlighted as they are spoken. Only it re-renders per word. */
export function SpokenText({
  utterance,
  ...props
}: AppTextProps & { utterance: Utterance }): ReactElement {
  const { state$ } = useServices().player;
  const highlightedIndex = useValue(() =>
    state$.activeId.get() === utterance.id ? state$.wordIndex.get() : null,
  );
  return (
    <AppText lang="fr" {...props}>
      <TappableWords text={utterance.text} highlightedIndex={highlightedIndex} />
    </AppText>
  );
}

const styles = StyleSheet.create({
  saved: { textDecorationLine: "underline" },
});
