import { useValue } from "@legendapp/state/react";
import { type ReactElement, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { type Recording, useRecorder } from "@/lib/audio/use-recorder";
import type { SpokenLanguage } from "@/lib/backend/protocol";
import { Button } from "@/lib/components/button";
import { LoadingIndicator } from "@/lib/components/loading-indicator";
import { Notice } from "@/lib/components/notice";
import { Sheet } from "@/lib/components/sheet";
import { AppText } from "@/lib/components/text";
import { useServices } from "@/lib/contexts/services";
import { logError } from "@/lib/log";
import { MAX_RECORDING_MS, RecorderPanel } from "../pronunciation/recorder-panel";

type Props = {
  language: SpokenLanguage;
  onTranscript: (text: string) => void;
  onDismiss: () => void;
};
type TranscriptionStatus = "pending" | "silent" | "failed";

function VoiceInput({ language, onTranscript, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const { transcribeClient, deleteRecording } = useServices();
  const [uri, setUri] = useState<string | null>(null);
  const [status, setStatus] = useState<TranscriptionStatus | null>(null);

  // Silence is never uploaded, because speech models invent text for it.
  const recorder = useRecorder(MAX_RECORDING_MS, (recording: Recording) => {
    setUri(recording.uri);
    setStatus(recording.hasSpeech ? "pending" : "silent");
  });

  const startRecording = useEffectEvent(() => recorder.startRecording());
  useEffect(() => startRecording(), []);
  useEffect(() => (uri === null ? undefined : () => deleteRecording(uri)), [deleteRecording, uri]);

  const acceptTranscript = useEffectEvent((text: string) => {
    if (text === "") return setStatus("silent");
    onTranscript(text);
    return onDismiss();
  });

  useEffect(() => {
    if (uri === null || status !== "pending") return undefined;
    const controller = new AbortController();
    transcribeClient.transcribeRecording(uri, language, controller.signal).then(
      (text) => {
        if (!controller.signal.aborted) acceptTranscript(text);
      },
      (error: unknown) => {
        if (controller.signal.aborted) return;
        logError("Transcribe request failed", error);
        setStatus("failed");
      },
    );
    return () => controller.abort();
  }, [transcribeClient, uri, language, status]);

  if (status === "pending") return <LoadingIndicator label={t("voiceInput.transcribing")} />;
  const displayedStatus = recorder.status === "recording" ? null : status;
  return (
    <>
      {displayedStatus === "silent" && <Notice message={t("recorder.nothingHeard")} />}
      {displayedStatus === "failed" && (
        <Button
          variant="danger"
          icon="retry"
          label={t("voiceInput.retry")}
          onPress={() => setStatus("pending")}
        />
      )}
      <RecorderPanel recorder={recorder} />
    </>
  );
}

export function VoiceInputSheet(props: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useValue(useServices().isOnline$);
  // Losing the network later must not discard a recording in progress.
  const [wasOnlineOnOpen] = useState(isOnline);
  return (
    <Sheet title={t(`voiceInput.title.${props.language}`)} onDismiss={props.onDismiss}>
      {isOnline || wasOnlineOnOpen ? (
        <VoiceInput {...props} />
      ) : (
        <Notice icon="offline" message={t("voiceInput.offline")} />
      )}
      <AppText size="caption" color="muted" isCentered>
        {t("voiceInput.disclosure")}
      </AppText>
    </Sheet>
  );
}
