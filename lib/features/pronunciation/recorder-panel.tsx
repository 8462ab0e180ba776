import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Recorder } from "@/lib/audio/use-recorder";
import { Button, RoundButton } from "@/lib/components/button";
import { Notice } from "@/lib/components/notice";
import { AppText } from "@/lib/components/text";
import { usePalette } from "@/lib/contexts/palette";
import { useServices } from "@/lib/contexts/services";
import { layout } from "@/lib/theme/layout";
import { runUserAction } from "@/lib/user-action";

export const MAX_RECORDING_MS = 30_000;

const METER_HEIGHT = 48;
const BAR_WIDTH = 6;
const BAR_SCALES = [0.25, 0.45, 0.7, 0.55, 0.85, 1, 0.85, 0.55, 0.7, 0.45, 0.25];

function LevelMeter({ level }: { level: number }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("recorder.level")}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(level * 100)}
      style={[layout.row, styles.meter]}
    >
      {BAR_SCALES.map((scale, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            {
              height: Math.max(BAR_WIDTH, METER_HEIGHT * level * scale),
              backgroundColor: palette.accentFill,
            },
          ]}
        />
      ))}
    </View>
  );
}

/** The level meter and record button, or the explanation of a denied microphone permission. */
export function RecorderPanel({ recorder }: { recorder: Recorder }): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  const isRecording = recorder.status === "recording";

  if (recorder.status === "denied") {
    return (
      <View style={layout.stack}>
        <AppText role="alert">{t("recorder.denied")}</AppText>
        <Button
          role="link"
          icon="settings"
          label={t("common.openSettings")}
          onPress={() => runUserAction("Open settings", openSystemSettings)}
        />
        <Button variant="plain" label={t("common.retry")} onPress={recorder.startRecording} />
      </View>
    );
  }
  return (
    <View style={layout.stack}>
      {recorder.status === "failed" && <Notice tone="wrong" message={t("recorder.failed")} />}
      <View style={[layout.stack, layout.centered]}>
        <LevelMeter level={isRecording ? recorder.level : 0} />
        <RoundButton
          variant="primary"
          diameter={72}
          icon={isRecording ? "stop" : "microphone"}
          label={t(isRecording ? "recorder.stop" : "recorder.start")}
          onPress={isRecording ? recorder.stopRecording : recorder.startRecording}
        />
        <AppText size="small" color="muted" isCentered>
          {isRecording
            ? t("recorder.elapsed", {
                seconds: Math.floor(recorder.elapsedMs / 1000),
                max: MAX_RECORDING_MS / 1000,
              })
            : t("recorder.start")}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { height: METER_HEIGHT, gap: BAR_WIDTH },
  bar: { width: BAR_WIDTH, borderRadius: BAR_WIDTH / 2 },
});
