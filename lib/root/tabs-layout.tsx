import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/lib/components/icon";
import { AppText } from "@/lib/components/text";
import { Touchable } from "@/lib/components/touchable";
import { usePalette } from "@/lib/contexts/palette";
import { useIsKeyboardOpen } from "@/lib/hooks/use-is-keyboard-open";
import { layout } from "@/lib/theme/layout";

const TABS = [
  { routeName: "index", name: "home" },
  { routeName: "translate", name: "translate" },
  { routeName: "dictionary", name: "dictionary" },
  { routeName: "learn", name: "learn" },
] as const;

/** The stock tab bar has a fixed height, which clips Khmer labels. */
function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const palette = usePalette();
  if (useIsKeyboardOpen()) return null;
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: palette.card,
          borderColor: palette.border,
        },
      ]}
    >
      <View role="tablist" style={[layout.column, styles.tabs]}>
        {TABS.map(({ routeName, name }) => {
          const isSelected = state.routes[state.index].name === routeName;
          const color = isSelected ? "accent" : "muted";
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(routeName)}
              style={styles.tab}
            >
              <Icon name={name} size={32} color={color} />
              <AppText
                size="caption"
                font={isSelected ? "bold" : "regular"}
                color={color}
                maxFontSizeMultiplier={1.2}
              >
                {t(`tabs.${name}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

export function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", paddingTop: 6, paddingBottom: 2 },
});
