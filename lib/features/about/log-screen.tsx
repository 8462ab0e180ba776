import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { getAppConfig } from "@/lib/app-config";
import { Card } from "@/lib/components/card";
import { Screen, ScrollContent } from "@/lib/components/screen";
import { AppText } from "@/lib/components/text";
import { CopyAndShareButtons } from "@/lib/components/text-actions";
import { readLog } from "@/lib/log";

export function buildLogReport(): string {
  return `Spean ${getAppConfig().version}, ${Platform.OS} ${Platform.Version}\n${readLog()}`.trim();
}

export function LogCard({ report }: { report: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText size="small" color="muted">
        {t("log.help")}
      </AppText>
      <AppText lang="en" size="caption" selectable>
        {report}
      </AppText>
    </Card>
  );
}

export function LogScreen(): ReactElement {
  const { t } = useTranslation();
  const report = buildLogReport();
  return (
    <Screen title={t("log.title")} actions={<CopyAndShareButtons text={report} />}>
      <ScrollContent>
        <LogCard report={report} />
      </ScrollContent>
    </Screen>
  );
}
