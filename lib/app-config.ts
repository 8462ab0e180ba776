import Constants from "expo-constants";

type AppConfig = { version: string; backendUrl: string; contactEmail?: string };

/** Returns the values that `app.config.ts` embedded at build time. */
export function getAppConfig(): AppConfig {
  return { version: Constants.expoConfig?.version, ...Constants.expoConfig?.extra } as AppConfig;
}
