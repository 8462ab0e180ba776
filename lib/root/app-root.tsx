import "@/lib/i18n";
import { useFonts } from "expo-font";
import { ExpoRoot } from "expo-router";
import type { ReactElement } from "react";
import { ICON_FONT_ASSETS } from "@/lib/components/icon";
import { type Services, ServicesContext } from "@/lib/contexts/services";
import { TEXT_FONT_ASSETS } from "@/lib/theme/typography";
import { AppTheme } from "./app-theme";

const ROUTES = require.context("../../app");

export function AppRoot({ services }: { services: Services }): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...TEXT_FONT_ASSETS, ...ICON_FONT_ASSETS });
  if (!areFontsLoaded && !fontError) return null;
  return (
    <ServicesContext value={services}>
      <AppTheme>
        <ExpoRoot context={ROUTES} />
      </AppTheme>
    </ServicesContext>
  );
}
