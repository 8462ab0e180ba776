import type { ComponentType } from "react";

export type ReminderContent = { title: string; body: string; channelName: string };

export type ReminderScheduler = {
  hasPermission: () => Promise<boolean>;
  requestPermission: (channelName: string) => Promise<boolean>;
  /** Cancels all scheduled reminders, then schedules one for each date. */
  replaceReminders: (dates: Date[], content: ReminderContent) => Promise<void>;
};

export type PickedFile = { byteLength: number; readText: () => Promise<string> };

export type Sharing = {
  shareText: (text: string) => Promise<void>;
  shareJsonFile: (fileName: string, json: string) => Promise<void>;
  /** Resolves to null when the learner cancels. */
  pickFile: () => Promise<PickedFile | null>;
};

export type AdRequest = { isPersonalized: boolean };
export type InterstitialAd = {
  /** Resolves once the ad was displayed. */ showAd: () => Promise<void>;
};

export type AdSlot = {
  /** Renders nothing until an ad has loaded. */
  Banner: ComponentType<AdRequest & { onFailure: () => void }>;
  loadInterstitial: (request: AdRequest) => Promise<InterstitialAd>;
};

export type TimePickerProps = {
  /** `HH:mm` */
  time: string;
  onConfirm: (time: string) => void;
  onDismiss: () => void;
};
