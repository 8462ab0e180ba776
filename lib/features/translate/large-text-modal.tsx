import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Modal } from "react-native";
import { RoundButton } from "@/lib/components/button";
import { Screen, ScrollContent } from "@/lib/components/screen";
import { AppText } from "@/lib/components/text";
import { layout } from "@/lib/theme/layout";
import { LINE_HEIGHT_RATIO } from "@/lib/theme/typography";

type Props = { text: string; lang: string; onDismiss: () => void };

const LONG_TEXT_LENGTH = 80;

/** Fills the screen with a translation, to show it to another person. */
export function LargeTextModal({ text, lang, onDismiss }: Props): ReactElement {
  const { t } = useTranslation();
  const fontSize = text.length > LONG_TEXT_LENGTH ? 32 : 44;
  return (
    <Modal
      aria-label={t("translate.showLarge")}
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}
    >
      <Screen leading={<RoundButton icon="close" label={t("common.close")} onPress={onDismiss} />}>
        <ScrollContent contentContainerStyle={layout.centered}>
          <AppText
            lang={lang}
            font="bold"
            isCentered
            maxFontSizeMultiplier={1}
            style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
          >
            {text}
          </AppText>
        </ScrollContent>
      </Screen>
    </Modal>
  );
}
