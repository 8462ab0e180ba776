import type { ReactElement, ReactNode } from "react";
import { AppDialog } from "./app-dialog";
import { type RadioGroupProps, RadioList } from "./radio-group";

type Props<Value> = RadioGroupProps<Value> & { onDismiss: () => void; children?: ReactNode };

export function ChoiceDialog<Value extends string | number>({
  onDismiss,
  children,
  ...group
}: Props<Value>): ReactElement {
  function selectValue(value: Value): void {
    group.onSelect(value);
    onDismiss();
  }

  return (
    <AppDialog title={group.label} onDismiss={onDismiss}>
      <RadioList {...group} onSelect={selectValue} />
      {children}
    </AppDialog>
  );
}
