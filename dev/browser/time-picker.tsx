import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppDialog } from "@/lib/components/app-dialog";
import type { TimePickerProps } from "@/lib/platform/types";
import { FONT_FAMILIES } from "@/lib/theme/typography";

const INPUT_STYLE = {
  font: `22px ${FONT_FAMILIES.regular}`,
  padding: 12,
  borderRadius: 8,
  border: "1px solid gray",
};

export function BrowserTimePicker({ time, onConfirm, onDismiss }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [value, setValue] = useState(time);
  return (
    <AppDialog
      title={t("reminder.time")}
      action={{ label: t("common.save"), onPress: () => onConfirm(value || time) }}
      onDismiss={onDismiss}
    >
      <input
        type="time"
        aria-label={t("reminder.time")}
        value={value}
        onChange={(event) => setValue(event.target.value)}
        style={INPUT_STYLE}
      />
    </AppDialog>
  );
}
