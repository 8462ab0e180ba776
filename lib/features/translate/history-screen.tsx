import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { EmptyState } from "@/lib/components/empty-state";
import { RadioChips } from "@/lib/components/radio-group";
import { Screen } from "@/lib/components/screen";
import { learnerData$ } from "@/lib/storage/learner-data";
import { layout } from "@/lib/theme/layout";
import { TranslationCard } from "./translation-card";

const TABLES = ["history", "starred"] as const;

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const [table, setTable] = useState<(typeof TABLES)[number]>("history");
  const records = useValue(() => learnerData$[table].get());
  return (
    <Screen title={t("history.title")}>
      <FlatList
        key={table}
        data={records}
        renderItem={({ item }) => <TranslationCard record={item} showsInput />}
        initialNumToRender={5}
        windowSize={5}
        contentContainerStyle={[layout.content, layout.stack]}
        ListEmptyComponent={
          <EmptyState
            title={t(`history.${table}.empty`)}
            message={t(`history.${table}.emptyHelp`)}
          />
        }
      />
      <View style={[layout.footer, layout.centered]}>
        <RadioChips
          label={t("history.title")}
          values={TABLES}
          selectedValue={table}
          formatValue={(value) => t(`history.${value}.label`)}
          onSelect={setTable}
        />
      </View>
    </Screen>
  );
}
