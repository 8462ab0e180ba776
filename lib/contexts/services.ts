import type { Observable } from "@legendapp/state";
import { type ComponentType, createContext, useContext } from "react";
import type { AudioServices } from "@/lib/audio/types";
import type { BackendClients } from "@/lib/backend/clients";
import type { DictionaryDatabase } from "@/lib/catalog/database";
import type { AdSlot, ReminderScheduler, Sharing, TimePickerProps } from "@/lib/platform/types";
import type { Settings } from "@/lib/storage/schema";

/** Everything outside the app's own logic. The entry point injects the implementations. */
export type Services = BackendClients &
  AudioServices & {
    dictionary: DictionaryDatabase;
    isOnline$: Observable<boolean>;
    sharing: Sharing;
    reminders: ReminderScheduler;
    openSystemSettings: () => Promise<void>;
    /** Applies the theme to system UI, such as the keyboard and the navigation bar. */
    setSystemTheme: (theme: Settings["theme"]) => void;
    TimePicker: ComponentType<TimePickerProps>;
    adSlot?: AdSlot;
  };

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error("useServices requires a ServicesContext provider");
  return services;
}
