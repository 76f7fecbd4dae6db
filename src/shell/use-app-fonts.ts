import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";

import { FONT_FAMILY } from "@/shared/theme/metrics";

const FONT_SOURCES = {
  [FONT_FAMILY.regular]: Inter_400Regular,
  [FONT_FAMILY.medium]: Inter_500Medium,
  [FONT_FAMILY.semibold]: Inter_600SemiBold,
  [FONT_FAMILY.bold]: Inter_700Bold,
  ...MaterialCommunityIcons.font,
};

/** Loads the bundled fonts. Returns `true` once loading has settled, even with an error. */
export function useAppFonts(): boolean {
  const [areLoaded, error] = useFonts(FONT_SOURCES);
  return areLoaded || error !== null;
}
