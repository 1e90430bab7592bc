import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": import.meta.dirname } },
  // Texts are compared as an English phone would show them, whatever this machine's language.
  test: { include: ["tests/unit/**/*.test.ts"], testTimeout: 60_000, env: { LC_ALL: "en_US.UTF-8" } },
});
