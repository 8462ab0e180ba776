import { useValue } from "@legendapp/state/react";
import { parseISO } from "date-fns/parseISO";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { RoundButton } from "@/lib/components/button";
import { LinkCard } from "@/lib/components/link-card";
import { Mascot } from "@/lib/components/mascot";
import { Screen, ScrollContent } from "@/lib/components/screen";
import { useToday } from "@/lib/hooks/use-today";
import { layout } from "@/lib/theme/layout";
import { AdBanner } from "../ads/ad-banner";
import { getStudyDay } from "../habit/study-days";
import { listCards } from "../review/cards";
import { selectDueCards } from "../review/scheduler";
import { ContinueCard } from "./continue-card";
import { TodayCard } from "./today-card";

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const dueCount = useValue(() => selectDueCards(listCards(), parseISO(today)).length);
  const isGoalMet = useValue(() => getStudyDay(today).goalMet);
  return (
    <Screen
      isTab
      title={t("common.appName")}
      leading={<Mascot pose={isGoalMet ? "happy" : "neutral"} size={44} />}
      actions={
        <RoundButton
          icon="settings"
          label={t("settings.title")}
          onPress={() => router.push("/settings")}
        />
      }
    >
      <ScrollContent contentContainerStyle={layout.stack}>
        <TodayCard today={today} />
        <ContinueCard />
        <LinkCard
          icon="review"
          title={t("review.title")}
          description={t("review.dueCount", { value: dueCount })}
          onPress={() => router.push("/review")}
        />
        <LinkCard
          icon="tutor"
          title={t("tutor.title")}
          description={t("home.tutorHelp")}
          onPress={() => router.push("/tutor")}
        />
        <LinkCard
          icon="practice"
          title={t("practice.title")}
          description={t("practice.description")}
          onPress={() => router.push("/practice")}
        />
      </ScrollContent>
      <AdBanner />
    </Screen>
  );
}
