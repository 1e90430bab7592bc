import { afterEach, describe, expect, test, vi } from "vitest";

import { watchHeading } from "@/lib/actions/heading";
import { shortTurn } from "@/lib/rules/geometry";
import { steadyHeading } from "@/lib/rules/heading/plain";

afterEach(() => vi.useRealTimers());

describe("the heading", () => {
  test("stays near north while readings straddle it", () => {
    let steady = null;
    for (let step = 0; step < 60; step += 1) steady = steadyHeading(steady, step * 50, step % 2 ? 352 : 8);
    expect(Math.abs(shortTurn(steady.degrees))).toBeLessThan(2);
  });

  function watch() {
    vi.useFakeTimers();
    const seen = { headings: [], statuses: [], stop: vi.fn() };
    const compass = { watch: async (listener) => ((seen.send = listener), seen.stop) };
    seen.end = watchHeading(
      {
        compass,
        motion: { watch: async () => () => {} },
        locator: { state: { subscribe: () => () => {} } },
        clock: Date,
      },
      (heading) => seen.headings.push(heading),
      (status) => seen.statuses.push(status),
    );
    return seen;
  }

  test("reaches the last reading when readings stop", async () => {
    const { send, headings, statuses } = watch();
    send({ degrees: 0, isPoor: true });
    await vi.advanceTimersByTimeAsync(50);
    send({ degrees: 90, isPoor: false });
    expect(headings.at(-1)).toBeLessThan(45);
    await vi.advanceTimersByTimeAsync(10_000);
    expect(headings.at(-1)).toBe(90);
    expect(statuses).toEqual(["unsure", "good"]);
  });

  test("is missing after three silent seconds, and lets go of the sensor", async () => {
    const { statuses, stop, end } = watch();
    await vi.advanceTimersByTimeAsync(3000);
    expect(statuses).toEqual(["missing"]);
    end();
    await vi.advanceTimersByTimeAsync(0);
    expect(stop).toHaveBeenCalledOnce();
  });
});
