import { spawnSync } from "node:child_process";

/** Runs one of the project's tools, with no telemetry, and ends this script if it fails. */
export function run(command: string, env: Record<string, string> = {}): void {
  const quiet = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const { status } = spawnSync(`npx ${command}`, {
    shell: true,
    stdio: "inherit",
    env: { ...process.env, ...quiet, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** The browser build as tests and timings need it: without any map source that this machine's settings name. */
export const buildPlainWeb = (): void =>
  run("expo export --platform web --output-dir dist/web --clear", { EXPO_NO_DOTENV: "1", EXPO_PUBLIC_TILE_URL: "" });
