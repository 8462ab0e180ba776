import { useFonts } from "expo-font";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createHeadwordUtterance } from "@/lib/audio/utterances";
import type { DictEntry } from "@/lib/catalog/entry";
import { PlayButton } from "@/lib/components/playback-controls";
import { AppText, InlineText } from "@/lib/components/text";
import { layout } from "@/lib/theme/layout";
import { IPA_FONT_ASSETS } from "@/lib/theme/typography";
import { GrammarLabel } from "./grammar-label";
import { Headword } from "./headword";

const DISPLAYED_INFLECTIONS = ["plural", "feminine"] as const;

export function EntryHeader({ entry }: { entry: DictEntry }): ReactElement {
  const { t } = useTranslation();
  // Loaded here rather than at startup, because it is large and only this screen uses it.
  const [isIpaFontLoaded] = useFonts(IPA_FONT_ASSETS);
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Headword entry={entry} role="heading" size="display" selectable />
        <AppText
          font={isIpaFontLoaded ? "ipa" : "regular"}
          color="muted"
        >{`/${entry.ipa}/`}</AppText>
        <GrammarLabel entry={entry} />
        {DISPLAYED_INFLECTIONS.filter((inflection) => entry[inflection] !== null).map(
          (inflection) => (
            <AppText key={inflection} size="small" color="muted">
              {`${t(`grammar.inflection.${inflection}`)}: `}
              <InlineText lang="fr" font="bold" color="text">
                {entry[inflection]}
              </InlineText>
            </AppText>
          ),
        )}
        {entry.tags.length > 0 && (
          <AppText size="small" font="bold" color="hint">
            {entry.tags.map((tag) => t(`grammar.tag.${tag}`)).join(" · ")}
          </AppText>
        )}
      </View>
      <PlayButton isLarge utterance={createHeadwordUtterance(entry)} />
    </View>
  );
}
