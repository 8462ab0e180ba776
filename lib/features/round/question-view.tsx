import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type ScrollView, View } from "react-native";
import { Button } from "@/lib/components/button";
import { ScrollContent } from "@/lib/components/screen";
import { playHaptic } from "@/lib/platform/haptics";
import { layout } from "@/lib/theme/layout";
import { AnswerFeedback } from "./answer-feedback";
import { ChoiceAnswer } from "./choice-answer";
import { gradeResponse } from "./grading";
import { PairsAnswer } from "./pairs-answer";
import type { Outcome, Question } from "./question";
import { QuestionPrompt } from "./question-prompt";
import { TypedAnswer } from "./typed-answer";
import { WordOrderAnswer } from "./word-order-answer";

type Props = {
  question: Question;
  onOutcome: (outcome: Outcome) => void;
  onNext: () => void;
  /** Guards the presses whose control is replaced by another at the same position. */
  runGuarded: (action: () => void) => void;
};

export function QuestionView({ question, onOutcome, onNext, runGuarded }: Props): ReactElement {
  const { t } = useTranslation();
  const scrollRef = useRef<ScrollView>(null);
  const [response, setResponse] = useState<string | null>(null);
  const isAnswered = response !== null;

  function submitResponse(text: string): void {
    const isWrong = gradeResponse(question, text) === "wrong";
    setResponse(text);
    playHaptic(isWrong ? "error" : "success");
    onOutcome(isWrong ? "wrong" : "correct");
  }

  function submitGuardedResponse(text: string): void {
    runGuarded(() => submitResponse(text));
  }

  function skipQuestion(): void {
    onOutcome("skipped");
    onNext();
  }

  return (
    <>
      <ScrollContent ref={scrollRef}>
        <QuestionPrompt question={question} />
        {question.isListening && !isAnswered && (
          <Button
            isCompact
            variant="plain"
            label={t("round.skip")}
            onPress={() => runGuarded(skipQuestion)}
          />
        )}
        {question.kind === "choice" && (
          <ChoiceAnswer question={question} response={response} onRespond={submitGuardedResponse} />
        )}
        {question.kind === "wordOrder" && (
          <WordOrderAnswer
            question={question}
            response={response}
            onRespond={submitGuardedResponse}
          />
        )}
        {question.kind === "pairs" && (
          <PairsAnswer question={question} response={response} onRespond={submitResponse} />
        )}
        {isAnswered && (
          <View onLayout={() => scrollRef.current?.scrollToEnd()}>
            <AnswerFeedback question={question} response={response} />
          </View>
        )}
      </ScrollContent>
      <View style={layout.footer}>
        {isAnswered && <Button label={t("common.next")} onPress={() => runGuarded(onNext)} />}
        {!isAnswered && (question.kind === "typed" || question.kind === "digits") && (
          <TypedAnswer question={question} onRespond={submitGuardedResponse} />
        )}
      </View>
    </>
  );
}
