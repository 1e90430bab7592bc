/** What the device prefers, and Intl does not know. */
export interface Habits {
  /** The phone's own switch, which Intl does not see on Android. */
  uses24HourClock?: boolean;
  /** Imperial means yards in the UK, and feet elsewhere. */
  usesYards?: boolean;
}

export const habits: Habits = {};

/** Call it before any time or distance is shown. */
export function followHabits({ uses24HourClock, usesYards }: Habits): void {
  Object.assign(habits, { uses24HourClock, usesYards });
}
