import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen, ScrollContent } from "@/lib/components/screen";
import { AppText } from "@/lib/components/text";
import { IconIllustration, Tile, TileGrid } from "@/lib/components/tile";
import { GAME_IDS } from "./games";

export function PracticeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("practice.title")}>
      <ScrollContent>
        <AppText size="small" color="muted">
          {t("practice.help")}
        </AppText>
        <TileGrid>
          {GAME_IDS.map((gameId) => (
            <Tile
              key={gameId}
              title={t(`practice.games.${gameId}.title`)}
              illustration={<IconIllustration icon={gameId} />}
              onPress={() => router.push(`/practice/${gameId}`)}
            />
          ))}
          <Tile
            title={t("drill.title")}
            illustration={<IconIllustration icon="drill" />}
            onPress={() => router.push("/drill")}
          />
        </TileGrid>
      </ScrollContent>
    </Screen>
  );
}
