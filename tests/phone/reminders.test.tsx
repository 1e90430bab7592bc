import { act, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { isAndroid, launch, launchAndPark, press, quit, setAppState, stored, tap, type, wait } from "./app";
import { modules, phone } from "./native";

const MINUTE = 60_000;
const { state, deliverDue } = phone.notifications;
const waiting = () => [...state.waiting.values()];
const tapOn = (request) => ({
  actionIdentifier: "expo.modules.notifications.actions.DEFAULT",
  notification: { request, date: 0 },
});

async function parkWithTimer() {
  await launchAndPark();
  await tap(/^Timer/, "Custom");
  await type("Minutes", "20");
  const startedAt = Date.now();
  await tap("Start timer");
  return startedAt;
}

test("check 5: two dated notifications go to the system, and a relaunch neither loses nor doubles them", async () => {
  const startedAt = await parkWithTimer();
  const [[timerId]] = stored("select id from timers");
  const expected = [
    ["warn", 10, "My car: 10 min of parking left"],
    ["end", 20, "My car: parking time is up"],
  ].map(([kind, minutes, title]) => ({
    identifier: `${timerId}:${kind}`,
    content: { title, body: expect.stringMatching(/ at 10:20\. /), sound: true, interruptionLevel: "timeSensitive" },
    trigger: { type: "date", timestamp: startedAt + minutes * MINUTE, channelId: "parking-timer" },
  }));
  expect(waiting()).toMatchObject(expected);
  if (isAndroid) expect(state.channels.get("parking-timer")).toMatchObject({ importance: 6 });

  await quit();
  expect(waiting()).toMatchObject(expected);
  await launch();
  expect(waiting()).toMatchObject(expected);
  // A Force stop takes the alarms with it.
  await quit();
  state.waiting.clear();
  await launch();
  expect(waiting()).toMatchObject(expected);
});

test("check 6: ending removes the waiting and the shown, and undo brings back what is still to come", async () => {
  await parkWithTimer();
  await setAppState("background");
  jest.setSystemTime(Date.now() + 11 * MINUTE);
  deliverDue();
  await setAppState("active");
  expect([stored("select state from timers"), state.shown.size, state.waiting.size]).toEqual([[["warned"]], 1, 1]);
  await tap("End parking");
  expect([state.shown.size, state.waiting.size]).toEqual([0, 0]);
  await tap("Undo");
  expect(waiting().map(({ content }) => content.title)).toEqual(["My car: parking time is up"]);
});

test("tapping a reminder opens its Guide, from a cold start too", async () => {
  await parkWithTimer();
  const response = tapOn(waiting()[0]);
  await press("tab-settings");
  act(() => modules.ExpoNotificationsEmitter.emit("onDidReceiveNotificationResponse", response));
  await wait();
  expect(screen.getByTestId("guide-distance")).toBeVisible();

  await quit();
  state.lastResponse = response;
  await launch();
  expect(screen.getByRole("button", { name: "Open in map app" })).toBeVisible();
  expect(state.lastResponse).toBeNull();
});

test("a reminder shows while the app is open", async () => {
  await parkWithTimer();
  const handler = modules.ExpoNotificationsHandlerModule;
  handler.emit("onHandleNotification", { id: "1", notification: tapOn(waiting()[0]).notification });
  await wait();
  expect(handler.handleNotificationAsync).toHaveBeenCalledWith(
    "1",
    expect.objectContaining({ shouldShowBanner: true, shouldPlaySound: true }),
  );
});

test("denied notifications keep the timer and warn, and allowing them in Settings arms it", async () => {
  state.answer = "denied";
  await parkWithTimer();
  expect(screen.getByText(/20:00 left|19:59 left/)).toBeVisible();
  expect(screen.getByText(/Notifications are off/)).toBeVisible();
  await setAppState("background");
  state.permission = "granted";
  await setAppState("active");
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
  expect(waiting()).toHaveLength(2);
});

test("the sheet leads to Android's exact-alarm setting, and asks for nothing on iOS", async () => {
  await launchAndPark();
  await tap(/^Timer/);
  expect(screen.queryByText(/Notifications are off/)).toBeNull();
  Linking.sendIntent.mockResolvedValue();
  if (isAndroid) await tap("Alarms & reminders");
  expect(screen.queryAllByText(/can hold a reminder back/)).toHaveLength(isAndroid ? 1 : 0);
  expect(Linking.sendIntent.mock.calls.map(([action]) => action)).toEqual(
    isAndroid ? ["android.settings.REQUEST_SCHEDULE_EXACT_ALARM"] : [],
  );
});
