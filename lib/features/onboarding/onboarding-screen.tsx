import { type ReactElement, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button, RoundButton } from "@/lib/components/button";
import { EmptyState } from "@/lib/components/empty-state";
import { RowGroup } from "@/lib/components/list-row";
import { RadioList } from "@/lib/components/radio-group";
import { Screen, ScrollContent } from "@/lib/components/screen";
import { StepProgress } from "@/lib/components/step-progress";
import { useServices } from "@/lib/contexts/services";
import { useHardwareBack } from "@/lib/hooks/use-hardware-back";
import { settings$ } from "@/lib/storage/learner-data";
import { layout } from "@/lib/theme/layout";
import { runUserAction } from "@/lib/user-action";
import { enableReminder } from "../habit/reminders";
import { ReminderTimeRow } from "../settings/reminder-time-row";
import { useSettingChoices } from "../settings/use-setting-choices";

const STEPS = ["welcome", "tutor", "level", "goal", "reminder"] as const;

function finishOnboarding(): void {
  settings$.onboarded.set(true);
}

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const choices = useSettingChoices();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex];
  const showPreviousStep = useCallback(() => setStepIndex((index) => index - 1), []);
  useHardwareBack(stepIndex > 0 ? showPreviousStep : undefined);

  return (
    <Screen
      leading={
        stepIndex > 0 && (
          <RoundButton icon="back" label={t("common.back")} onPress={showPreviousStep} />
        )
      }
    >
      <StepProgress step={stepIndex + 1} stepCount={STEPS.length} />
      <ScrollContent key={step}>
        <EmptyState
          pose={step === "welcome" ? "happy" : "neutral"}
          title={t(`onboarding.${step}.title`)}
          message={t(`onboarding.${step}.help`)}
        />
        {step === "welcome" && <RadioList {...choices.interfaceLang} />}
        {step === "tutor" && <RadioList {...choices.tutorLang} />}
        {step === "level" && (
          <RadioList
            {...choices.startLevel}
            formatValue={(level) => t(`onboarding.level.${level}`)}
          />
        )}
        {step === "goal" && <RadioList {...choices.goalMinutes} />}
        {step === "reminder" && (
          <RowGroup>
            <ReminderTimeRow />
          </RowGroup>
        )}
      </ScrollContent>
      <View style={layout.footer}>
        {step === "reminder" ? (
          <>
            <Button
              variant="plain"
              label={t("onboarding.reminder.skip")}
              onPress={finishOnboarding}
            />
            <Button
              label={t("onboarding.reminder.enable")}
              onPress={() =>
                runUserAction("Enable reminder", () =>
                  enableReminder(reminders).finally(finishOnboarding),
                )
              }
            />
          </>
        ) : (
          <Button label={t("common.next")} onPress={() => setStepIndex(stepIndex + 1)} />
        )}
      </View>
    </Screen>
  );
}
