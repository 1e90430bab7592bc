import type { ReactElement } from "react";
import { View } from "react-native";

import { inkOn } from "@/lib/rules/colour";

import { Icon, type IconName } from "./ui/icon";

export function VehicleTile({
  color,
  size = 42,
  icon = "directions-car",
}: {
  color: string;
  size?: number;
  icon?: IconName | null;
}): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-chip border border-line"
      style={{ width: size, height: size, backgroundColor: color }}
    >
      {icon && <Icon name={icon} color={inkOn(color)} size={Math.round(size * 0.55)} />}
    </View>
  );
}
