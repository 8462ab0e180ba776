import { useValue } from "@legendapp/state/react";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { AppDialog } from "@/lib/components/app-dialog";
import { Button, RoundButton } from "@/lib/components/button";
import { PressableCard } from "@/lib/components/card";
import { ChoiceDialog } from "@/lib/components/choice-dialog";
import { EmptyState } from "@/lib/components/empty-state";
import { Screen, ScrollContent } from "@/lib/components/screen";
import { AppText } from "@/lib/components/text";
import { learnerData$ } from "@/lib/storage/learner-data";
import { layout } from "@/lib/theme/layout";
import { useSettingChoices } from "../settings/use-setting-choices";
import { ChatBubble } from "./chat-bubble";
import { clearChat, failInterruptedAnswers, isMessagePending } from "./tutor-chat";
import { TutorComposer } from "./tutor-composer";
import { tutorDraft$ } from "./tutor-draft";

const STARTER_QUESTIONS = ["partitive", "politeness", "gender"] as const;

function StarterQuestions(): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <EmptyState title={t("tutor.greeting")} message={t("tutor.greetingHelp")} />
      <View style={layout.stack}>
        {STARTER_QUESTIONS.map((name) => t(`tutor.starters.${name}`)).map((text) => (
          <PressableCard
            key={text}
            onPress={() => tutorDraft$.set({ text })}
            style={styles.starter}
          >
            <AppText color="accent">{text}</AppText>
          </PressableCard>
        ))}
      </View>
    </ScrollContent>
  );
}

export function TutorScreen(): ReactElement {
  const { t } = useTranslation();
  const chat = useValue(learnerData$.chat);
  const { tutorLang } = useSettingChoices();
  const languageName = tutorLang.formatValue(tutorLang.selectedValue);
  const [dialog, setDialog] = useState<"language" | "clear" | null>(null);
  const isAnswering = chat.some(isMessagePending);
  useEffect(failInterruptedAnswers, []);

  const actions = (
    <>
      <Button
        isCompact
        variant="plain"
        label={languageName}
        aria-label={`${tutorLang.label}: ${languageName}`}
        onPress={() => setDialog("language")}
      />
      <RoundButton
        icon="delete"
        label={t("tutor.clear")}
        disabled={chat.length === 0}
        onPress={() => setDialog("clear")}
      />
    </>
  );

  return (
    <Screen title={t("tutor.title")} actions={actions}>
      {chat.length === 0 ? (
        <StarterQuestions />
      ) : (
        <FlatList
          inverted
          data={[...chat].reverse()}
          renderItem={({ item }) => <ChatBubble message={item} canRetry={!isAnswering} />}
          initialNumToRender={4}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={layout.content}
        />
      )}
      <TutorComposer isAnswering={isAnswering} />
      {dialog === "language" && <ChoiceDialog {...tutorLang} onDismiss={() => setDialog(null)} />}
      {dialog === "clear" && (
        <AppDialog
          title={t("tutor.clear")}
          message={t("tutor.clearConfirm")}
          action={{ label: t("common.delete"), onPress: clearChat, isDestructive: true }}
          onDismiss={() => setDialog(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  starter: { paddingVertical: 10 },
});
