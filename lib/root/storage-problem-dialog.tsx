import { useValue } from "@legendapp/state/react";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppDialog } from "@/lib/components/app-dialog";
import { storageProblem$ } from "@/lib/storage/learner-data";

export function StorageProblemDialog(): ReactElement | null {
  const { t } = useTranslation();
  const problem = useValue(storageProblem$);
  if (!problem) return null;
  return (
    <AppDialog
      title={t(`errors.${problem}.title`)}
      message={t(`errors.${problem}.help`)}
      onDismiss={() => storageProblem$.set(null)}
    />
  );
}
