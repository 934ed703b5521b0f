// Loads the bundled fonts. Each weight is imported from its own path, so that no other is bundled.
import { BarlowCondensed_700Bold } from "@expo-google-fonts/barlow-condensed/700Bold";
import { BarlowCondensed_800ExtraBold_Italic } from "@expo-google-fonts/barlow-condensed/800ExtraBold_Italic";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { loadAsync } from "expo-font";
import { fonts } from "./tokens";

export function loadFonts(): Promise<void> {
  return loadAsync({
    [fonts.medium]: Inter_500Medium,
    [fonts.semiBold]: Inter_600SemiBold,
    [fonts.extraBold]: Inter_800ExtraBold,
    [fonts.figure]: BarlowCondensed_700Bold,
    [fonts.figureItalic]: BarlowCondensed_800ExtraBold_Italic,
    ...MaterialCommunityIcons.font,
  });
}
