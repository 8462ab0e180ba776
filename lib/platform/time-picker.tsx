import DateTimePicker from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { AppDialog } from "@/lib/components/app-dialog";
import { usePalette } from "@/lib/contexts/palette";
import { setTimeOfDay } from "@/lib/dates";
import type { TimePickerProps } from "./types";

/** Android's picker is a dialog of its own; iOS's is a view, which needs one around it. */
export function SystemTimePicker({ time, onConfirm, onDismiss }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [date, setDate] = useState(() => setTimeOfDay(new Date(), time));

  function confirmDate(selectedDate: Date): void {
    onConfirm(lightFormat(selectedDate, "HH:mm"));
  }

  if (Platform.OS === "android") {
    return (
      <DateTimePicker
        mode="time"
        is24Hour
        value={date}
        onValueChange={(_event, value) => confirmDate(value)}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <AppDialog
      title={t("reminder.time")}
      action={{ label: t("common.save"), onPress: () => confirmDate(date) }}
      onDismiss={onDismiss}
    >
      <DateTimePicker
        mode="time"
        display="spinner"
        textColor={palette.text}
        value={date}
        onValueChange={(_event, value) => setDate(value)}
      />
    </AppDialog>
  );
}
