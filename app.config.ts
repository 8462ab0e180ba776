import type { ExpoConfig } from "expo/config";
import { version } from "./package.json";

const { APP_VARIANT, BACKEND_URL, CONTACT_EMAIL } = process.env;
const IS_PRODUCTION = APP_VARIANT === "production";
const APP_ID = IS_PRODUCTION ? "app.spean.french" : "app.spean.french.dev";
const BRAND_COLOR = "#9d26f0";

const MICROPHONE_PERMISSION_TEXT = "ស្ពានប្រើមីក្រូហ្វូន ដើម្បីបកប្រែសំឡេងរបស់អ្នក និងឱ្យអ្នកហាត់និយាយ។";

const UNUSED_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.ACCESS_WIFI_STATE",
  // The dependencies of expo-notifications request these for push messages and launcher badges.
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

function resolveBackendUrl(): string {
  if (!IS_PRODUCTION) return BACKEND_URL || "http://localhost:8787";
  if (!BACKEND_URL || !URL.canParse(BACKEND_URL) || new URL(BACKEND_URL).protocol !== "https:") {
    throw new Error(
      `APP_VARIANT=production requires an https:// BACKEND_URL, received "${BACKEND_URL ?? ""}"`,
    );
  }
  return BACKEND_URL;
}

const config: ExpoConfig = {
  name: IS_PRODUCTION ? "Spean" : "Spean Dev",
  slug: "spean",
  scheme: IS_PRODUCTION ? "spean" : "spean-dev",
  version,
  platforms: ["android", "ios"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  primaryColor: BRAND_COLOR,
  icon: "./assets/icons/icon.png",
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: "1",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: "./assets/icons/adaptive-foreground.png",
      monochromeImage: "./assets/icons/adaptive-monochrome.png",
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: UNUSED_PERMISSIONS,
  },
  plugins: [
    ["expo-router", { sitemap: false }],
    [
      "expo-audio",
      { microphonePermission: MICROPHONE_PERMISSION_TEXT, enableBackgroundPlayback: false },
    ],
    ["expo-notifications", { icon: "./assets/icons/notification.png", color: BRAND_COLOR }],
    [
      "expo-splash-screen",
      {
        image: "./assets/icons/splash.png",
        imageWidth: 180,
        backgroundColor: "#eeeef2",
        dark: { backgroundColor: "#09090b" },
      },
    ],
    ["expo-build-properties", { android: { enableMinifyInReleaseBuilds: true } }],
  ],
  extra: { backendUrl: resolveBackendUrl(), contactEmail: CONTACT_EMAIL || undefined },
};

export default config;
