import { useValue } from "@legendapp/state/react";
import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type PropsWithChildren, type ReactElement, useEffect } from "react";
import { useColorScheme } from "react-native";
import { PaletteContext } from "@/lib/contexts/palette";
import { useServices } from "@/lib/contexts/services";
import { settings$ } from "@/lib/storage/learner-data";
import { PALETTES } from "@/lib/theme/palettes";

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.page } },
};

export function AppTheme({ children }: PropsWithChildren): ReactElement {
  const { setSystemTheme } = useServices();
  const preference = useValue(settings$.theme);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = preference === "system" ? systemScheme : preference;
  useEffect(() => setSystemTheme(preference), [setSystemTheme, preference]);

  return (
    <PaletteContext value={PALETTES[scheme]}>
      <ThemeProvider value={NAVIGATION_THEMES[scheme]}>{children}</ThemeProvider>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
    </PaletteContext>
  );
}
