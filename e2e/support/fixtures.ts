import { test as base, type Page } from "@playwright/test";
import { createInstance, type TFunction } from "i18next";
import type { Language, SignInResult } from "../../src/api/generated";
import * as english from "../../src/i18n/en";
import * as turkish from "../../src/i18n/tr";
import { getPreviewUrl, runScenario } from "./control";
import { waitForImages } from "./loadStates";
import { findBrokenWords, runWithFontScale } from "./textLayout";

export { expect } from "@playwright/test";

const LARGE_FONT_SCALE = 1.3;
// Background jobs notify at any moment. Only a notification's snackbar has a button.
const HIDDEN_NOTIFICATION_CSS = "[data-testid=snackbar]:has(button) { display: none; }";

export interface TestOptions {
  language: Language;
  /** Also captures each screen at the large font scale. */
  capturesLargeText: boolean;
}

export interface Network {
  organizationId: string;
  adminEmail: string;
  /** Oversees the first region only. */
  managerEmail: string;
  regionIds: string[];
  dealers: {
    id: string;
    name: string;
    email: string;
    pageId: string;
    instagramId: string;
    adAccountId: string;
  }[];
}

export interface CaptureOptions {
  isLoading?: boolean;
  showsNotification?: boolean;
}

interface Fixtures {
  /** Opens the app on a phone of its own: signed in as `email`, or signed out. */
  openApp(email?: string, path?: string): Promise<Page>;
  /** Translates into the project's language. */
  t: TFunction;
  /** Writes screenshots/<language>-<width>/<name>.png once loading has finished. */
  capture(page: Page, name: string, options?: CaptureOptions): Promise<void>;
}

/** Creates an organization that no other test uses. Each entry overrides one dealer's defaults. */
export function createNetwork(dealers: Record<string, unknown>[] = [{}]): Promise<Network> {
  return runScenario("networks", { dealers });
}

async function writeScreenshot(page: Page, path: string, style?: string): Promise<void> {
  await page.screenshot({ path, style });
  const brokenWords = await findBrokenWords(page);
  if (brokenWords.length > 0) {
    console.warn(`${path} wraps inside ${brokenWords.join(", ")}`);
  }
}

export const test = base.extend<TestOptions & Fixtures>({
  language: ["en", { option: true }],
  capturesLargeText: [false, { option: true }],

  openApp: async ({ browser, language }, provide) => {
    const pages: Page[] = [];
    await provide(async (email, path = "") => {
      const session = email && (await runScenario<SignInResult>("sessions", { email, language }));
      const entries = session
        ? { "vitrin.token": session.token, "vitrin.profile.v1": JSON.stringify(session.profile) }
        : {};
      const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
      const context = await browser.newContext({
        storageState: { cookies: [], origins: [{ origin: getPreviewUrl(), localStorage }] },
      });
      const page = await context.newPage();
      pages.push(page);
      await page.goto(`${getPreviewUrl()}/${path}`);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },

  t: async ({ language }, provide) => {
    const resources = { en: { translation: english }, tr: { translation: turkish } };
    await provide(
      await createInstance().init({
        lng: language,
        resources,
        interpolation: { escapeValue: false },
      }),
    );
  },

  capture: async ({ language, viewport, capturesLargeText, t }, provide) => {
    await provide(async (page, name, { isLoading, showsNotification } = {}) => {
      if (!isLoading) {
        const skeletons = page.getByRole("progressbar", { name: t("common.loading") });
        await base.expect(skeletons).toHaveCount(0);
        await waitForImages(page);
      }
      // Sheets and snackbars fade in through inline styles, so wait until their opacity is final.
      await page.waitForFunction(() =>
        [...document.querySelectorAll("[data-testid=modal-surface], [data-testid=snackbar]")].every(
          (element) => getComputedStyle(element).opacity === "1",
        ),
      );
      const directory = `screenshots/${language}-${viewport?.width}`;
      const style = showsNotification ? undefined : HIDDEN_NOTIFICATION_CSS;
      await writeScreenshot(page, `${directory}/${name}.png`, style);
      if (capturesLargeText) {
        await runWithFontScale(page, LARGE_FONT_SCALE, () =>
          writeScreenshot(page, `${directory}-large-text/${name}.png`, style),
        );
      }
    });
  },
});
