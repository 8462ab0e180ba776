import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "@/lib/components/text";
import type { SearchHit } from "@/lib/catalog/search";

/** Names the part of speech and gender of an entry, and the inflected form that matched. */
export function GrammarLabel({ entry, matchedForm }: SearchHit): ReactElement {
  const { t } = useTranslation();
  const parts: string[] = [t(`grammar.pos.${entry.pos}`)];
  if (entry.gender !== "") parts.push(t(`grammar.gender.${entry.gender}`));
  if (matchedForm)
    parts.push(`${matchedForm.text}: ${t(`grammar.inflection.${matchedForm.inflection}`)}`);
  return (
    <AppText size="small" font="italic" color="muted">
      {parts.join(" · ")}
    </AppText>
  );
}
