import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppDialog } from "@/lib/components/app-dialog";
import { Notice } from "@/lib/components/notice";
import { showToast } from "@/lib/components/toast";
import { useServices } from "@/lib/contexts/services";
import { toLocalDate } from "@/lib/dates";
import { i18n } from "@/lib/i18n";
import type { ReminderScheduler } from "@/lib/platform/types";
import { learnerData$, replaceLearnerData } from "@/lib/storage/learner-data";
import { runUserAction } from "@/lib/user-action";
import { enableReminder } from "../habit/reminders";
import { SettingRow } from "../settings/setting-rows";
import { type Backup, type BackupReadResult, readBackupFile, serializeBackup } from "./backup-file";

/** The reminder is turned on separately, because a new phone has not yet granted its permission. */
async function applyBackup({ data }: Backup, reminders: ReminderScheduler): Promise<void> {
  replaceLearnerData({ ...data, settings: { ...data.settings, reminderOn: false } });
  showToast(i18n.t("backup.imported"));
  if (data.settings.reminderOn) await enableReminder(reminders);
}

function ImportDialog({
  result,
  onDismiss,
}: {
  result: BackupReadResult;
  onDismiss: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { reminders } = useServices();
  if ("rejection" in result) {
    return (
      <AppDialog
        title={t("backup.rejected")}
        message={t(`backup.rejections.${result.rejection}`)}
        onDismiss={onDismiss}
      />
    );
  }
  const { exportedAt, data } = result.backup;
  const summary = t("backup.summary", {
    date: toLocalDate(exportedAt),
    lessons: Object.values(data.lessons).filter(({ status }) => status === "done").length,
    cards: Object.keys(data.cards).length,
    days: Object.values(data.days).filter(({ seconds }) => seconds > 0).length,
    translations: data.history.length + data.starred.length,
    messages: data.chat.length,
  });
  return (
    <AppDialog
      title={t("backup.import")}
      message={summary}
      action={{
        label: t("backup.replace"),
        isDestructive: true,
        onPress: () => runUserAction("Apply backup", () => applyBackup(result.backup, reminders)),
      }}
      onDismiss={onDismiss}
    >
      <Notice message={t("backup.replaceWarning")} />
    </AppDialog>
  );
}

export function BackupRows(): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const [readResult, setReadResult] = useState<BackupReadResult | null>(null);

  function exportBackup(): Promise<void> {
    const exportedAt = Date.now();
    return sharing.shareJsonFile(
      `spean-${toLocalDate(exportedAt)}.json`,
      serializeBackup({ exportedAt, data: learnerData$.peek() }),
    );
  }

  async function pickBackup(): Promise<void> {
    const file = await sharing.pickFile();
    if (file) setReadResult(await readBackupFile(file));
  }

  return (
    <>
      <SettingRow
        label={t("backup.export")}
        onPress={() => runUserAction("Export backup", exportBackup)}
      />
      <SettingRow
        label={t("backup.import")}
        onPress={() => runUserAction("Read backup", pickBackup)}
      />
      {readResult && <ImportDialog result={readResult} onDismiss={() => setReadResult(null)} />}
    </>
  );
}
