import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/lib/theme/layout";
import { Mascot, type MascotPose } from "./mascot";
import { AppText, Heading } from "./text";

type Props = { title: string; message?: string; pose?: MascotPose; children?: ReactNode };

export function EmptyState({ title, message, pose = "neutral", children }: Props): ReactElement {
  return (
    <View style={[layout.centered, styles.container]}>
      <Mascot pose={pose} size={120} />
      <Heading size="row" color="text" isCentered>
        {title}
      </Heading>
      {message !== undefined && (
        <AppText color="muted" isCentered>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: 8, padding: 16 },
});
