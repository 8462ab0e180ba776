import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import { Portal } from "@rn-primitives/portal";
import { type ReactElement, type ReactNode, useId } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePalette } from "@/lib/contexts/palette";
import { useHardwareBack } from "@/lib/hooks/use-hardware-back";
import { useModalPresence } from "@/lib/hooks/use-modal-presence";
import { layout } from "@/lib/theme/layout";
import { RADIUS } from "@/lib/theme/metrics";
import { RoundButton } from "./button";
import { Heading } from "./text";

type Props = { title: string; onDismiss: () => void; children: ReactNode };

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t("common.cancel")}
      accessibilityHint={t("common.close")}
    />
  );
}

/** A modal bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, onDismiss, children }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  useHardwareBack(onDismiss);
  useModalPresence();

  return (
    <Portal name={useId()}>
      <GestureHandlerRootView
        role="dialog"
        aria-modal
        aria-label={title}
        style={StyleSheet.absoluteFill}
      >
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          enablePanDownToClose
          topInset={insets.top}
          onClose={onDismiss}
          backdropComponent={Backdrop}
          handleComponent={null}
          backgroundComponent={null}
          style={[styles.sheet, { backgroundColor: palette.card }]}
        >
          <BottomSheetScrollView>
            <View style={[layout.column, layout.content, { paddingBottom: insets.bottom + 16 }]}>
              <View style={layout.row}>
                <Heading size="row" color="text" style={layout.fill}>
                  {title}
                </Heading>
                <RoundButton icon="close" label={t("common.close")} onPress={onDismiss} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
});
