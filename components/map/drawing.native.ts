import Constants from "expo-constants";
import { Platform } from "react-native";

import type { Drawing } from "./map-surface.types";

// Android's map is Google's, and mounting it without a key crashes the app.
const canMountMap = Platform.OS !== "android" || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

export const drawing: Drawing = canMountMap ? "platform" : "plan";
