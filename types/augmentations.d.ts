/* eslint-disable @typescript-eslint/consistent-type-definitions -- Only interfaces can be augmented. */
import "i18next";
import "react-native";
import type en from "@/locales/en.json";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

declare module "react-native" {
  interface TextProps {
    /** The browser's counterpart of `accessibilityLanguage`. */
    lang?: string;
  }
}
