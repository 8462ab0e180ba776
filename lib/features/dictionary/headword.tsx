import type { ReactElement } from "react";
import { type EntrySummary, formatArticle } from "@/lib/catalog/entry";
import { AppText, type AppTextProps, InlineText } from "@/lib/components/text";

export function Headword({
  entry,
  ...props
}: AppTextProps & { entry: EntrySummary }): ReactElement {
  return (
    <AppText lang="fr" size="row" font="bold" {...props}>
      <InlineText font="regular" color="muted">
        {formatArticle(entry.article)}
      </InlineText>
      {entry.headword}
    </AppText>
  );
}
