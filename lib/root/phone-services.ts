import { openSettings } from "expo-linking";
import { Appearance } from "react-native";
import { createPhoneAudioServices } from "@/lib/audio/phone-audio";
import { createHttpClients } from "@/lib/backend/http-clients";
import type { Services } from "@/lib/contexts/services";
import { openBundledDatabase } from "@/lib/platform/dictionary-file";
import { observeOnlineState } from "@/lib/platform/network";
import { notificationReminders } from "@/lib/platform/notifications";
import { systemSharing } from "@/lib/platform/sharing";
import { createSqliteDictionary } from "@/lib/platform/sqlite-dictionary";
import { SystemTimePicker } from "@/lib/platform/time-picker";

export function createPhoneServices(backendUrl: string): Services {
  return {
    ...createHttpClients(backendUrl),
    ...createPhoneAudioServices(),
    dictionary: createSqliteDictionary(openBundledDatabase),
    isOnline$: observeOnlineState(),
    sharing: systemSharing,
    reminders: notificationReminders,
    openSystemSettings: openSettings,
    setSystemTheme: (theme) =>
      Appearance.setColorScheme(theme === "system" ? "unspecified" : theme),
    TimePicker: SystemTimePicker,
  };
}
