import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { DictionaryQuery } from "@/lib/hooks/use-dictionary-query";
import { Button } from "./button";
import { EmptyState } from "./empty-state";
import { LoadingIndicator } from "./loading-indicator";
import { ScrollContent } from "./screen";

type Props<Data> = { query: DictionaryQuery<Data>; children?: (data: Data) => ReactNode };

/** Renders the data of a dictionary query, or its loading or error state. */
export function QueryBoundary<Data>({ query, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  if (query.hasFailed) {
    return (
      <ScrollContent>
        <EmptyState
          pose="puzzled"
          title={t("dictionary.openFailed")}
          message={t("dictionary.openFailedHelp")}
        >
          <Button icon="retry" label={t("common.retry")} onPress={query.retryQuery} />
        </EmptyState>
      </ScrollContent>
    );
  }
  return query.data === undefined ? (
    <LoadingIndicator label={t("dictionary.opening")} />
  ) : (
    children?.(query.data)
  );
}
