import { useValue } from "@legendapp/state/react";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { type Recording, useRecorder } from "@/lib/audio/use-recorder";
import type { Utterance } from "@/lib/audio/utterances";
import { Button } from "@/lib/components/button";
import { Notice } from "@/lib/components/notice";
import { Sheet } from "@/lib/components/sheet";
import { AppText } from "@/lib/components/text";
import { useServices } from "@/lib/contexts/services";
import { usePlayback } from "@/lib/hooks/use-playback";
import { layout } from "@/lib/theme/layout";
import { MAX_RECORDING_MS, RecorderPanel } from "./recorder-panel";

type Props = { utterance: Utterance };

function PronunciationComparison({ utterance }: Props): ReactElement {
  const { t } = useTranslation();
  const { player, deleteRecording } = useServices();
  const [recording, setRecording] = useState<Recording | null>(null);
  const recorder = useRecorder(MAX_RECORDING_MS, setRecording);
  const referencePlayback = usePlayback(utterance);
  const isPlayingRecording = useValue(() => player.state$.activeId.get() === recording?.uri);
  const isRecording = recorder.status === "recording";

  useEffect(() => {
    if (!recording) return undefined;
    return () => {
      player.stopPlayback();
      deleteRecording(recording.uri);
    };
  }, [player, deleteRecording, recording]);

  function toggleRecordingPlayback(): void {
    if (isPlayingRecording) player.stopPlayback();
    else if (recording) void player.playRecording(recording.uri);
  }

  return (
    <>
      <AppText lang="fr" size="title" font="bold" isCentered>
        {utterance.text}
      </AppText>
      <RecorderPanel recorder={recorder} />
      {recording?.hasSpeech === false && !isRecording && (
        <Notice message={t("recorder.nothingHeard")} />
      )}
      <View style={layout.wrap}>
        <Button
          variant="tinted"
          icon={referencePlayback.isPlaying ? "stop" : "speaker"}
          label={t("pronunciation.playModel")}
          disabled={isRecording || !referencePlayback.isPlayable}
          onPress={referencePlayback.togglePlayback}
          style={layout.grow}
        />
        <Button
          variant="tinted"
          icon={isPlayingRecording ? "stop" : "play"}
          label={t("pronunciation.playOwn")}
          disabled={isRecording || !recording}
          onPress={toggleRecordingPlayback}
          style={layout.grow}
        />
      </View>
      <AppText size="caption" color="muted" isCentered>
        {t("pronunciation.disclosure")}
      </AppText>
    </>
  );
}

/** Opens a sheet in which the learner records the utterance and hears it beside the reference. */
export function PronunciationButton({
  utterance,
  onOpen,
}: Props & { onOpen?: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    onOpen?.();
    setIsOpen(true);
  }

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        icon="microphone"
        label={t("pronunciation.title")}
        onPress={openSheet}
      />
      {isOpen && (
        <Sheet title={t("pronunciation.title")} onDismiss={() => setIsOpen(false)}>
          <PronunciationComparison utterance={utterance} />
        </Sheet>
      )}
    </>
  );
}
