import { once } from "node:events";
import type { Locator, Page, Route } from "@playwright/test";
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

export async function waitForImages(page: Page): Promise<void> {
  // A lazy image on a covered screen or far below the viewport never loads.
  await page.waitForFunction(() =>
    [...document.images].every(
      (image) =>
        image.complete ||
        !image.checkVisibility() ||
        image.getBoundingClientRect().top > innerHeight,
    ),
  );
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

/** Holds the requests to `url` until the returned function passes them to `handleRoute`. */
async function holdRequests(
  page: Page,
  url: string | RegExp,
  handleRoute: (route: Route) => Promise<void>,
): Promise<() => void> {
  const controller = new AbortController();
  const released = once(controller.signal, "abort");
  await page.route(url, (route) => released.then(() => handleRoute(route)));
  return () => controller.abort();
}

/** Captures the screen while its request to `url` is pending, and again after it has failed. */
export async function captureLoadStates(
  { page, capture, t }: Context,
  url: string | RegExp,
  name: string,
  openScreen?: () => Promise<void>,
): Promise<void> {
  const failRequests = await holdRequests(page, url, (route) => route.abort());
  await reloadWithoutCache(page);
  await openScreen?.();
  await page
    .getByRole("progressbar", { name: t("common.loading") })
    .last()
    .waitFor();
  await capture(page, `${name}-loading`, { isLoading: true });

  failRequests();
  await page.getByText(t("common.loadFailed")).filter({ visible: true }).waitFor();
  await capture(page, `${name}-error`);
}

/** Presses `button` and captures the screen while the request to `url` that it sends is pending. */
export async function captureWorkingState(
  { page, capture }: Context,
  url: string | RegExp,
  name: string,
  button: Locator,
): Promise<void> {
  const sendRequests = await holdRequests(page, url, (route) => route.fallback());
  await button.click();
  await page.locator("button[aria-busy=true]").waitFor();
  await capture(page, `${name}-working`);
  sendRequests();
}

/** Leaves the page offline. */
export async function captureOfflineState(
  { page, capture, t }: Context,
  name: string,
): Promise<void> {
  await waitForImages(page);
  await page.context().setOffline(true);
  await page
    .getByText(`${t("common.offline.title")}.`)
    .filter({ visible: true })
    .last()
    .waitFor();
  await page.getByTestId("snackbar").waitFor({ state: "detached" });
  await capture(page, `${name}-offline`);
}
