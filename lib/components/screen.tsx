import { router } from "expo-router";
import type { ReactElement, ReactNode, Ref } from "react";
import { useTranslation } from "react-i18next";
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "@/lib/contexts/palette";
import { useIsKeyboardOpen } from "@/lib/hooks/use-is-keyboard-open";
import { layout } from "@/lib/theme/layout";
import { RoundButton } from "./button";
import { Heading } from "./text";

type Props = {
  title?: string;
  titleLang?: string;
  /** Replaces the back button. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** A tab has no back button, and the tab bar covers its bottom inset. */
  isTab?: boolean;
  children?: ReactNode;
};

/** A screen opened by a link has no history, so it goes to Home. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** The wrapper of every screen: insets, keyboard avoidance, column width and the top row. */
export function Screen({
  title,
  titleLang,
  leading,
  actions,
  isTab,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useIsKeyboardOpen();
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTab || isKeyboardOpen ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, { backgroundColor: palette.page }]}
    >
      <View role="main" style={[layout.fill, layout.column, insetStyle]}>
        <View style={[styles.topRow, isTab && styles.tabTopRow]}>
          {leading ??
            (!isTab && <RoundButton icon="back" label={t("common.back")} onPress={navigateBack} />)}
          <View style={layout.fill}>
            {title !== undefined && (
              <Heading
                lang={titleLang}
                size={isTab ? "title" : "row"}
                color="text"
                maxFontSizeMultiplier={1.2}
              >
                {title}
              </Heading>
            )}
          </View>
          {actions}
        </View>
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

export function ScrollContent({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[layout.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  topRow: { flexDirection: "row", alignItems: "center", gap: 4, minHeight: 56, padding: 4 },
  tabTopRow: { paddingLeft: 16 },
});
