import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { createPhraseUtterance } from "@/lib/audio/utterances";
import type { Lesson } from "@/lib/catalog/lesson";
import { Button } from "@/lib/components/button";
import { Card } from "@/lib/components/card";
import { ScrollContent } from "@/lib/components/screen";
import { Heading } from "@/lib/components/text";
import { layout } from "@/lib/theme/layout";
import { Markdown } from "../word-lookup/markdown";
import { SpokenLine } from "../word-lookup/spoken-line";
import { LessonIllustration } from "./lesson-illustration";

export function LessonIntroduction({
  lesson,
  onStart,
}: {
  lesson: Lesson;
  onStart: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScrollContent>
        <Card style={styles.card}>
          <LessonIllustration lesson={lesson} />
          <View style={layout.content}>
            <Markdown source={lesson.bodyKm} />
          </View>
        </Card>
        {lesson.keywords.length > 0 && (
          <View style={layout.stack}>
            <Heading>{t("lesson.keywords")}</Heading>
            {lesson.keywords.map((keyword) => (
              <SpokenLine
                key={keyword.id}
                utterance={createPhraseUtterance(keyword)}
                km={keyword.km}
              />
            ))}
          </View>
        )}
      </ScrollContent>
      <View style={layout.footer}>
        <Button
          label={t(
            lesson.kind === "conversation" ? "lesson.startConversation" : "lesson.startExamples",
          )}
          onPress={onStart}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: "hidden" },
});
