import { type ReactElement, useState } from "react";
import { navigateBack } from "@/lib/components/screen";
import { StepProgress } from "@/lib/components/step-progress";
import { usePressGuard } from "@/lib/hooks/use-press-guard";
import { useStudyTimer } from "../habit/use-study-timer";
import { computeScore } from "./grading";
import type { Outcome, Outcomes, Question } from "./question";
import { QuestionView } from "./question-view";
import { RoundResult } from "./round-result";

type Props = {
  /** Called for the first attempt and for each retry. */
  createQuestions: () => Question[];
  /** The outcomes of an interrupted attempt, whose questions are not asked again. */
  initialOutcomes?: Outcomes;
  onOutcomesChange?: (outcomes: Outcomes) => void;
  describeScore?: (score: number) => string;
  onExit?: () => void;
};

type Attempt = { questions: Question[]; outcomes: Outcomes; questionIndex: number };

function createAttempt(questions: Question[], savedOutcomes: Outcomes): Attempt {
  const answered = questions.filter(({ id }) => id in savedOutcomes);
  return {
    questions: [...answered, ...questions.filter((question) => !answered.includes(question))],
    outcomes: Object.fromEntries(answered.map(({ id }) => [id, savedOutcomes[id]])),
    questionIndex: answered.length,
  };
}

/** The questions, feedback and result of a quiz, drill or game. */
export function Round({
  createQuestions,
  initialOutcomes = {},
  onOutcomesChange,
  describeScore,
  onExit = navigateBack,
}: Props): ReactElement {
  const [{ questions, outcomes, questionIndex }, setAttempt] = useState(() =>
    createAttempt(createQuestions(), initialOutcomes),
  );
  const [askedCount, setAskedCount] = useState(0);
  const runGuarded = usePressGuard();
  const question = questions.at(questionIndex);
  useStudyTimer(question ? askedCount : null);

  if (!question) {
    const score = computeScore(outcomes);
    return (
      <RoundResult
        score={score}
        message={describeScore?.(score)}
        mistakes={questions.filter(({ id }) => outcomes[id] === "wrong")}
        onRetry={() => runGuarded(() => setAttempt(createAttempt(createQuestions(), {})))}
        onExit={() => runGuarded(onExit)}
      />
    );
  }

  const recordOutcome = (outcome: Outcome): void => {
    const nextOutcomes = { ...outcomes, [question.id]: outcome };
    setAttempt((attempt) => ({ ...attempt, outcomes: nextOutcomes }));
    onOutcomesChange?.(nextOutcomes);
  };

  const showNextQuestion = (): void => {
    setAttempt((attempt) => ({ ...attempt, questionIndex: questionIndex + 1 }));
    setAskedCount(askedCount + 1);
  };

  return (
    <>
      <StepProgress step={questionIndex + 1} stepCount={questions.length} />
      <QuestionView
        key={askedCount}
        question={question}
        onOutcome={recordOutcome}
        onNext={showNextQuestion}
        runGuarded={runGuarded}
      />
    </>
  );
}
