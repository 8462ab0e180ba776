import { useValue } from "@legendapp/state/react";
import { useTranslation } from "react-i18next";
import { TUTOR_LANGUAGES } from "@/lib/backend/protocol";
import { LEVELS } from "@/lib/catalog/lesson";
import type { RadioGroupProps } from "@/lib/components/radio-group";
import { settings$ } from "@/lib/storage/learner-data";
import {
  GOAL_MINUTES,
  INTERFACE_LANGUAGES,
  type Settings,
  THEME_PREFERENCES,
  VOICES,
} from "@/lib/storage/schema";

type ChoiceName = "interfaceLang" | "tutorLang" | "startLevel" | "goalMinutes" | "theme" | "voice";

/** Returns the radio group props of each multiple-choice setting. */
export function useSettingChoices(): { [Name in ChoiceName]: RadioGroupProps<Settings[Name]> } {
  const { t } = useTranslation();
  const settings = useValue(settings$);

  function createChoice<Name extends ChoiceName>(
    name: Name,
    values: readonly Settings[Name][],
    formatValue: (value: Settings[Name]) => string,
  ): RadioGroupProps<Settings[Name]> {
    const labelKey: `settings.${ChoiceName}` = `settings.${name}`;
    return {
      label: t(labelKey),
      values,
      selectedValue: settings[name],
      formatValue,
      onSelect: (value) => settings$.assign({ [name]: value }),
    };
  }

  return {
    interfaceLang: createChoice("interfaceLang", INTERFACE_LANGUAGES, (value) =>
      t(`languages.${value}`),
    ),
    tutorLang: createChoice("tutorLang", TUTOR_LANGUAGES, (value) => t(`languages.${value}`)),
    startLevel: createChoice("startLevel", LEVELS, (value) => t(`learn.levels.${value}`)),
    goalMinutes: createChoice("goalMinutes", GOAL_MINUTES, (value) =>
      t("common.minutes", { value }),
    ),
    theme: createChoice("theme", THEME_PREFERENCES, (value) => t(`settings.themes.${value}`)),
    voice: createChoice("voice", VOICES, (value) => t(`settings.voices.${value}`)),
  };
}
