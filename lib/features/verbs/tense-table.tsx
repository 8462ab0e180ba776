import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { createVerbUtterance } from "@/lib/audio/utterances";
import type { Verb } from "@/lib/catalog/verb";
import { Icon } from "@/lib/components/icon";
import { ListRow, RowGroup } from "@/lib/components/list-row";
import { AppText, Heading, InlineText } from "@/lib/components/text";
import { usePalette } from "@/lib/contexts/palette";
import { usePlayback } from "@/lib/hooks/use-playback";
import {
  conjugateVerb,
  type ConjugationRow,
  FRENCH_TENSE_NAMES,
  type Tense,
} from "@/lib/language/conjugation";
import { layout } from "@/lib/theme/layout";
import { MIN_TOUCH_SIZE } from "@/lib/theme/metrics";

function PersonRow({ verb, row }: { verb: Verb; row: ConjugationRow }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isPlaying, isPlayable, togglePlayback } = usePlayback(createVerbUtterance(verb, row));
  return (
    <ListRow
      accessibilityHint={t("audio.play")}
      accessibilityLanguage="fr"
      disabled={!isPlayable}
      onPress={togglePlayback}
      style={[styles.row, isPlaying && { backgroundColor: palette.accentTint }]}
    >
      <AppText lang="fr" size="row" style={layout.fill}>
        <InlineText color="muted">{row.subject}</InlineText>
        {row.stem}
        <InlineText font="bold" color="accent">
          {row.ending}
        </InlineText>
        {row.suffix}
      </AppText>
      <Icon
        name={isPlaying ? "stop" : "speaker"}
        size={20}
        color={isPlayable ? "muted" : "border"}
      />
    </ListRow>
  );
}

export const TenseTable = memo(function TenseTable({
  verb,
  tense,
}: {
  verb: Verb;
  tense: Tense;
}): ReactElement {
  const { t } = useTranslation();
  const rows = conjugateVerb(verb, tense).filter((row) => row !== null);
  return (
    <View style={layout.stack}>
      <View>
        <Heading color="text">
          <InlineText lang="fr">{FRENCH_TENSE_NAMES[tense]}</InlineText>
          {` · ${t(`verbs.tenses.${tense}.name`)}`}
        </Heading>
        <AppText size="small" color="muted">
          {rows.length > 0 ? t(`verbs.tenses.${tense}.usage`) : t("verbs.tenseAbsent")}
        </AppText>
      </View>
      {rows.length > 0 && (
        <RowGroup>
          {rows.map((row) => (
            <PersonRow key={row.spokenText} verb={verb} row={row} />
          ))}
        </RowGroup>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 4 },
});
