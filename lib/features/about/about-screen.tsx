import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import manifest from "@/generated/dictionary-manifest.json";
import { getAppConfig } from "@/lib/app-config";
import { listLessons } from "@/lib/catalog/course";
import { Button } from "@/lib/components/button";
import { EmptyState } from "@/lib/components/empty-state";
import { Screen, ScrollContent } from "@/lib/components/screen";
import { formatInteger } from "@/lib/language/number-format";
import { TextSection } from "./text-section";

const SECTIONS = ["content", "voice", "credits"] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const { version, contactEmail } = getAppConfig();
  return (
    <Screen title={t("about.title")}>
      <ScrollContent>
        <EmptyState
          pose="happy"
          title={`${t("common.appName")} ${version}`}
          message={t("about.summary", {
            wordCount: formatInteger(manifest.headwordCount),
            lessonCount: listLessons().length,
          })}
        />
        {SECTIONS.map((section) => (
          <TextSection
            key={section}
            title={t(`about.${section}.title`)}
            body={t(`about.${section}.body`)}
          />
        ))}
        {contactEmail !== undefined && (
          <TextSection title={t("about.contact")} body={contactEmail} />
        )}
        <Button
          variant="secondary"
          label={t("about.licenses")}
          onPress={() => router.push("/settings/licenses")}
        />
      </ScrollContent>
    </Screen>
  );
}
