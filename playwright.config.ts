import { execFileSync } from "node:child_process";
import { defineConfig } from "@playwright/test";
import type { TestOptions } from "./e2e/support/fixtures";

const chromiumPath =
  process.env.CHROMIUM_PATH ?? execFileSync("which", ["chromium"], { encoding: "utf8" }).trim();

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 360, height: 740 },
];

const screenshotProjects = (["en", "tr"] as const).flatMap((language) =>
  VIEWPORTS.map((viewport) => ({
    name: `screenshots-${language}-${viewport.width}`,
    testDir: "e2e/screenshots",
    use: {
      language,
      locale: language,
      viewport,
      deviceScaleFactor: 2,
      capturesLargeText: viewport.width === 360,
    },
  })),
);

export default defineConfig<TestOptions>({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  workers: 2,
  forbidOnly: true,
  reporter: "list",
  use: {
    viewport: VIEWPORTS[0],
    timezoneId: "Europe/Istanbul",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: chromiumPath, args: ["--disable-gpu"] },
  },
  projects: [{ name: "e2e", testDir: "e2e", testIgnore: "screenshots/**" }, ...screenshotProjects],
  // PREVIEW_URL selects a test stack that is already running.
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: "poetry -C server run python -m dev.run_test_stack",
        wait: { stdout: /Test stack ready at (?<preview_url>\S+)/ },
        gracefulShutdown: { signal: "SIGTERM", timeout: 20_000 },
        timeout: 180_000,
      },
});
