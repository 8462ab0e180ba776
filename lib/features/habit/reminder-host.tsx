import { useValue } from "@legendapp/state/react";
import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppDialog } from "@/lib/components/app-dialog";
import { useServices } from "@/lib/contexts/services";
import { useIsForeground } from "@/lib/hooks/use-is-foreground";
import { useToday } from "@/lib/hooks/use-today";
import { settings$ } from "@/lib/storage/learner-data";
import { runUserAction } from "@/lib/user-action";
import { isReminderDenied$, syncReminders } from "./reminders";
import { getStudyDay } from "./study-days";

/** Keeps the scheduled reminders current, and explains a denied notification permission. */
export function ReminderHost(): ReactElement | null {
  const { t } = useTranslation();
  const { reminders, openSystemSettings } = useServices();
  const isForeground = useIsForeground();
  const today = useToday();
  const { reminderOn, reminderTime, interfaceLang } = useValue(settings$);
  const isGoalMet = useValue(() => getStudyDay(today).goalMet);
  const isDenied = useValue(isReminderDenied$);

  // Runs in the background too, since the last seconds of study can complete the goal.
  useEffect(
    () => void syncReminders(reminders),
    [reminders, reminderOn, reminderTime, interfaceLang, today, isGoalMet],
  );
  useEffect(() => {
    if (isForeground) void syncReminders(reminders);
  }, [reminders, isForeground]);

  if (!isDenied) return null;
  return (
    <AppDialog
      title={t("reminder.deniedTitle")}
      message={t("reminder.denied")}
      action={{
        label: t("common.openSettings"),
        onPress: () => runUserAction("Open settings", openSystemSettings),
      }}
      onDismiss={() => isReminderDenied$.set(false)}
    />
  );
}
