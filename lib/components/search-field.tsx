import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { layout } from "@/lib/theme/layout";
import { RoundButton } from "./button";
import { Icon } from "./icon";
import { FieldPill, TextField, VERBATIM_INPUT_PROPS } from "./text-field";

type Props = { label: string; query: string; onChangeQuery: (query: string) => void };

export function SearchField({ label, query, onChangeQuery }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={layout.footer}>
      <FieldPill>
        <Icon name="search" color="muted" />
        <TextField
          {...VERBATIM_INPUT_PROPS}
          label={label}
          value={query}
          onChangeText={onChangeQuery}
          enterKeyHint="search"
          style={layout.fill}
        />
        {query !== "" && (
          <RoundButton icon="close" label={t("common.clear")} onPress={() => onChangeQuery("")} />
        )}
      </FieldPill>
    </View>
  );
}
