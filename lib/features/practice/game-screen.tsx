import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SpeedButton } from "@/lib/components/playback-controls";
import { QueryBoundary } from "@/lib/components/query-boundary";
import { Screen } from "@/lib/components/screen";
import { useDictionaryQuery } from "@/lib/hooks/use-dictionary-query";
import { Round } from "../round/round";
import { createGameQuestions, type GameId } from "./games";
import { loadPracticePool } from "./practice-pool";

export function GameScreen({ gameId }: { gameId: GameId }): ReactElement {
  const { t } = useTranslation();
  const query = useDictionaryQuery(loadPracticePool, Math.random);
  return (
    <Screen title={t(`practice.games.${gameId}.title`)} actions={<SpeedButton />}>
      <QueryBoundary query={query}>
        {(pool) => (
          <Round createQuestions={() => createGameQuestions(gameId, pool, Math.random, t)} />
        )}
      </QueryBoundary>
    </Screen>
  );
}
