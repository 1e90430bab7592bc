export type ReminderAccess = "unasked" | "granted" | "denied";

export interface ReminderScheduler {
  /** What a reminder relies on here, which the timer sheet tells the user. */
  readonly needs: "nothing" | "exactAlarms" | "openPage";
  access(): Promise<ReminderAccess>;
  request(): Promise<ReminderAccess>;
  /** Scheduling an id again replaces the earlier reminder. */
  schedule(at: number, title: string, body: string, about: { id: string; sessionId: string }): Promise<string>;
  /** The ids of reminders that are waiting or shown. */
  list(): Promise<string[]>;
  /** Removes a reminder, whether it is waiting or shown. */
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also reports the tap that started the app. */
  onOpen(listener: (sessionId: string) => void): () => void;
}
