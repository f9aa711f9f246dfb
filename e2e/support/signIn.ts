import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { listMail } from "./control";

/** Ends on the passkey offer, if this is the user's first sign-in on the phone. */
export async function signInWithCode(page: Page, t: TFunction, email: string): Promise<void> {
  await page.getByLabel(t("auth.email")).fill(email);
  await page.getByRole("button", { name: t("auth.sendCode") }).click();
  await page.getByLabel(t("auth.code")).waitFor();
  const mail = (await listMail(email)).findLast(({ body }) => /\b\d{6}\b/.test(body));
  await page.getByLabel(t("auth.code")).fill(mail!.body.match(/\b\d{6}\b/)![0]);
}
