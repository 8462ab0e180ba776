import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, View } from "react-native";
import type { Verb } from "@/lib/catalog/verb";
import { listVerbs } from "@/lib/catalog/verbs";
import { groupBy } from "@/lib/collections";
import { EmptyState } from "@/lib/components/empty-state";
import { Icon } from "@/lib/components/icon";
import { ListRow } from "@/lib/components/list-row";
import { Screen } from "@/lib/components/screen";
import { SearchField } from "@/lib/components/search-field";
import { AppText, Heading } from "@/lib/components/text";
import { toSearchKey } from "@/lib/language/search-key";
import { layout } from "@/lib/theme/layout";

function VerbRow({ verb }: { verb: Verb }): ReactElement {
  return (
    <ListRow role="link" onPress={() => router.push(`/verbs/${verb.id}`)}>
      <View style={layout.fill}>
        <AppText lang="fr" size="row" font="bold">
          {verb.infinitive}
        </AppText>
        <AppText size="small" color="muted">{`${verb.km} · ${verb.en}`}</AppText>
      </View>
      <Icon name="forward" color="muted" />
    </ListRow>
  );
}

export function VerbListScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const key = toSearchKey(query);
  const verbs = listVerbs().filter(({ infinitive, km, en }) =>
    [infinitive, km, en].some((text) => toSearchKey(text).includes(key)),
  );
  return (
    <Screen title={t("verbs.title")}>
      <SectionList
        sections={Array.from(
          groupBy(verbs, (verb) => verb.group),
          ([group, data]) => ({ group, data }),
        )}
        renderItem={({ item }) => <VerbRow verb={item} />}
        renderSectionHeader={({ section }) => (
          <Heading style={layout.footer}>{t(`verbs.groups.${section.group}`)}</Heading>
        )}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.grow}
        ListEmptyComponent={
          <EmptyState
            pose="puzzled"
            title={t("verbs.noResults")}
            message={t("verbs.noResultsHelp")}
          />
        }
      />
      <SearchField label={t("verbs.search")} query={query} onChangeQuery={setQuery} />
    </Screen>
  );
}
