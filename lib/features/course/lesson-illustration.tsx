import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { LessonSummary } from "@/lib/catalog/lesson";
import { AppText } from "@/lib/components/text";
import { usePalette } from "@/lib/contexts/palette";
import { layout } from "@/lib/theme/layout";
import { LESSON_PICTURES } from "./lesson-pictures";

/** A conversation's picture, or the French title of any other lesson. */
export function LessonIllustration({ lesson }: { lesson: LessonSummary }): ReactElement {
  const palette = usePalette();
  const picture = LESSON_PICTURES[lesson.id];
  if (picture !== undefined)
    return <Image aria-hidden alt="" source={picture} style={styles.picture} />;
  return (
    <View style={[layout.centered, styles.topic, { backgroundColor: palette.accentTint }]}>
      <AppText lang="fr" font="italic" color="accent" isCentered maxFontSizeMultiplier={1.3}>
        {lesson.topic}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: "100%", aspectRatio: 2 },
  topic: { minHeight: 92, padding: 8 },
});
