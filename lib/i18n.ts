import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import en from "@/locales/en.json";
import km from "@/locales/km.json";
import { settings$ } from "./storage/learner-data";

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: settings$.interfaceLang.peek(),
  resources: { en: { translation: en }, km: { translation: km satisfies typeof en } },
  initAsync: false,
  showSupportNotice: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

settings$.interfaceLang.onChange(({ value }) => void i18n.changeLanguage(value));
