import { useValue } from "@legendapp/state/react";
import { PortalHost } from "@rn-primitives/portal";
import { Stack, usePathname } from "expo-router";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { ToastHost } from "@/lib/components/toast";
import { useServices } from "@/lib/contexts/services";
import { ReminderHost } from "@/lib/features/habit/reminder-host";
import { WordPopoverHost } from "@/lib/features/word-lookup/word-popover";
import { subscribeToAppState } from "@/lib/hooks/use-is-foreground";
import { openModalCount$ } from "@/lib/hooks/use-modal-presence";
import { retryFailedSaves, settings$ } from "@/lib/storage/learner-data";
import { layout } from "@/lib/theme/layout";
import { StorageProblemDialog } from "./storage-problem-dialog";

/** A separate component, so that these subscriptions do not re-render the navigator. */
function AppEffects(): null {
  const { player } = useServices();
  const pathname = usePathname();
  useEffect(() => () => player.stopPlayback(), [player, pathname]);
  useEffect(() => subscribeToAppState(retryFailedSaves), []);
  return null;
}

function ModalBackground({ children }: PropsWithChildren): ReactElement {
  const isCovered = useValue(() => openModalCount$.get() > 0);
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
      style={layout.fill}
    >
      {children}
    </View>
  );
}

export function RootLayout(): ReactElement {
  const isOnboarded = useValue(settings$.onboarded);
  return (
    <>
      <ModalBackground>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Protected guard={isOnboarded}>
            <Stack.Screen name="(tabs)" />
          </Stack.Protected>
          <Stack.Protected guard={!isOnboarded}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
        </Stack>
      </ModalBackground>
      <AppEffects />
      <ReminderHost />
      <StorageProblemDialog />
      <WordPopoverHost />
      <PortalHost />
      <ToastHost />
    </>
  );
}
