import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Tone } from "@/lib/components/card";
import { useServices } from "@/lib/contexts/services";
import { playHaptic } from "@/lib/platform/haptics";
import { layout } from "@/lib/theme/layout";
import { OptionCard } from "./option-card";
import type { AnswerProps, PairsQuestion } from "./question";

type Side = "fr" | "km";
/** The selected pair index on each side. */
type Selection = Partial<Record<Side, number>>;

/** Responds with the question's answer if every pair was matched without a mismatch. */
export function PairsAnswer({ question, onRespond }: AnswerProps<PairsQuestion>): ReactElement {
  const { pairs, shuffledKm } = question;
  const { player } = useServices();
  const [selection, setSelection] = useState<Selection>({});
  const [matchedIndexes, setMatchedIndexes] = useState<number[]>([]);
  const [hasMismatched, setHasMismatched] = useState(false);
  const showsMismatch = selection.fr !== undefined && selection.km !== undefined;

  function selectCard(side: Side, pairIndex: number): void {
    if (side === "fr") void player.playUtterance(pairs[pairIndex].utterance);
    const next: Selection = { ...(showsMismatch ? {} : selection), [side]: pairIndex };
    const isMatch = next.fr === next.km;
    setSelection(isMatch ? {} : next);
    if (isMatch) {
      setMatchedIndexes([...matchedIndexes, pairIndex]);
      if (matchedIndexes.length + 1 === pairs.length)
        onRespond(hasMismatched ? "" : question.answer);
    } else if (next.fr !== undefined && next.km !== undefined) {
      setHasMismatched(true);
      playHaptic("error");
    }
  }

  function getTone(side: Side, pairIndex: number): Tone | undefined {
    if (matchedIndexes.includes(pairIndex)) return "correct";
    if (selection[side] !== pairIndex) return undefined;
    return showsMismatch ? "wrong" : "accent";
  }

  function renderCard(side: Side, pairIndex: number): ReactElement {
    const { utterance, km } = pairs[pairIndex];
    return (
      <OptionCard
        testID={`pair-${side}`}
        size="body"
        lang={side}
        text={side === "fr" ? utterance.text : km}
        tone={getTone(side, pairIndex)}
        accessibilityState={{ selected: selection[side] === pairIndex }}
        disabled={matchedIndexes.includes(pairIndex)}
        onPress={() => selectCard(side, pairIndex)}
        style={layout.fill}
      />
    );
  }

  return (
    <View style={layout.stack}>
      {shuffledKm.map((km, rowIndex) => (
        <View key={km} style={styles.row}>
          {renderCard("fr", rowIndex)}
          {renderCard(
            "km",
            pairs.findIndex((pair) => pair.km === km),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8, minHeight: 76 },
});
