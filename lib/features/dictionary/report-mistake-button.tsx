import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { getAppConfig } from "@/lib/app-config";
import type { DictEntry } from "@/lib/catalog/entry";
import { Button } from "@/lib/components/button";
import { useServices } from "@/lib/contexts/services";
import { runUserAction } from "@/lib/user-action";

export function ReportMistakeButton({ entry }: { entry: DictEntry }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();

  function shareReport(): Promise<void> {
    const { contactEmail } = getAppConfig();
    const lines = [
      t("entry.reportSubject", { word: entry.headword, id: entry.id }),
      ...(contactEmail ? [t("entry.reportAddress", { address: contactEmail })] : []),
      "",
      ...entry.sensesKm.map((sense, index) => `${sense} = ${entry.sensesEn[index]}`),
      ...entry.examples.map(({ fr, km }) => `${fr} = ${km}`),
      "",
      t("entry.reportPrompt"),
    ];
    return sharing.shareText(lines.join("\n"));
  }

  return (
    <Button
      isCompact
      variant="plain"
      icon="report"
      label={t("entry.report")}
      onPress={() => runUserAction("Share report", shareReport)}
    />
  );
}
