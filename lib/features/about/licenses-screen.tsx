import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionList } from "react-native";
import credits from "@/content/credits.json";
import licenses from "@/assets/licenses.json";
import { AppDialog } from "@/lib/components/app-dialog";
import { Screen } from "@/lib/components/screen";
import { AppText, Heading } from "@/lib/components/text";
import { layout } from "@/lib/theme/layout";
import { SettingRow } from "../settings/setting-rows";

type Credit = { name: string; license: string; text: string };

function listPackageCredits(): Credit[] {
  return licenses.packages.map(({ name, license, paragraphIndexes }) => ({
    name,
    license,
    text: paragraphIndexes.map((index) => licenses.paragraphs[index]).join("\n\n"),
  }));
}

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [packageCredits] = useState(listPackageCredits);
  const [selected, setSelected] = useState<Credit | null>(null);
  return (
    <Screen title={t("about.licenses")}>
      <SectionList
        sections={[
          { title: t("about.dataLicenses"), data: credits },
          { title: t("about.libraryLicenses"), data: packageCredits },
        ]}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <SettingRow label={item.name} value={item.license} onPress={() => setSelected(item)} />
        )}
        renderSectionHeader={({ section }) => (
          <Heading style={layout.footer}>{section.title}</Heading>
        )}
        stickySectionHeadersEnabled={false}
        windowSize={5}
      />
      {selected && (
        <AppDialog title={selected.name} onDismiss={() => setSelected(null)}>
          <AppText lang="en" size="small" selectable>
            {selected.text}
          </AppText>
        </AppDialog>
      )}
    </Screen>
  );
}
