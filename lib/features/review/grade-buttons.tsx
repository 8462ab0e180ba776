import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { PressableCard, type Tone } from "@/lib/components/card";
import { AppText } from "@/lib/components/text";
import { formatInteger } from "@/lib/language/number-format";
import type { ReviewCard } from "@/lib/storage/schema";
import { layout } from "@/lib/theme/layout";
import { computeNextInterval, type Grade, GRADES } from "./scheduler";

const GRADE_TONES: Record<Grade, Tone> = { again: "wrong", good: "accent", easy: "correct" };

export function GradeButtons({
  card,
  onGrade,
}: {
  card: ReviewCard;
  onGrade: (grade: Grade) => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {GRADES.map((grade) => {
        const days = computeNextInterval(card, grade);
        const textProps = {
          color: GRADE_TONES[grade],
          isCentered: true,
          maxFontSizeMultiplier: 1.4,
        };
        return (
          <PressableCard
            key={grade}
            tone={GRADE_TONES[grade]}
            onPress={() => onGrade(grade)}
            style={[layout.centered, styles.button]}
          >
            <AppText font="bold" {...textProps}>
              {t(`review.grades.${grade}`)}
            </AppText>
            <AppText size="small" {...textProps}>
              {t(days === 1 ? "common.oneDay" : "common.days", { value: formatInteger(days) })}
            </AppText>
          </PressableCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 8 },
  button: { flex: 1, padding: 4, gap: 0 },
});
