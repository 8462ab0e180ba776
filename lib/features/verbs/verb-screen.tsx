import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import type { Verb } from "@/lib/catalog/verb";
import { SpeedButton } from "@/lib/components/playback-controls";
import { Screen } from "@/lib/components/screen";
import { AppText, InlineText } from "@/lib/components/text";
import { TENSES } from "@/lib/language/conjugation";
import { getPastParticiple, getPresentParticiple } from "@/lib/language/verb-forms";
import { layout } from "@/lib/theme/layout";
import { TenseTable } from "./tense-table";

function VerbSummary({ verb }: { verb: Verb }): ReactElement {
  const { t } = useTranslation();
  const facts = [
    { label: t("grammar.inflection.pastParticiple"), value: getPastParticiple(verb) },
    { label: t("grammar.inflection.presentParticiple"), value: getPresentParticiple(verb) },
    { label: t("verbs.auxiliary"), value: verb.auxiliary === "avoir" ? "avoir" : "être" },
  ].filter(({ value }) => value !== null);
  return (
    <View>
      <AppText lang="km" size="row">
        {verb.km}
      </AppText>
      {facts.map(({ label, value }) => (
        <AppText key={label} size="small" color="muted">
          {`${label}: `}
          <InlineText lang="fr" font="bold" color="text">
            {value}
          </InlineText>
        </AppText>
      ))}
      {verb.auxiliary === "both" && (
        <AppText size="small" color="hint">
          {t("verbs.bothAuxiliaries")}
        </AppText>
      )}
    </View>
  );
}

export function VerbScreen({ verb }: { verb: Verb }): ReactElement {
  return (
    <Screen title={verb.infinitive} titleLang="fr" actions={<SpeedButton />}>
      <FlatList
        data={TENSES}
        keyExtractor={(tense) => tense}
        renderItem={({ item }) => <TenseTable verb={verb} tense={item} />}
        initialNumToRender={2}
        maxToRenderPerBatch={2}
        contentContainerStyle={layout.content}
        ListHeaderComponent={<VerbSummary verb={verb} />}
      />
    </Screen>
  );
}
