import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/lib/contexts/services";
import { runUserAction } from "@/lib/user-action";
import { RoundButton } from "./button";
import { showToast } from "./toast";

export function CopyAndShareButtons({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();

  async function copyText(): Promise<void> {
    await setStringAsync(text);
    showToast(t("common.copied"));
  }

  return (
    <>
      <RoundButton
        icon="copy"
        label={t("common.copy")}
        onPress={() => runUserAction("Copy text", copyText)}
      />
      <RoundButton
        icon="share"
        label={t("common.share")}
        onPress={() => runUserAction("Share text", () => sharing.shareText(text))}
      />
    </>
  );
}
