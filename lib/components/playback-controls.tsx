import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Utterance } from "@/lib/audio/utterances";
import { usePlayback } from "@/lib/hooks/use-playback";
import { settings$ } from "@/lib/storage/learner-data";
import { PLAYBACK_RATES } from "@/lib/storage/schema";
import { Button, RoundButton } from "./button";
import { RadioChips } from "./radio-group";

const LARGE_BUTTON_DIAMETER = 64;

function formatRate(rate: number): string {
  return rate === 1 ? "1.0×" : `${rate}×`;
}

export function PlayButton({
  utterance,
  isLarge,
}: {
  utterance: Utterance;
  isLarge?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { isPlaying, isPlayable, togglePlayback } = usePlayback(utterance);
  return (
    <RoundButton
      icon={isPlaying ? "stop" : "speaker"}
      label={t(isPlaying ? "audio.stop" : "audio.play")}
      variant={isLarge ? "primary" : "tinted"}
      diameter={isLarge ? LARGE_BUTTON_DIAMETER : undefined}
      disabled={!isPlayable}
      onPress={togglePlayback}
    />
  );
}

export function SpeedChips(): ReactElement {
  const { t } = useTranslation();
  const rate = useValue(settings$.playbackRate);
  return (
    <RadioChips
      label={t("audio.speed")}
      values={PLAYBACK_RATES}
      selectedValue={rate}
      formatValue={formatRate}
      onSelect={(value) => settings$.playbackRate.set(value)}
    />
  );
}

/** A compact speed control for the top row. Each press selects the next speed. */
export function SpeedButton(): ReactElement {
  const { t } = useTranslation();
  const rate = useValue(settings$.playbackRate);
  const nextRate = PLAYBACK_RATES[(PLAYBACK_RATES.indexOf(rate) + 1) % PLAYBACK_RATES.length];
  return (
    <Button
      isCompact
      variant="plain"
      label={formatRate(rate)}
      aria-label={`${t("audio.speed")} ${formatRate(rate)}`}
      onPress={() => settings$.playbackRate.set(nextRate)}
    />
  );
}
