import { getStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isBlank } from "@/lib/language/text";
import { runUserAction } from "@/lib/user-action";
import { Button } from "./button";
import { showToast } from "./toast";

type Props = { text: string; onChangeText: (text: string) => void };

/** Appends the clipboard to `text`, so that nothing typed is lost. */
export function PasteButton({ text, onChangeText }: Props): ReactElement {
  const { t } = useTranslation();

  async function pasteText(): Promise<void> {
    const clipboardText = await getStringAsync();
    if (isBlank(clipboardText)) showToast(t("common.clipboardEmpty"), { tone: "hint" });
    else onChangeText(isBlank(text) ? clipboardText : `${text} ${clipboardText}`);
  }

  return (
    <Button
      isCompact
      variant="tinted"
      icon="paste"
      label={t("common.paste")}
      onPress={() => runUserAction("Paste text", pasteText)}
    />
  );
}
