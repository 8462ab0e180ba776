import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { GAME_IDS } from "@/lib/features/practice/games";
import { NotFoundScreen } from "@/lib/components/not-found-screen";
import { GameScreen } from "@/lib/features/practice/game-screen";

export default function GameRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const gameId = GAME_IDS.find((candidate) => candidate === id);
  return gameId ? <GameScreen key={id} gameId={gameId} /> : <NotFoundScreen />;
}
