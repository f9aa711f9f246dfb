import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { getPreviewUrl } from "./control";

// Chromium encodes a canvas in idle time, which takes seconds per photo on a busy machine.
const IMPORT_TIMEOUT_MS = 60_000;

export interface UploadFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** `name` is a file in dev/media without its extension. */
export function readPhoto(name = "suv-launch-square"): UploadFile {
  return {
    name: `${name}.jpg`,
    mimeType: "image/jpeg",
    buffer: readFileSync(`dev/media/${name}.jpg`),
  };
}

export async function generateVideo(seconds: number): Promise<UploadFile> {
  const response = await fetch(`${getPreviewUrl()}/scenarios/media/video?seconds=${seconds}`);
  return {
    name: "video.mp4",
    mimeType: "video/mp4",
    buffer: Buffer.from(await response.arrayBuffer()),
  };
}

export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name, exact: true }).click();
}

export async function pickFiles(page: Page, t: TFunction, files: UploadFile[]): Promise<void> {
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: t("composer.media.gallery") }).click();
  await (await chooser).setFiles(files);
  await page
    .getByRole("button", { name: t("composer.media.remove") })
    .waitFor({ timeout: IMPORT_TIMEOUT_MS });
}

export async function advanceSteps(page: Page, t: TFunction, stepCount = 1): Promise<void> {
  for (let index = 0; index < stepCount; index += 1) {
    await pressButton(page, t("common.next"));
  }
}
