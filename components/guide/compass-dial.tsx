import { useEffect, useEffectEvent, useRef, type ReactElement } from "react";
import { View } from "react-native";
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";

import type { HeadingFeed } from "@/hooks/use-guidance";
import { usePalette } from "@/hooks/use-palette";
import { shortTurn } from "@/lib/rules/geometry";
import { arrowDeg } from "@/lib/rules/guidance";
import { t } from "@/lib/strings";

const SIDE_PT = 124;
// Only bridges the gap between two readings: the filter has done the steadying.
const TURN = { duration: 120, easing: Easing.linear };
const FILL = { width: SIDE_PT, height: SIDE_PT, position: "absolute" } as const;

/** Headings turn the arrow through a shared value, and render nothing. */
export function CompassDial({ bearing, headings }: { bearing: number; headings: HeadingFeed }): ReactElement {
  const palette = usePalette();
  const rotation = useSharedValue(arrowDeg(bearing, headings.getState() ?? 0));
  const target = useRef<number | null>(null);
  const aim = useEffectEvent(() => {
    const from = target.current ?? rotation.get();
    // The angle is left to run past 360, so that the arrow never spins the long way round.
    target.current = from + shortTurn(arrowDeg(bearing, headings.getState() ?? 0) - from);
    rotation.set(withTiming(target.current, TURN));
  });
  useEffect(() => headings.subscribe(() => aim()), [headings]);
  useEffect(() => aim(), [bearing]);
  const turned = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));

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
      <Animated.View testID="guide-arrow" style={[FILL, turned]}>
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
