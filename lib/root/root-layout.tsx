import { useValue } from "@legendapp/state/react";
import { PortalHost } from "@rn-primitives/portal";
import { Stack, usePathname } from "expo-router";
import { type ReactElement, useEffect } from "react";
import { getEntries } from "@/lib/catalog/entries";
import { ToastHost } from "@/lib/components/toast";
import { useServices } from "@/lib/contexts/services";
import { ReminderHost } from "@/lib/features/habit/reminder-host";
import { WordBubbleHost } from "@/lib/features/word-lookup/word-bubble";
import { useDictionaryQuery } from "@/lib/hooks/use-dictionary-query";
import { settings$ } from "@/lib/storage/learner-data";
import { StorageProblemDialog } from "./storage-problem-dialog";

const NO_ENTRY_IDS: number[] = [];

/** A separate component, so that these subscriptions do not re-render the navigator. */
function AppEffects(): null {
  const { player } = useServices();
  const pathname = usePathname();
  useEffect(() => () => player.stopPlayback(), [player, pathname]);
  // Opens the dictionary in the background, so that the first search does not wait for it.
  useDictionaryQuery(getEntries, NO_ENTRY_IDS);
  return null;
}

export function RootLayout(): ReactElement {
  const isOnboarded = useValue(settings$.onboarded);
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
      <AppEffects />
      <ReminderHost />
      <StorageProblemDialog />
      <WordBubbleHost />
      <PortalHost />
      <ToastHost />
    </>
  );
}
