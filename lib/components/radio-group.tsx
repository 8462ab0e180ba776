import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/lib/theme/layout";
import { Button } from "./button";
import { PressableCard } from "./card";
import { Icon } from "./icon";
import { AppText } from "./text";

export type RadioGroupProps<Value> = {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  formatValue: (value: Value) => string;
  onSelect: (value: Value) => void;
};

export function RadioList<Value extends string | number>({
  label,
  values,
  selectedValue,
  formatValue,
  onSelect,
}: RadioGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={layout.stack}>
      {values.map((value) => {
        const isSelected = value === selectedValue;
        return (
          <PressableCard
            key={value}
            role="radio"
            aria-checked={isSelected}
            tone={isSelected ? "accent" : undefined}
            onPress={() => onSelect(value)}
            style={[layout.row, styles.option]}
          >
            <Icon
              name={isSelected ? "selected" : "unselected"}
              color={isSelected ? "accent" : "muted"}
            />
            <AppText style={layout.fill}>{formatValue(value)}</AppText>
          </PressableCard>
        );
      })}
    </View>
  );
}

export function RadioChips<Value extends string | number>({
  label,
  values,
  selectedValue,
  formatValue,
  onSelect,
}: RadioGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={[layout.wrap, layout.shrink]}>
      {values.map((value) => (
        <Button
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          isCompact
          variant={value === selectedValue ? "primary" : "secondary"}
          label={formatValue(value)}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  option: { paddingVertical: 10 },
});
