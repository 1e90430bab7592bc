import type { ReminderAccess, ReminderScheduler } from "./reminders.types";

const ACCESS: Record<NotificationPermission, ReminderAccess> = {
  default: "unasked",
  granted: "granted",
  denied: "denied",
};

// Safari on iPhone has no Notification, and Chrome on Android shows them only from a service worker.
const canNotify = (): boolean => "Notification" in window && !/Android/.test(navigator.userAgent);
const removers = new Map<string, () => void>();
const listeners = new Set<(sessionId: string) => void>();

async function cancel(id: string): Promise<void> {
  removers.get(id)?.();
  removers.delete(id);
}

export const reminders: ReminderScheduler = {
  needs: "openPage",
  access: async () => (canNotify() ? ACCESS[Notification.permission] : "denied"),
  request: async () => (canNotify() ? ACCESS[await Notification.requestPermission()] : "denied"),
  async schedule(at, title, body, { id, sessionId }) {
    await cancel(id);
    const timeout = setTimeout(() => {
      if (!canNotify()) return;
      const notification = new Notification(title, { body, tag: id, requireInteraction: true });
      notification.onclick = () => {
        window.focus();
        listeners.forEach((listener) => listener(sessionId));
      };
      removers.set(id, () => notification.close());
    }, at - Date.now());
    removers.set(id, () => clearTimeout(timeout));
    return id;
  },
  list: async () => [...removers.keys()],
  cancel,
  async cancelAll() {
    await Promise.all([...removers.keys()].map(cancel));
  },
  onOpen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
