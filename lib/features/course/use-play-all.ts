import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { createPhraseUtterance } from "@/lib/audio/utterances";
import type { Phrase } from "@/lib/catalog/lesson";
import { useServices } from "@/lib/contexts/services";

const PAUSE_BETWEEN_PHRASES_MS = 700;

/** Plays `phrase` and each one after it, calling `onAdvance` between them, until interrupted. */
export function usePlayAll(
  phrase: Phrase,
  isLast: boolean,
  onAdvance: () => void,
): [boolean, (isPlaying: boolean) => void] {
  const { player } = useServices();
  const isFocused = useIsFocused();
  const [isPlaying, setIsPlaying] = useState(false);
  const advancePhrase = useEffectEvent(onAdvance);
  if (isPlaying && !isFocused) setIsPlaying(false);

  useEffect(() => {
    if (!isPlaying) return undefined;
    const utterance = createPhraseUtterance(phrase);
    let isCurrent = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    void player.playUtterance(utterance).then((result) => {
      if (!isCurrent) return;
      if (result === "finished" && !isLast)
        timer = setTimeout(() => advancePhrase(), PAUSE_BETWEEN_PHRASES_MS);
      else setIsPlaying(false);
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
      if (player.state$.activeId.peek() === utterance.id) player.stopPlayback();
    };
  }, [player, phrase, isLast, isPlaying]);

  return [isPlaying, setIsPlaying];
}
