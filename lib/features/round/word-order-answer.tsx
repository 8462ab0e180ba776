import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/lib/components/button";
import { usePalette } from "@/lib/contexts/palette";
import { layout } from "@/lib/theme/layout";
import { OptionCard } from "./option-card";
import type { AnswerProps, WordOrderQuestion } from "./question";

export function WordOrderAnswer({
  question: { words },
  response,
  onRespond,
}: AnswerProps<WordOrderQuestion>): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [chosenIndexes, setChosenIndexes] = useState<number[]>([]);

  return (
    <>
      <View style={[layout.wrap, styles.sentence, { borderColor: palette.accent }]}>
        {chosenIndexes.map((index) => (
          <OptionCard
            key={index}
            text={words[index]}
            tone="accent"
            disabled={response !== null}
            onPress={() => setChosenIndexes(chosenIndexes.filter((other) => other !== index))}
          />
        ))}
      </View>
      {response === null && (
        <>
          <View style={[layout.wrap, layout.centered]}>
            {words.map((word, index) => {
              const isChosen = chosenIndexes.includes(index);
              return (
                <OptionCard
                  key={index}
                  testID="option"
                  text={word}
                  disabled={isChosen}
                  onPress={() => setChosenIndexes([...chosenIndexes, index])}
                  style={isChosen && styles.chosen}
                />
              );
            })}
          </View>
          <Button
            label={t("round.check")}
            disabled={chosenIndexes.length < words.length}
            onPress={() => onRespond(chosenIndexes.map((index) => words[index]).join(" "))}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sentence: { minHeight: 62, paddingBottom: 8, borderBottomWidth: 2 },
  chosen: { opacity: 0.25 },
});
