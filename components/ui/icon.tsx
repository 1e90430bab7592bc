import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";

import { classes, TINTS, type Tone } from "./classes";
import { usePalette } from "./palette";

export type IconName = ComponentProps<typeof MaterialIcons>["name"];

interface IconProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  /** For a vehicle's own colour, which is not a token. */
  color?: string;
}

/** Always decoration: whatever holds it carries the name. Its box is there before the font is. */
export function Icon({ name, tone = "ink", size = 22, color }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialIcons name={name} size={size} color={color ?? palette[tone]} />
    </View>
  );
}

const TILES = {
  small: { box: "h-9 w-9 rounded-chip", icon: 20 },
  medium: { box: "h-10.5 w-10.5 rounded-chip", icon: 22 },
  large: { box: "h-18 w-18 rounded-card", icon: 34 },
};

interface TileProps {
  name: IconName;
  tone?: Tone;
  size?: keyof typeof TILES;
}

export function IconTile({ name, tone = "brand", size = "medium" }: TileProps): ReactElement {
  return (
    <View className={classes("items-center justify-center", TILES[size].box, TINTS[tone])}>
      <Icon name={name} tone={tone} size={TILES[size].icon} />
    </View>
  );
}
