import { lightFormat } from "date-fns/lightFormat";

/** Returns `YYYY-MM-DD` in the device's time zone. */
export function toLocalDate(time: Date | number): string {
  return lightFormat(time, "yyyy-MM-dd");
}

/** Returns the local `HH:mm` `time` on the date of `day`. */
export function setTimeOfDay(day: Date, time: string): Date {
  const [hours, minutes] = time.split(":").map(Number);
  return new Date(day.getFullYear(), day.getMonth(), day.getDate(), hours, minutes);
}
