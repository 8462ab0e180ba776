import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { LessonSummary } from "@/lib/catalog/lesson";
import { AppText } from "@/lib/components/text";
import { usePalette } from "@/lib/contexts/palette";
import { layout } from "@/lib/theme/layout";
import { LESSON_IMAGES } from "./lesson-images";

/** A conversation's image, or the French title of any other lesson. */
export function LessonIllustration({ lesson }: { lesson: LessonSummary }): ReactElement {
  const palette = usePalette();
  const image = LESSON_IMAGES[lesson.id];
  if (image !== undefined) return <Image aria-hidden alt="" source={image} style={styles.image} />;
  return (
    <View style={[layout.centered, styles.topic, { backgroundColor: palette.accentTint }]}>
      <AppText lang="fr" font="italic" color="accent" isCentered maxFontSizeMultiplier={1.3}>
        {lesson.topic}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  image: { width: "100%", aspectRatio: 2 },
  topic: { minHeight: 92, padding: 8 },
});
