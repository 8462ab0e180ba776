import { useValue } from "@legendapp/state/react";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/lib/contexts/services";
import { settings$ } from "@/lib/storage/learner-data";
import { SettingRow } from "./setting-rows";

export function ReminderTimeRow(): ReactElement {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const reminderTime = useValue(settings$.reminderTime);
  const [isOpen, setIsOpen] = useState(false);

  function saveTime(time: string): void {
    setIsOpen(false);
    settings$.reminderTime.set(time);
  }

  return (
    <>
      <SettingRow label={t("reminder.time")} value={reminderTime} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <TimePicker time={reminderTime} onConfirm={saveTime} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}
