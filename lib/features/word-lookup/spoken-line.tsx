import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Utterance } from "@/lib/audio/utterances";
import { Card } from "@/lib/components/card";
import { PlayButton } from "@/lib/components/playback-controls";
import { AppText } from "@/lib/components/text";
import { layout } from "@/lib/theme/layout";
import { SpokenText } from "./french-text";

type Props = { utterance: Utterance; km: string; children?: ReactNode };

/** A French line with its Khmer and a play button. `children` are further buttons. */
export function SpokenLine({ utterance, km, children }: Props): ReactElement {
  return (
    <Card style={[layout.row, styles.card]}>
      <View style={layout.fill}>
        <SpokenText utterance={utterance} />
        <AppText lang="km" color="muted">
          {km}
        </AppText>
      </View>
      <View>
        <PlayButton utterance={utterance} />
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 8, paddingRight: 8 },
});
