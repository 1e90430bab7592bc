import { act, cleanup, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, DeviceEventEmitter, Platform } from "react-native";
import { registerCSS, setupAllComponents } from "react-native-css-interop/test";
import NativeMap from "react-native-maps";
import initSqlJs from "sql.js";

import { Root } from "@/app/root";
import { dismissUndo, useFeedback } from "@/hooks/core/feedback";
import { startInstance } from "@/hooks/core/instance";
import { HELSINKI } from "@/scripts/sample/points";

import { phone } from "./native";

export const isAndroid = Platform.OS === "android";
export const hasPlatformMap = !isAndroid || globalThis.hasAndroidMapsKey;
export const START = Date.parse("2027-03-10T08:00:00Z");
export const MAP_SIZE = { width: 360, height: 400 };

let sqlite;
let isRunning = false;
const appStateListeners = new Set();
const laidOut = new WeakSet();

beforeAll(async () => void (sqlite = await initSqlJs()));

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: START, doNotFake: ["nextTick", "queueMicrotask"] });
  jest.spyOn(console, "error");
  setupAllComponents();
  registerCSS(globalThis.compiledCss, { inlineRem: 16, ignorePropertyWarningRegex: ["^--tw-"] });
  AppState.addEventListener.mockImplementation(
    (_, listener) => (appStateListeners.add(listener), { remove: () => appStateListeners.delete(listener) }),
  );

  // Expo ships this in-memory file system with the module.
  jest.requireActual("@/node_modules/expo-file-system/mocks/FileSystem").__resetMockFileSystem();
  phone.storage.database = new sqlite.Database();
  Object.assign(phone.location.state, {
    permission: "undetermined",
    answer: "granted",
    isPrecise: true,
    isOn: true,
    watches: new Map(),
    addresses: [],
    lastKnown: null,
  });
  Object.assign(phone.notifications.state, {
    permission: "undetermined",
    answer: "granted",
    waiting: new Map(),
    shown: new Map(),
    lastResponse: null,
  });
  phone.link.last = null;
  connect(true);
});

afterEach(async () => {
  await quit();
  expect(console.error.mock.calls).toEqual([]);
});

/** Lets time pass, and does what the system would: lays maps out, and says when they are ready. */
export async function wait(ms = 50) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  if (!isRunning) return;
  for (const panel of screen.queryAllByTestId("map-panel").filter((each) => !laidOut.has(each))) {
    laidOut.add(panel);
    fireEvent(panel, "layout", { nativeEvent: { layout: MAP_SIZE } });
  }
  for (const { instance } of screen.UNSAFE_queryAllByType(NativeMap).filter((each) => !each.instance.state.isReady)) {
    act(() => instance._onMapReady());
  }
  await act(() => jest.advanceTimersByTimeAsync(5));
}

export async function launch(instance = startInstance()) {
  render(<Root instance={instance} />);
  isRunning = true;
  await wait();
  await wait();
}

/** As swiping the app away: the database, files and the system's notifications stay. */
export async function quit() {
  cleanup();
  isRunning = false;
  await jest.advanceTimersByTimeAsync(50);
  dismissUndo();
  useFeedback.setState(useFeedback.getInitialState());
  jest.clearAllTimers();
}

export async function tap(...names) {
  for (const name of names) {
    fireEvent.press(screen.getByRole("button", { name }));
    await wait();
  }
}

export async function press(testId, index = 0) {
  // A detail screen has no tab bar.
  while (testId.startsWith("tab-") && !screen.queryByTestId(testId)) await tap("Back");
  fireEvent.press(screen.getAllByTestId(testId)[index]);
  await wait();
}

export async function type(label, words) {
  fireEvent.changeText(screen.getByLabelText(label), words);
  await wait();
}

export async function standAt(point, accuracy) {
  act(() => phone.location.sendFix(point, accuracy));
  await wait();
}

export async function setAppState(state) {
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await wait();
}

function connect(isConnected) {
  globalThis.connection = { type: isConnected ? "wifi" : "none", isConnected, details: {} };
  DeviceEventEmitter.emit("netInfo.networkStatusDidChange", globalThis.connection);
}

export async function setConnected(isConnected) {
  act(() => connect(isConnected));
  await wait();
}

/** From a fresh install to the Parking screen. */
export async function launchAndPark(at = HELSINKI) {
  await launch();
  await tap("Add vehicle");
  await standAt(at);
  await tap("Park here");
}

export const stored = (sql) => phone.storage.database.exec(sql)[0]?.values ?? [];
