import { useValue } from "@legendapp/state/react";
import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Utterance } from "@/lib/audio/utterances";
import { showToast } from "@/lib/components/toast";
import { useServices } from "@/lib/contexts/services";

type Playback = { isPlaying: boolean; isPlayable: boolean; togglePlayback: () => void };

/** Controls the playback of one utterance, and stops it when the component unmounts. */
export function usePlayback(utterance: Utterance): Playback {
  const { t } = useTranslation();
  const { player } = useServices();
  const isPlaying = useValue(() => player.state$.activeId.get() === utterance.id);
  const [unplayableId, setUnplayableId] = useState<string | null>(null);

  async function updatePlayability(): Promise<void> {
    if (!(await player.checkPlayable(utterance))) setUnplayableId(utterance.id);
  }

  const handleUtteranceChange = useEffectEvent(() => void updatePlayability());
  useEffect(() => {
    handleUtteranceChange();
    return () => {
      if (player.state$.activeId.peek() === utterance.id) player.stopPlayback();
    };
  }, [player, utterance.id]);

  async function startPlayback(): Promise<void> {
    const result = await player.playUtterance(utterance);
    if (result === "noVoice" || result === "failed")
      showToast(t(`audio.${result}`), { tone: "hint" });
    if (result === "failed") await updatePlayability();
  }

  return {
    isPlaying,
    isPlayable: unplayableId !== utterance.id,
    togglePlayback: () => (isPlaying ? player.stopPlayback() : void startPlayback()),
  };
}
