import { once } from "node:events";
import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";

interface Context {
  page: Page;
  t: TFunction;
  capture(page: Page, name: string, options?: { isLoading?: boolean }): Promise<void>;
}

export async function reloadWithoutCache(page: Page): Promise<void> {
  await page.addInitScript(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith("vitrin.cache"))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await page.reload();
}

/** Passes the server's responses from `url` through `transform`. */
export async function patchResponse<Body>(
  page: Page,
  url: RegExp,
  transform: (body: Body) => Body,
): Promise<void> {
  await page.route(url, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transform(await response.json()) });
  });
}

/** Captures the screen while its request to `url` is pending, and again after it has failed. */
export async function captureLoadStates(
  { page, capture, t }: Context,
  url: string | RegExp,
  name: string,
  openScreen?: () => Promise<void>,
): Promise<void> {
  const failure = new AbortController();
  const failed = once(failure.signal, "abort");
  await page.route(url, (route) => failed.then(() => route.abort()));
  await reloadWithoutCache(page);
  await openScreen?.();
  await page
    .getByRole("progressbar", { name: t("common.loading") })
    .last()
    .waitFor();
  await capture(page, `${name}-loading`, { isLoading: true });

  failure.abort();
  await page.getByText(t("common.loadFailed")).waitFor();
  await capture(page, `${name}-error`);
}
