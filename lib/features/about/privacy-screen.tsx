import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen, ScrollContent } from "@/lib/components/screen";
import { TextSection } from "./text-section";

const SECTIONS = ["device", "server", "ads"] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("privacy.title")}>
      <ScrollContent>
        {SECTIONS.map((section) => (
          <TextSection
            key={section}
            title={t(`privacy.${section}.title`)}
            body={t(`privacy.${section}.body`)}
          />
        ))}
      </ScrollContent>
    </Screen>
  );
}
