import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppDialog } from "@/lib/components/app-dialog";
import { ChoiceDialog } from "@/lib/components/choice-dialog";
import { Icon } from "@/lib/components/icon";
import { ListRow } from "@/lib/components/list-row";
import type { RadioGroupProps } from "@/lib/components/radio-group";
import { AppText } from "@/lib/components/text";
import { showToast } from "@/lib/components/toast";
import { layout } from "@/lib/theme/layout";

type RowProps = { label: string; value?: string; isDestructive?: boolean; onPress: () => void };

export function SettingRow({ label, value, isDestructive, onPress }: RowProps): ReactElement {
  return (
    <ListRow onPress={onPress}>
      <View style={styles.labels}>
        <AppText color={isDestructive ? "wrong" : "text"}>{label}</AppText>
        {value !== undefined && <AppText color="muted">{value}</AppText>}
      </View>
    </ListRow>
  );
}

export function ToggleRow({
  label,
  isOn,
  onToggle,
}: {
  label: string;
  isOn: boolean;
  onToggle: (isOn: boolean) => void;
}): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onToggle(!isOn)}
      style={styles.toggleRow}
    >
      <AppText style={layout.fill}>{label}</AppText>
      <Icon name={isOn ? "toggleOn" : "toggleOff"} size={48} color={isOn ? "accent" : "muted"} />
    </ListRow>
  );
}

export function ChoiceRow<Value extends string | number>(
  props: RadioGroupProps<Value> & { children?: ReactNode },
): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SettingRow
        label={props.label}
        value={props.formatValue(props.selectedValue)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ChoiceDialog {...props} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

export function DeletionRow({
  label,
  message,
  onConfirm,
}: {
  label: string;
  message: string;
  onConfirm: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function confirmDeletion(): void {
    onConfirm();
    showToast(t("settings.deleted"));
  }

  return (
    <>
      <SettingRow isDestructive label={label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <AppDialog
          title={label}
          message={message}
          action={{ label: t("common.delete"), onPress: confirmDeletion, isDestructive: true }}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  labels: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: 16,
  },
  toggleRow: { paddingVertical: 4 },
});
