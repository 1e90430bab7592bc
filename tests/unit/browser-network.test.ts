import { expect, onTestFinished, test, vi } from "vitest";

import { network } from "@/lib/device/network.web";

test("the browser is told to keep no tile response, since its address holds the key", async () => {
  const fetch = vi.spyOn(globalThis, "fetch").mockResolvedValue(new Response());
  onTestFinished(() => fetch.mockRestore());
  await network.get("http://127.0.0.1/1/2/3.png?key=SECRET", new AbortController().signal);
  expect(fetch.mock.lastCall[1]).toMatchObject({ cache: "no-store", credentials: "omit" });
});
