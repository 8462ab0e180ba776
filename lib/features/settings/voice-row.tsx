import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { createPhraseUtterance } from "@/lib/audio/utterances";
import { getPhrase } from "@/lib/catalog/course";
import { Button } from "@/lib/components/button";
import { AppText } from "@/lib/components/text";
import { useServices } from "@/lib/contexts/services";
import type { Settings } from "@/lib/storage/schema";
import { ChoiceRow } from "./setting-rows";
import { useSettingChoices } from "./use-setting-choices";

const SAMPLE_PHRASE_ID = "c01-3";

export function VoiceRow(): ReactElement {
  const { t } = useTranslation();
  const { player } = useServices();
  const choice = useSettingChoices().voice;
  const [hasDeviceVoice, setHasDeviceVoice] = useState(false);
  useEffect(() => void player.hasDeviceVoice().then(setHasDeviceVoice), [player]);
  const voices = choice.values.filter((voice) => voice === "bundled" || hasDeviceVoice);

  function playSample(voice: Settings["voice"]): void {
    const phrase = getPhrase(SAMPLE_PHRASE_ID);
    if (phrase) void player.playUtterance(createPhraseUtterance(phrase), voice);
  }

  return (
    <ChoiceRow {...choice} values={voices}>
      {voices.map((voice) => (
        <Button
          key={voice}
          isCompact
          variant="tinted"
          icon="speaker"
          label={t("settings.hearVoice", { voice: choice.formatValue(voice) })}
          onPress={() => playSample(voice)}
        />
      ))}
      {!hasDeviceVoice && (
        <AppText size="small" color="muted">
          {t("settings.noDeviceVoice")}
        </AppText>
      )}
    </ChoiceRow>
  );
}
