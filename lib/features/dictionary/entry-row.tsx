import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { SearchHit } from "@/lib/catalog/search";
import { Icon } from "@/lib/components/icon";
import { ListRow } from "@/lib/components/list-row";
import { AppText } from "@/lib/components/text";
import { layout } from "@/lib/theme/layout";
import { GrammarLabel } from "./grammar-label";
import { Headword } from "./headword";

export function openEntry(entryId: number): void {
  router.push(`/entry/${entryId}`);
}

export const EntryRow = memo(function EntryRow({ entry, matchedForm }: SearchHit): ReactElement {
  return (
    <ListRow role="link" testID="entry-row" onPress={() => openEntry(entry.id)}>
      <View style={layout.fill}>
        <View style={styles.heading}>
          <Headword entry={entry} />
          <GrammarLabel entry={entry} matchedForm={matchedForm} />
        </View>
        <AppText lang="km" numberOfLines={2}>
          {entry.sensesKm.join("; ")}
        </AppText>
        <AppText lang="en" size="small" color="muted" numberOfLines={1}>
          {entry.sensesEn.join("; ")}
        </AppText>
      </View>
      <Icon name="forward" color="muted" />
    </ListRow>
  );
});

const styles = StyleSheet.create({
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 8 },
});
