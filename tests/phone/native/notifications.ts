import { Platform } from "react-native";

/** The native modules of expo-notifications. What they hold outlives the app, as the system's does. */
export function notificationModules() {
  const state = {
    permission: "undetermined",
    answer: "granted",
    waiting: new Map(),
    shown: new Map(),
    channels: new Map(),
    lastResponse: null,
  };
  const permission = () => ({
    status: Platform.OS === "android" && state.permission === "undetermined" ? "denied" : state.permission,
    granted: state.permission === "granted",
    canAskAgain: state.permission !== "denied",
  });
  const modules = {
    ExpoNotificationPermissionsModule: {
      getPermissionsAsync: async () => permission(),
      requestPermissionsAsync: async () => ((state.permission = state.answer), permission()),
    },
    ExpoNotificationChannelManager: {
      setNotificationChannelAsync: async (id, channel) => void state.channels.set(id, channel),
    },
    ExpoNotificationChannelGroupManager: {},
    ExpoNotificationScheduler: {
      async scheduleNotificationAsync(identifier, content, trigger) {
        const isPast = trigger.timestamp - Date.now() < 1000;
        if (isPast && Platform.OS === "ios") throw new Error("Failed to schedule notification");
        if (!isPast) state.waiting.set(identifier, { identifier, content, trigger });
        return identifier;
      },
      getAllScheduledNotificationsAsync: async () => [...state.waiting.values()],
      cancelScheduledNotificationAsync: async (id) => void state.waiting.delete(id),
      cancelAllScheduledNotificationsAsync: async () => state.waiting.clear(),
    },
    ExpoNotificationPresenter: {
      getPresentedNotificationsAsync: async () => [...state.shown.values()].map((request) => ({ request, date: 0 })),
      dismissNotificationAsync: async (id) => void state.shown.delete(id),
      dismissAllNotificationsAsync: async () => state.shown.clear(),
    },
    ExpoNotificationsEmitter: {
      getLastNotificationResponse: () => state.lastResponse,
      clearLastNotificationResponse: () => void (state.lastResponse = null),
    },
    ExpoNotificationsHandlerModule: { handleNotificationAsync: jest.fn(async () => {}) },
    NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  };
  function deliverDue() {
    for (const [id, request] of state.waiting) {
      if (request.trigger.timestamp <= Date.now() && state.waiting.delete(id)) state.shown.set(id, request);
    }
  }
  return { state, modules, deliverDue };
}
