import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { createExampleUtterance } from "@/lib/audio/utterances";
import { getEntries } from "@/lib/catalog/entries";
import type { DictEntry } from "@/lib/catalog/entry";
import { Button } from "@/lib/components/button";
import { Card } from "@/lib/components/card";
import { AppText, Heading } from "@/lib/components/text";
import { useDictionaryQuery } from "@/lib/hooks/use-dictionary-query";
import { layout } from "@/lib/theme/layout";
import { SaveCardButton } from "../review/save-card-button";
import { SpokenLine } from "../word-lookup/spoken-line";
import { openEntry } from "./entry-row";

type Props = { entry: DictEntry };

export function SenseList({ entry }: Props): ReactElement {
  return (
    <Card>
      {entry.sensesKm.map((sense, index) => (
        <View key={index} style={styles.sense}>
          {entry.sensesKm.length > 1 && (
            <AppText font="bold" color="accent" style={styles.number}>
              {index + 1}
            </AppText>
          )}
          <View style={layout.fill}>
            <AppText lang="km" size="row" selectable>
              {sense}
            </AppText>
            <AppText lang="en" color="muted" selectable>
              {entry.sensesEn[index]}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

export function ExampleList({ entry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={layout.stack}>
      <Heading>{t("entry.examples")}</Heading>
      {entry.examples.map((example) => (
        <SpokenLine
          key={example.id}
          utterance={createExampleUtterance(entry, example)}
          km={example.km}
        >
          <SaveCardButton
            isIconOnly
            source={{ sourceType: "example", sourceId: String(example.id) }}
          />
        </SpokenLine>
      ))}
    </View>
  );
}

export function RelatedWords({ entry }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: relatedEntries = [] } = useDictionaryQuery(getEntries, entry.relatedIds);
  return (
    <View style={layout.stack}>
      <Heading>{t("entry.related")}</Heading>
      <View style={layout.wrap}>
        {relatedEntries.map(({ id, headword }) => (
          <Button
            key={id}
            role="link"
            lang="fr"
            isCompact
            variant="secondary"
            label={headword}
            onPress={() => openEntry(id)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  sense: { flexDirection: "row", alignItems: "baseline", gap: 8 },
  number: { minWidth: 14 },
});
