import { defineConfig } from "@playwright/test";
import { chromiumPath, QUIET_FLAGS } from "./scripts/chromium.mjs";

export default defineConfig({
  testDir: "e2e",
  outputDir: "build/test-results",
  fullyParallel: true,
  // WebGL runs in software, and one page keeps two cores busy.
  workers: "50%",
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: { launchOptions: { executablePath: chromiumPath(), args: QUIET_FLAGS } },
});
