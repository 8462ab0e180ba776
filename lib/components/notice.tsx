import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useAnnouncement } from "@/lib/hooks/use-announcement";
import { layout } from "@/lib/theme/layout";
import { Card, type Tone } from "./card";
import { Icon, type IconName } from "./icon";
import { AppText } from "./text";

type Props = { message: string; icon?: IconName; tone?: Tone };

export function Notice({ message, icon = "warning", tone = "hint" }: Props): ReactElement {
  useAnnouncement(message);
  return (
    <Card role="alert" tone={tone} style={[layout.row, styles.notice]}>
      <Icon name={icon} size={20} color={tone} />
      <AppText size="small" color={tone} style={layout.fill}>
        {message}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 12, paddingVertical: 8, borderWidth: 0 },
});
