import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { Inter_800ExtraBold } from "@expo-google-fonts/inter/800ExtraBold";
import { FontDisplay, loadAsync, type FontResource } from "expo-font";
import { Platform } from "react-native";

const swapped = (uri: number): FontResource => ({ uri, display: FontDisplay.SWAP });

/** A phone must have a font before it lays text out, while a browser can swap it in. A failure leaves the system's. */
export async function loadTypefaces(): Promise<void> {
  const loading = loadAsync({
    InterRegular: swapped(Inter_400Regular),
    InterBold: swapped(Inter_700Bold),
    InterExtraBold: swapped(Inter_800ExtraBold),
  }).catch(() => undefined);
  if (Platform.OS !== "web") await loading;
}
