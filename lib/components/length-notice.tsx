import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatInteger } from "@/lib/language/number-format";
import { countCodePoints } from "@/lib/language/text";
import { Notice } from "./notice";

/** Inputs never truncate, since that could split a Khmer cluster. They show this notice instead. */
export function LengthNotice({
  text,
  maxLength,
}: {
  text: string;
  maxLength: number;
}): ReactElement | null {
  const { t } = useTranslation();
  const excess = countCodePoints(text) - maxLength;
  if (excess <= 0) return null;
  return (
    <Notice
      tone="wrong"
      message={t("common.tooLong", {
        max: formatInteger(maxLength),
        excess: formatInteger(excess),
      })}
    />
  );
}
