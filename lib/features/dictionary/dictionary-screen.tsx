import { useValue } from "@legendapp/state/react";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import manifest from "@/generated/dictionary-manifest.json";
import { getEntries } from "@/lib/catalog/entries";
import { searchDictionary, type SearchHit } from "@/lib/catalog/search";
import { Button } from "@/lib/components/button";
import { EmptyState } from "@/lib/components/empty-state";
import { QueryBoundary } from "@/lib/components/query-boundary";
import { Screen } from "@/lib/components/screen";
import { SearchField } from "@/lib/components/search-field";
import { Heading } from "@/lib/components/text";
import { useDictionaryQuery } from "@/lib/hooks/use-dictionary-query";
import { formatInteger } from "@/lib/language/number-format";
import { isBlank } from "@/lib/language/text";
import { learnerData$ } from "@/lib/storage/learner-data";
import { layout } from "@/lib/theme/layout";
import { openTutor } from "../tutor/tutor-draft";
import { EntryRow } from "./entry-row";

type HitListProps = { hits: SearchHit[]; heading?: string; emptyState: ReactElement };

const ROUNDED_WORD_COUNT = formatInteger(Math.floor(manifest.headwordCount / 1000) * 1000);

function HitList({ hits, heading, emptyState }: HitListProps): ReactElement {
  const listRef = useRef<FlatList<SearchHit>>(null);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [hits]);
  return (
    <FlatList
      ref={listRef}
      data={hits}
      // Rows are keyed by index, so that each keystroke updates them instead of remounting them.
      keyExtractor={(_hit, index) => String(index)}
      renderItem={({ item }) => <EntryRow entry={item.entry} matchedForm={item.matchedForm} />}
      initialNumToRender={7}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}
      ListHeaderComponent={
        heading && hits.length > 0 ? <Heading style={layout.footer}>{heading}</Heading> : null
      }
      ListEmptyComponent={emptyState}
    />
  );
}

function RecentLookups(): ReactElement {
  const { t } = useTranslation();
  const { data = [] } = useDictionaryQuery(getEntries, useValue(learnerData$.recentEntryIds));
  return (
    <HitList
      hits={data.map((entry) => ({ entry }))}
      heading={t("dictionary.recent")}
      emptyState={
        <EmptyState
          title={t("dictionary.empty", { wordCount: ROUNDED_WORD_COUNT })}
          message={t("dictionary.emptyHelp")}
        />
      }
    />
  );
}

function SearchResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  const emptyState = (
    <EmptyState
      pose="puzzled"
      title={t("dictionary.noResults")}
      message={t("dictionary.noResultsHelp")}
    >
      <Button
        variant="secondary"
        icon="tutor"
        label={t("tutor.ask")}
        onPress={() => openTutor(t("tutor.wordQuestion", { word: query.trim() }))}
      />
    </EmptyState>
  );
  return (
    <QueryBoundary query={useDictionaryQuery(searchDictionary, query)}>
      {({ hits, isNearMiss }) => (
        <HitList
          hits={hits}
          heading={isNearMiss ? t("dictionary.didYouMean") : undefined}
          emptyState={emptyState}
        />
      )}
    </QueryBoundary>
  );
}

export function DictionaryScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  return (
    <Screen isTab title={t("tabs.dictionary")}>
      <View style={layout.fill}>
        {isBlank(query) ? <RecentLookups /> : <SearchResults query={query} />}
      </View>
      <SearchField label={t("dictionary.search")} query={query} onChangeQuery={setQuery} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
});
