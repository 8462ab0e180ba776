import { useValue } from "@legendapp/state/react";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RowGroup } from "@/lib/components/list-row";
import { Screen, ScrollContent } from "@/lib/components/screen";
import { AppText } from "@/lib/components/text";
import { useServices } from "@/lib/contexts/services";
import { learnerData$, settings$ } from "@/lib/storage/learner-data";
import { runUserAction } from "@/lib/user-action";
import { BackupRows } from "../backup/backup-rows";
import { enableReminder } from "../habit/reminders";
import { changeGoal } from "../habit/study-days";
import { clearHistory } from "../translate/history";
import { ReminderTimeRow } from "./reminder-time-row";
import { ChoiceRow, DeletionRow, SettingRow, ToggleRow } from "./setting-rows";
import { useSettingChoices } from "./use-setting-choices";
import { VoiceRow } from "./voice-row";

function resetProgress(): void {
  learnerData$.assign({ lessons: {}, cards: {}, days: {} });
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const choices = useSettingChoices();
  const { reminderOn, adConsent } = useValue(settings$);

  function toggleReminder(isOn: boolean): void {
    if (isOn) runUserAction("Enable reminder", () => enableReminder(reminders));
    else settings$.reminderOn.set(false);
  }

  return (
    <Screen title={t("settings.title")}>
      <ScrollContent>
        <RowGroup title={t("settings.groups.study")}>
          <ChoiceRow {...choices.goalMinutes} onSelect={changeGoal}>
            <AppText size="small" color="muted">
              {t("settings.goalHelp")}
            </AppText>
          </ChoiceRow>
          <ToggleRow label={t("reminder.title")} isOn={reminderOn} onToggle={toggleReminder} />
          <ReminderTimeRow />
          <ChoiceRow {...choices.startLevel} />
          <ChoiceRow {...choices.tutorLang} />
        </RowGroup>
        <RowGroup title={t("settings.groups.app")}>
          <ChoiceRow {...choices.interfaceLang} />
          <ChoiceRow {...choices.theme} />
          <VoiceRow />
          <ToggleRow
            label={t("settings.adConsent")}
            isOn={adConsent}
            onToggle={(isOn) => settings$.adConsent.set(isOn)}
          />
        </RowGroup>
        <RowGroup title={t("settings.groups.data")}>
          <BackupRows />
          <DeletionRow
            label={t("settings.clearHistory")}
            message={t("settings.clearHistoryConfirm")}
            onConfirm={clearHistory}
          />
          <DeletionRow
            label={t("settings.resetProgress")}
            message={t("settings.resetProgressConfirm")}
            onConfirm={resetProgress}
          />
        </RowGroup>
        <RowGroup title={t("settings.groups.information")}>
          <SettingRow label={t("privacy.title")} onPress={() => router.push("/settings/privacy")} />
          <SettingRow label={t("about.title")} onPress={() => router.push("/settings/about")} />
          <SettingRow label={t("log.title")} onPress={() => router.push("/settings/log")} />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
