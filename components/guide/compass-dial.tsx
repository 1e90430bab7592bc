import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from "react";
import { Animated, Easing, Platform, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

import { usePalette } from "@/components/ui/palette";
import type { HeadingFeed } from "@/hooks/parking/use-compass";
import { shortTurn } from "@/lib/rules/geometry";
import { arrowDeg } from "@/lib/rules/guidance";
import { t } from "@/lib/strings";

const SIDE_PT = 124;
// Only bridges the gap between two readings: the filter has done the steadying.
const TURN = { duration: 120, easing: Easing.linear, useNativeDriver: Platform.OS !== "web" };
const FILL = { width: SIDE_PT, height: SIDE_PT, position: "absolute" } as const;

/** Headings turn the arrow through an animated value, which a phone runs off the JavaScript thread. */
export function CompassDial({ bearing, headings }: { bearing: number; headings: HeadingFeed }): ReactElement {
  const palette = usePalette();
  const angleNow = (): number => arrowDeg(bearing, headings.getState() ?? 0);
  const target = useRef(angleNow());
  const [rotation] = useState(() => new Animated.Value(angleNow()));
  const [rotate] = useState(() => rotation.interpolate({ inputRange: [0, 360], outputRange: ["0deg", "360deg"] }));
  const aim = useEffectEvent(() => {
    // The angle is left to run past 360, so that the arrow never spins the long way round.
    target.current += shortTurn(angleNow() - target.current);
    Animated.timing(rotation, { toValue: target.current, ...TURN }).start();
  });
  useEffect(() => headings.subscribe(() => aim()), [headings]);
  useEffect(() => aim(), [bearing]);

  return (
    <View role="img" accessible aria-label={t("guide.arrow")} style={{ width: SIDE_PT, height: SIDE_PT }}>
      <Svg viewBox="-50 -50 100 100" style={FILL}>
        <Circle r={49} fill={palette.card} stroke={palette.line} />
        <Circle
          r={44}
          fill="none"
          stroke={palette.quiet}
          strokeWidth={4}
          strokeDasharray={[0.8, 22.238]}
          strokeDashoffset={0.4}
        />
      </Svg>
      <Animated.View testID="guide-arrow" style={[FILL, { transform: [{ rotate }] }]}>
        <Svg viewBox="-50 -50 100 100" style={FILL}>
          <Path
            d="M0 -35 L22 24 L0 12 L-22 24 Z"
            fill={palette.fill}
            stroke={palette.fill}
            strokeWidth={4}
            strokeLinejoin="round"
          />
        </Svg>
      </Animated.View>
    </View>
  );
}
