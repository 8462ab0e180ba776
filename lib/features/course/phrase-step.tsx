import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { createPhraseUtterance } from "@/lib/audio/utterances";
import type { Lesson, Phrase } from "@/lib/catalog/lesson";
import { Button, RoundButton } from "@/lib/components/button";
import { Card } from "@/lib/components/card";
import { PlayButton, SpeedChips } from "@/lib/components/playback-controls";
import { ScrollContent } from "@/lib/components/screen";
import { StepProgress } from "@/lib/components/step-progress";
import { AppText } from "@/lib/components/text";
import { useServices } from "@/lib/contexts/services";
import { layout } from "@/lib/theme/layout";
import { PronunciationButton } from "../pronunciation/pronunciation-button";
import { SpokenText } from "../word-lookup/french-text";
import { LessonIllustration } from "./lesson-illustration";
import { usePlayAll } from "./use-play-all";

type Props = { lesson: Lesson; stepIndex: number; onChangeStep: (stepIndex: number) => void };

const MAX_DISPLAY_SIZE_LENGTH = 36;
const MIN_TEXT_AND_CONTROLS_HEIGHT = 540;

function PhraseCard({ lesson, phrase }: { lesson: Lesson; phrase: Phrase }): ReactElement {
  const utterance = createPhraseUtterance(phrase);
  const speaker = phrase.speaker && lesson.speakers?.[phrase.speaker];
  const { width, height, fontScale } = useWindowDimensions();
  const showsImage = height - width / 2 >= MIN_TEXT_AND_CONTROLS_HEIGHT * fontScale;
  const isLong = phrase.fr.length > MAX_DISPLAY_SIZE_LENGTH;
  return (
    <Card style={styles.card}>
      {speaker && showsImage && <LessonIllustration lesson={lesson} />}
      <View style={[layout.centered, styles.phrase]}>
        {speaker && (
          <AppText
            size="small"
            font="bold"
            color={phrase.speaker === "a" ? "accent" : "hint"}
            isCentered
          >{`${speaker.name} · ${speaker.km}`}</AppText>
        )}
        <SpokenText
          testID="phrase"
          utterance={utterance}
          size={isLong ? "title" : "display"}
          font="bold"
          isCentered
        />
        <AppText lang="km" size={isLong ? "body" : "row"} color="muted" isCentered>
          {phrase.km}
        </AppText>
        <PlayButton isLarge utterance={utterance} />
      </View>
    </Card>
  );
}

export function PhraseStep({ lesson, stepIndex, onChangeStep }: Props): ReactElement {
  const { t } = useTranslation();
  const { player } = useServices();
  const phrase = lesson.phrases[stepIndex - 1];
  const nextPhrase = lesson.phrases.at(stepIndex);
  const isConversation = lesson.kind === "conversation";
  const [isPlayingAll, setIsPlayingAll] = usePlayAll(phrase, !nextPhrase, () =>
    onChangeStep(stepIndex + 1),
  );
  const finishLabel = t(isConversation ? "lesson.finish" : "lesson.startQuiz");

  function showNextStep(): void {
    onChangeStep(stepIndex + 1);
    if (nextPhrase && !isPlayingAll) void player.playUtterance(createPhraseUtterance(nextPhrase));
  }

  function togglePlayAll(): void {
    if (!isPlayingAll && !nextPhrase) onChangeStep(1);
    setIsPlayingAll(!isPlayingAll);
  }

  return (
    <>
      <StepProgress step={stepIndex} stepCount={lesson.phrases.length} />
      <ScrollContent contentContainerStyle={styles.content}>
        <PhraseCard lesson={lesson} phrase={phrase} />
        <View style={layout.centered}>
          <SpeedChips />
        </View>
        <View style={[layout.wrap, layout.centered]}>
          <PronunciationButton
            utterance={createPhraseUtterance(phrase)}
            onOpen={() => setIsPlayingAll(false)}
          />
          {isConversation && (
            <Button
              isCompact
              variant="secondary"
              icon={isPlayingAll ? "stop" : "playAll"}
              label={t(isPlayingAll ? "lesson.stopAll" : "lesson.playAll")}
              onPress={togglePlayAll}
            />
          )}
        </View>
      </ScrollContent>
      <View style={[layout.footer, layout.row]}>
        <RoundButton
          variant="secondary"
          icon="previous"
          label={t("lesson.previous")}
          onPress={() => onChangeStep(stepIndex - 1)}
        />
        <Button
          label={nextPhrase ? t("common.next") : finishLabel}
          onPress={showNextStep}
          style={layout.fill}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: 8, paddingBottom: 8 },
  card: { flexGrow: 1, padding: 0, gap: 0, overflow: "hidden" },
  phrase: { flexGrow: 1, padding: 12, gap: 8 },
});
