import * as DialogPrimitive from "@rn-primitives/dialog";
import { type ReactElement, type ReactNode } from "react";
import {
  ScrollView,
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";
import { usePalette } from "@/lib/contexts/palette";
import { useModalPresence } from "@/lib/hooks/use-modal-presence";
import { RADIUS } from "@/lib/theme/metrics";
import { type AppTextProps, Heading } from "./text";

type Props = {
  label: string;
  onDismiss: () => void;
  /** Positions the panel, which is centered by default. */
  overlayStyle?: StyleProp<ViewStyle>;
  maxHeight?: number;
  children: ReactNode;
};

const MAX_PANEL_WIDTH = 420;
const MARGIN = 16;

/** The heading that names the enclosing `ModalLayer`. */
export function ModalTitle(props: AppTextProps): ReactElement {
  return (
    <DialogPrimitive.Title asChild>
      <Heading {...props} />
    </DialogPrimitive.Title>
  );
}

/** A modal panel. A press outside it or Android's back button dismisses it. */
export function ModalLayer({
  label,
  onDismiss,
  overlayStyle,
  maxHeight,
  children,
}: Props): ReactElement {
  const palette = usePalette();
  const { width, height } = useWindowDimensions();
  const panelStyle = {
    width: Math.min(width - 2 * MARGIN, MAX_PANEL_WIDTH),
    maxHeight: maxHeight ?? height * 0.8,
    backgroundColor: palette.card,
    borderColor: palette.border,
  };
  useModalPresence();

  return (
    <DialogPrimitive.Root open onOpenChange={onDismiss} style={styles.anchor}>
      <DialogPrimitive.Portal>
        <DialogPrimitive.Overlay
          style={StyleSheet.flatten([
            styles.overlay,
            { backgroundColor: palette.scrim },
            overlayStyle,
          ])}
        >
          <DialogPrimitive.Content aria-label={label}>
            <ScrollView style={[styles.panel, panelStyle]}>
              {/* Native scrolling is blocked while an ancestor of the list is the touch responder. */}
              <View onStartShouldSetResponder={() => true}>{children}</View>
            </ScrollView>
          </DialogPrimitive.Content>
        </DialogPrimitive.Overlay>
      </DialogPrimitive.Portal>
    </DialogPrimitive.Root>
  );
}

const styles = StyleSheet.create({
  anchor: { position: "absolute" },

  overlay: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
  panel: { borderRadius: RADIUS.sheet, borderWidth: StyleSheet.hairlineWidth, flexGrow: 0 },
});
