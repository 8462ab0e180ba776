import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { layout } from "@/lib/theme/layout";
import { Button } from "./button";
import { ModalLayer, ModalTitle } from "./modal-layer";
import { AppText } from "./text";

type Props = {
  title: string;
  message?: string;
  /** Without it, the dialog has only a Close button. */
  action?: { label: string; onPress: () => void; isDestructive?: boolean };
  onDismiss: () => void;
  children?: ReactNode;
};

export function AppDialog({ title, message, action, onDismiss, children }: Props): ReactElement {
  const { t } = useTranslation();

  function runAction(): void {
    onDismiss();
    action?.onPress();
  }

  return (
    <ModalLayer label={title} onDismiss={onDismiss}>
      <View style={styles.content}>
        <ModalTitle size="row" color="text">
          {title}
        </ModalTitle>
        {message !== undefined && <AppText>{message}</AppText>}
        {children}
        <View style={[layout.wrap, styles.buttons]}>
          <Button
            variant="plain"
            label={t(action ? "common.cancel" : "common.close")}
            onPress={onDismiss}
          />
          {action && (
            <Button
              variant={action.isDestructive ? "danger" : "primary"}
              label={action.label}
              onPress={runAction}
            />
          )}
        </View>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  content: { padding: 16, gap: 12 },
  buttons: { justifyContent: "flex-end" },
});
