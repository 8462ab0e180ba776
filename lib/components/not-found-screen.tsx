import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "./empty-state";
import { Screen } from "./screen";

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState pose="puzzled" title={t("errors.notFound")} message={t("errors.notFoundHelp")} />
    </Screen>
  );
}
