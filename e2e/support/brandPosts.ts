import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";
import { pickFiles, pressButton, readPhoto } from "./composer";
import { controlMeta } from "./control";
import type { Network } from "./fixtures";

type Dealer = Network["dealers"][number];

/** Opens the form from the list of brand posts and fills in its first step. */
export async function fillMediaStep(page: Page, t: TFunction, title: string): Promise<void> {
  await pressButton(page, t("brandPosts.create"));
  await page.getByRole("textbox", { name: t("brandPosts.form.name") }).fill(title);
  await pickFiles(page, t, [readPhoto("test-drive-square")]);
}

/** The captions that the fake Meta server has published on the dealer's Page and Instagram. */
export async function listPublishedCaptions(dealer: Dealer): Promise<string[]> {
  type Post = { fields: { message?: string; caption?: string } };
  const posts = await Promise.all([
    controlMeta<Post[]>(`objects?kind=facebook_post&parent_id=${dealer.pageId}`),
    controlMeta<Post[]>(`objects?kind=instagram_media&parent_id=${dealer.instagramId}`),
  ]);
  return posts.flat().map(({ fields }) => fields.message ?? fields.caption ?? "");
}
