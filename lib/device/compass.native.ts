import * as Location from "expo-location";
import { Platform } from "react-native";

import { onCircle, shortTurn } from "@/lib/rules/geometry";

import type { CompassDevice } from "./compass.types";

export const compass: CompassDevice = {
  async watch(onReading) {
    const subscription = await Location.watchHeadingAsync(({ trueHeading, magHeading, accuracy }) => {
      const isAndroid = Platform.OS === "android";
      // Android adds the declination without wrapping, so only exactly -1 means missing there.
      const hasTrue = isAndroid ? trueHeading !== -1 : trueHeading >= 0;
      if (!hasTrue && !isAndroid && magHeading < 0) return;
      onReading({
        degrees: onCircle(hasTrue ? trueHeading : magHeading),
        declinationDeg: hasTrue ? shortTurn(trueHeading - magHeading) : undefined,
        isPoor: accuracy <= 1,
      });
    });
    return () => subscription.remove();
  },
};
