import { showToast } from "@/lib/components/toast";
import { i18n } from "@/lib/i18n";
import type { AdRequest, AdSlot } from "@/lib/platform/types";
import { AppText } from "@/lib/components/text";
import { StyleSheet } from "react-native";

function describeAd({ isPersonalized }: AdRequest): string {
  if (i18n.language === "km") return `ពាណិជ្ជកម្មសាកល្បង${isPersonalized ? " (តាមចំណូលចិត្ត)" : ""}`;
  return `Test ad${isPersonalized ? " (personalized)" : ""}`;
}

/** Marks where and when an ad provider's banner and interstitial would appear. */
export const standInAdSlot: AdSlot = {
  Banner: (request) => (
    <AppText testID="ad-banner" size="caption" color="muted" isCentered style={styles.banner}>
      {describeAd(request)}
    </AppText>
  ),
  loadInterstitial: (request) =>
    Promise.resolve({ showAd: () => Promise.resolve(showToast(describeAd(request))) }),
};

const styles = StyleSheet.create({
  banner: { paddingVertical: 12, backgroundColor: "#80808008" },
});
