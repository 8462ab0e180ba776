import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { Lesson } from "@/lib/catalog/lesson";
import { Button, RoundButton } from "@/lib/components/button";
import { Card } from "@/lib/components/card";
import { EmptyState } from "@/lib/components/empty-state";
import { SpeedButton } from "@/lib/components/playback-controls";
import { Screen, ScrollContent } from "@/lib/components/screen";
import { layout } from "@/lib/theme/layout";
import { useInterstitial } from "../ads/use-interstitial";
import { useStudyTimer } from "../habit/use-study-timer";
import { PASSING_SCORE } from "../round/grading";
import { Round } from "../round/round";
import { openTutor } from "../tutor/tutor-draft";
import { LessonIntroduction } from "./lesson-introduction";
import { getLessonProgress, saveLessonStep, saveQuizOutcomes } from "./lesson-progress";
import { getLessonTitle } from "./lesson-title";
import { PhraseStep } from "./phrase-step";
import { createQuizQuestions } from "./quiz-questions";

/** The step after the last phrase: the quiz, or a conversation's result. */
function FinalStep({ lesson, onExit }: { lesson: Lesson; onExit: () => void }): ReactElement {
  const { t } = useTranslation();
  if (lesson.kind !== "conversation") {
    return (
      <Round
        createQuestions={() => createQuizQuestions(lesson, Math.random)}
        initialOutcomes={getLessonProgress(lesson.id).quizOutcomes}
        onOutcomesChange={(outcomes) => saveQuizOutcomes(lesson, outcomes)}
        describeScore={(score) =>
          score >= PASSING_SCORE
            ? t("lesson.addedToReview")
            : t("lesson.passingScore", { score: PASSING_SCORE })
        }
        onExit={onExit}
      />
    );
  }
  return (
    <>
      <ScrollContent>
        <Card style={layout.grow}>
          <EmptyState
            pose="happy"
            title={t("lesson.finished")}
            message={t("lesson.addedToReview")}
          />
        </Card>
      </ScrollContent>
      <View style={layout.footer}>
        <Button label={t("common.done")} onPress={onExit} />
      </View>
    </>
  );
}

export function LessonScreen({ lesson }: { lesson: Lesson }): ReactElement {
  const { t, i18n } = useTranslation();
  const [stepIndex, setStepIndex] = useState(() => getLessonProgress(lesson.id).stepIndex);
  const showInterstitial = useInterstitial();
  const isFinalStep = stepIndex > lesson.phrases.length;
  useStudyTimer(isFinalStep ? null : stepIndex);

  function changeStep(nextStepIndex: number): void {
    setStepIndex(nextStepIndex);
    saveLessonStep(lesson, nextStepIndex);
  }

  function exitLesson(): void {
    router.dismissTo("/learn");
    showInterstitial();
  }

  function askTutor(): void {
    const subject = stepIndex === 0 ? lesson.topic : lesson.phrases[stepIndex - 1].fr;
    openTutor(t("tutor.phraseQuestion", { phrase: subject }), `${lesson.titleEn}: ${subject}`);
  }

  function renderActions(): ReactElement | null {
    if (!isFinalStep) return <RoundButton icon="tutor" label={t("tutor.ask")} onPress={askTutor} />;
    if (lesson.kind === "conversation") return null;
    return (
      <>
        <SpeedButton />
        <RoundButton
          icon="explanation"
          label={t("lesson.backToExplanation")}
          onPress={() => changeStep(0)}
        />
      </>
    );
  }

  return (
    <Screen title={getLessonTitle(lesson, i18n.language)} actions={renderActions()}>
      {stepIndex === 0 && <LessonIntroduction lesson={lesson} onStart={() => changeStep(1)} />}
      {stepIndex > 0 && !isFinalStep && (
        <PhraseStep lesson={lesson} stepIndex={stepIndex} onChangeStep={changeStep} />
      )}
      {isFinalStep && <FinalStep lesson={lesson} onExit={exitLesson} />}
    </Screen>
  );
}
