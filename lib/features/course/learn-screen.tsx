import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { listLessons } from "@/lib/catalog/course";
import type { LessonKind } from "@/lib/catalog/lesson";
import { listVerbs } from "@/lib/catalog/verbs";
import { Screen, ScrollContent } from "@/lib/components/screen";
import { AppText } from "@/lib/components/text";
import { IconIllustration, Tile, TileGrid } from "@/lib/components/tile";
import { LessonCompletion } from "./lesson-completion";

function SectionTile({ kind }: { kind: LessonKind }): ReactElement {
  const { t } = useTranslation();
  return (
    <Tile
      title={t(`learn.sections.${kind}`)}
      illustration={<IconIllustration icon={kind} />}
      onPress={() => router.push(`/section/${kind}`)}
    >
      <LessonCompletion lessons={listLessons().filter((lesson) => lesson.kind === kind)} />
    </Tile>
  );
}

export function LearnScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen isTab title={t("tabs.learn")}>
      <ScrollContent>
        <TileGrid>
          <SectionTile kind="conversation" />
          <SectionTile kind="grammar" />
          <SectionTile kind="numbers" />
          <SectionTile kind="sounds" />
          <Tile
            title={t("verbs.title")}
            illustration={<IconIllustration icon="verbs" />}
            onPress={() => router.push("/verbs")}
          >
            <AppText size="small" color="muted">
              {t("verbs.tableCount", { value: listVerbs().length })}
            </AppText>
          </Tile>
          <Tile
            title={t("practice.title")}
            illustration={<IconIllustration icon="practice" />}
            onPress={() => router.push("/practice")}
          >
            <AppText size="small" color="muted">
              {t("practice.description")}
            </AppText>
          </Tile>
        </TileGrid>
      </ScrollContent>
    </Screen>
  );
}
