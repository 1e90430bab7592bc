import { act, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { AppState, Linking, Modal } from "react-native";
import { create } from "react-test-renderer";

import { Root } from "@/app/root";
import { startInstance } from "@/hooks/core/instance";
import { HELSINKI } from "@/scripts/sample/points";

import { launch, launchAndPark, press, setAppState, standAt, stored, tap, wait } from "./app";
import { modules, phone } from "./native";

async function launchWithVehicle() {
  phone.location.state.permission = "granted";
  const instance = startInstance();
  await launch(instance);
  await tap("Add vehicle");
  return instance;
}

/** An icon's shortcut destroys the activity and makes another, which is in front before its root has mounted. */
async function tapShortcut(instance, url) {
  await setAppState("background");
  screen.unmount();
  phone.link.last = url;
  AppState.currentState = "active";
  await launch(instance);
}

describe("when Android mounts the root anew", () => {
  test("the position is watched again, and the shortcut parks", async () => {
    await tapShortcut(await launchWithVehicle(), "carfinder://park");
    expect(phone.location.state.watches.size).toBe(1);
    await standAt(HELSINKI);
    expect(stored("select lat from sessions")).toEqual([[HELSINKI.lat]]);
  });

  test("a backup that a drive is still reading stays", async () => {
    const instance = await launchWithVehicle();
    await press("tab-settings");
    await tap("Back up now");
    await tapShortcut(instance, "carfinder://park");
    expect(new File(modules.ExpoSharing.shareAsync.mock.lastCall[0]).exists).toBe(true);
  });

  test("the old root, which goes last after a change of text size, leaves the new one's navigation working", async () => {
    const instance = startInstance();
    let old;
    await act(async () => void (old = create(<Root instance={instance} />)));
    await wait();
    await launch(instance);
    act(() => old.unmount());
    await tap("Add vehicle");
    await press("tab-settings");
    expect(screen.getByRole("button", { name: "Back up now" })).toBeVisible();
  });
});

describe("with a sheet open on Home", () => {
  const sheets = () => screen.UNSAFE_queryAllByType(Modal).map(({ props }) => props["aria-label"]);

  beforeEach(async () => {
    await launchAndPark();
    await press("tab-home");
    await tap(/^Vehicle/);
    expect(sheets()).toHaveLength(1);
  });

  test("a link's question waits until the sheet has gone, since iOS shows one at a time", async () => {
    const url = (phone.link.last = "carfinder://park");
    act(() => Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url })));
    await wait();
    expect(sheets()).toEqual([]);
    await wait(300);
    expect(sheets()).toEqual([expect.stringMatching(/already parked/)]);
  });

  test("a reminder's Guide is not left under the sheet", async () => {
    const [[sessionId]] = stored("select id from sessions");
    const response = { notification: { request: { content: { data: { sessionId } } } } };
    act(() => modules.ExpoNotificationsEmitter.emit("onDidReceiveNotificationResponse", response));
    await wait(300);
    expect([sheets(), screen.getAllByTestId("guide-distance").length]).toEqual([[], 1]);
  });
});
