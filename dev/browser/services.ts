import { observable, type Observable } from "@legendapp/state";
import { createHttpClients } from "@/lib/backend/http-clients";
import type { Services } from "@/lib/contexts/services";
import { createSqliteDictionary } from "@/lib/platform/sqlite-dictionary";
import { createBrowserAudioServices } from "./audio";
import { openBrowserDatabase } from "./dictionary-file";
import { browserReminders } from "./reminders";
import { browserSharing } from "./sharing";
import { showStandInNotice } from "./stand-in-notice";
import { BrowserTimePicker } from "./time-picker";

/** Starts online whatever `navigator.onLine` says: the backend is reachable on loopback. */
function observeOnlineEvents(): Observable<boolean> {
  const isOnline$ = observable(true);
  window.addEventListener("online", () => isOnline$.set(true));
  window.addEventListener("offline", () => isOnline$.set(false));
  return isOnline$;
}

async function readRecording(uri: string): Promise<Blob> {
  const blob = await (await fetch(uri)).blob();
  return new File([blob], "recording.webm", { type: "audio/webm" });
}

export function createBrowserServices(backendUrl: string): Services {
  return {
    ...createHttpClients(backendUrl, readRecording),
    ...createBrowserAudioServices(),
    dictionary: createSqliteDictionary(openBrowserDatabase),
    isOnline$: observeOnlineEvents(),
    sharing: browserSharing,
    reminders: browserReminders,
    openSystemSettings: () => Promise.resolve(showStandInNotice("settings")),
    setSystemTheme(theme) {
      document.documentElement.style.colorScheme = theme === "system" ? "light dark" : theme;
    },
    TimePicker: BrowserTimePicker,
  };
}
