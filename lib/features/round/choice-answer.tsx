import type { ReactElement } from "react";
import { View } from "react-native";
import type { Tone } from "@/lib/components/card";
import { layout } from "@/lib/theme/layout";
import { OptionCard } from "./option-card";
import type { AnswerProps, ChoiceQuestion } from "./question";

export function ChoiceAnswer({
  question,
  response,
  onRespond,
}: AnswerProps<ChoiceQuestion>): ReactElement {
  function getTone(option: string): Tone | undefined {
    if (response === null) return undefined;
    if (option === question.answer) return "correct";
    return option === response ? "wrong" : undefined;
  }

  return (
    <View style={layout.stack}>
      {question.options.map((option) => (
        <OptionCard
          key={option}
          testID="option"
          text={option}
          tone={getTone(option)}
          disabled={response !== null}
          onPress={() => onRespond(option)}
        />
      ))}
    </View>
  );
}
