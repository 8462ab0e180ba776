import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { PressableCard, type Tone } from "@/lib/components/card";
import { Icon } from "@/lib/components/icon";
import { AppText, type AppTextProps } from "@/lib/components/text";
import type { TouchableProps } from "@/lib/components/touchable";
import { layout } from "@/lib/theme/layout";

type Props = TouchableProps &
  Pick<AppTextProps, "size"> & { text: string; lang?: string; tone?: Tone };

export function OptionCard({
  text,
  lang = "fr",
  size = "row",
  tone,
  style,
  ...props
}: Props): ReactElement {
  return (
    <PressableCard
      aria-label={text}
      {...props}
      tone={tone}
      style={[layout.row, layout.centered, styles.card, style]}
    >
      <AppText lang={lang} size={size} color={tone} isCentered style={layout.shrink}>
        {text}
      </AppText>
      {(tone === "correct" || tone === "wrong") && <Icon name={tone} size={20} color={tone} />}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 12, paddingVertical: 8, gap: 4 },
});
