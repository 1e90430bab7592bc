import Constants from "expo-constants";
import type { ComponentType } from "react";
import { Platform } from "react-native";

import type { Drawing, MapSurfaceProps } from "./map-surface.types";
import { PlanMap } from "./plan-map";
import { PlatformMap } from "./platform-map";

// Android's map is Google's, and mounting it without a key crashes the app.
const canMountMap = Platform.OS !== "android" || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

export const drawing: Drawing = canMountMap ? "platform" : "plan";
export const MapSurface: ComponentType<MapSurfaceProps> = canMountMap ? PlatformMap : PlanMap;
