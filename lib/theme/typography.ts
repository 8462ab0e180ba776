import { NotoSans_400Regular } from "@expo-google-fonts/noto-sans/400Regular";
import { KantumruyPro_400Regular } from "@expo-google-fonts/kantumruy-pro/400Regular";
import { KantumruyPro_400Regular_Italic } from "@expo-google-fonts/kantumruy-pro/400Regular_Italic";
import { KantumruyPro_600SemiBold } from "@expo-google-fonts/kantumruy-pro/600SemiBold";

export const FONT_FAMILIES = {
  regular: "KantumruyPro",
  bold: "KantumruyProBold",
  italic: "KantumruyProItalic",
  ipa: "NotoSans",
};

export const TEXT_FONT_ASSETS = {
  [FONT_FAMILIES.regular]: KantumruyPro_400Regular,
  [FONT_FAMILIES.bold]: KantumruyPro_600SemiBold,
  [FONT_FAMILIES.italic]: KantumruyPro_400Regular_Italic,
};

export const IPA_FONT_ASSETS = { [FONT_FAMILIES.ipa]: NotoSans_400Regular };

export const FONT_SIZES = { caption: 12, small: 14, body: 16, row: 20, title: 22, display: 28 };

/** Stacked Khmer subscripts and vowels are clipped at a lower ratio. */
export const LINE_HEIGHT_RATIO = 1.7;
export const FRENCH_LINE_HEIGHT_RATIO = 1.5;
