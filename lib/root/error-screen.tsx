import type { ErrorBoundaryProps } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/lib/components/button";
import { EmptyState } from "@/lib/components/empty-state";
import { Screen, ScrollContent } from "@/lib/components/screen";
import { CopyAndShareButtons } from "@/lib/components/text-actions";
import { ToastHost } from "@/lib/components/toast";
import { buildLogReport, LogCard } from "@/lib/features/about/log-screen";
import { logError } from "@/lib/log";

export function ErrorScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const [report, setReport] = useState("");
  useEffect(() => {
    logError("Render failed", error);
    setReport(buildLogReport());
  }, [error]);

  return (
    <>
      <Screen leading={false} actions={<CopyAndShareButtons text={report} />}>
        <ScrollContent>
          <EmptyState pose="puzzled" title={t("errors.crash")} message={t("errors.crashHelp")}>
            <Button icon="retry" label={t("common.retry")} onPress={() => void retry()} />
          </EmptyState>
          <LogCard report={report} />
        </ScrollContent>
      </Screen>
      <ToastHost />
    </>
  );
}
