import { type ReactElement, useEffect } from "react";
import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { Card } from "@/lib/components/card";
import { PlayButton } from "@/lib/components/playback-controls";
import { AppText } from "@/lib/components/text";
import { layout } from "@/lib/theme/layout";
import { SpokenText } from "../word-lookup/french-text";
import type { CardContent } from "./card-content";

const FLIP_DURATION_MS = 280;

/** Mounted anew for each face; the back turns in from its edge. */
export function Flashcard({
  content,
  showsBack,
}: {
  content: CardContent;
  showsBack: boolean;
}): ReactElement {
  const angle = useSharedValue(showsBack ? -90 : 0);
  useEffect(() => angle.set(withTiming(0, { duration: FLIP_DURATION_MS })), [angle]);
  const flipStyle = useAnimatedStyle(() => ({
    transform: [{ perspective: 900 }, { rotateY: `${angle.get()}deg` }],
  }));

  return (
    <Animated.View style={[layout.grow, flipStyle]}>
      <Card tone={showsBack ? "accent" : undefined} style={[layout.centered, styles.card]}>
        {showsBack && (
          <AppText testID="card-back" lang="km" size="display" font="bold" isCentered>
            {content.km}
          </AppText>
        )}
        <SpokenText
          testID="card-front"
          utterance={content.utterance}
          size={showsBack ? "row" : "display"}
          font={showsBack ? "regular" : "bold"}
          isCentered
        />
        <PlayButton isLarge utterance={content.utterance} />
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 16 },
});
