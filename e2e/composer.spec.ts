import type { Page } from "@playwright/test";
import type { TFunction } from "i18next";
import type { ContentDetail, ContentPage } from "../src/api/generated";
import { advanceSteps, generateVideo, pickFiles, pressButton, readPhoto } from "./support/composer";
import { callApi, controlMeta, getAddresses, getPreviewUrl, runScenario } from "./support/control";
import { createNetwork, expect, test } from "./support/fixtures";
import { signInWithCode } from "./support/signIn";

async function listContent(email: string): Promise<ContentDetail[]> {
  const { items } = await callApi<ContentPage>(email, "GET", "/content");
  return Promise.all(items.map(({ id }) => callApi<ContentDetail>(email, "GET", `/content/${id}`)));
}

async function writePhotoPost(page: Page, t: TFunction, caption: string): Promise<void> {
  await pickFiles(page, t, [readPhoto()]);
  await advanceSteps(page, t);
  await page.getByRole("textbox", { name: "Caption" }).fill(caption);
}

test("acceptance 2: a submitted post is pending and the manager is notified", async ({
  openApp,
  t,
}) => {
  const network = await createNetwork();
  const [{ email }] = network.dealers;
  const page = await openApp(email);

  await pressButton(page, "Create");
  await writePhotoPost(page, t, "Yeni SUV showroomda");
  await advanceSteps(page, t, 2);
  await pressButton(page, "Submit for approval");

  await expect(page.getByText("Sent to headquarters for approval")).toBeVisible();
  expect(await listContent(email)).toMatchObject([
    { state: "pending", caption: "Yeni SUV showroomda" },
  ]);
  const managerPage = await openApp(network.managerEmail);
  await managerPage.getByRole("tab", { name: "Inbox" }).click();
  await expect(
    managerPage.getByRole("button", { name: /Unread.*Yeni SUV showroomda/ }),
  ).toBeVisible();
});

test("acceptance 5: a reel of 120 seconds is refused with the 90 second limit", async ({
  openApp,
  t,
}) => {
  const [{ email }] = (await createNetwork()).dealers;
  const page = await openApp(email, "compose");

  await pressButton(page, "Reel");
  await pickFiles(page, t, [await generateVideo(120)]);
  await advanceSteps(page, t, 3);

  await expect(page.getByRole("alert")).toContainText("at most 90 seconds");
  await expect(page.getByRole("button", { name: "Submit for approval" })).toBeDisabled();
});

test("acceptance 10: an offline draft is saved, cannot be submitted, and syncs once", async ({
  openApp,
  t,
}) => {
  const [{ email }] = (await createNetwork()).dealers;
  const page = await openApp(email, "compose");
  await page.getByRole("button", { name: "Choose from gallery" }).waitFor();
  await page.context().setOffline(true);

  await writePhotoPost(page, t, "Kış bakımı başladı");
  await advanceSteps(page, t, 2);

  await expect(page.getByText("On this phone", { exact: true })).toBeVisible();
  await expect(page.getByRole("button", { name: "Submit for approval" })).toBeDisabled();
  expect(await listContent(email)).toEqual([]);

  await page.context().setOffline(false);

  await expect(page.getByText("Saved", { exact: true })).toBeVisible();
  expect(await listContent(email)).toMatchObject([
    { state: "draft", caption: "Kış bakımı başladı", media: [{ kind: "image" }] },
  ]);
});

test("acceptance 11: a banned word is highlighted and blocks the submission", async ({
  openApp,
  t,
}) => {
  const [{ email }] = (await createNetwork()).dealers;
  const page = await openApp(email, "compose");

  await writePhotoPost(page, t, "🚗 Test sürüşüne BEDAVA kahve");

  await expect(page.getByTestId("caption-highlight")).toHaveText("BEDAVA");
  await expect(page.getByRole("alert")).toContainText("brand rules: BEDAVA");
  await expect(page.getByRole("button", { name: "Next" })).toBeDisabled();
});

test("a draft and its photo survive a restart without a server", async ({ openApp, t }) => {
  const [{ email }] = (await createNetwork()).dealers;
  const page = await openApp(email, "compose");
  await page.route(`${(await getAddresses()).apiUrl}/**`, (route) => route.abort());
  await writePhotoPost(page, t, "Takas haftası");

  await page.goto(`${getPreviewUrl()}/drafts`);
  await expect(page.getByText("Takas haftası")).toBeVisible();
  await page.unrouteAll();
  await page.reload();

  await expect
    .poll(() => listContent(email))
    .toMatchObject([{ caption: "Takas haftası", media: [{ width: 1080, height: 1080 }] }]);
});

test("a second user on the same phone sees nothing of the first", async ({ openApp, t }) => {
  const [first, second] = (await createNetwork([{}, { name: "Bornova Oto" }])).dealers;
  const page = await openApp(first.email, "compose");
  const { apiUrl } = await getAddresses();
  await page.route(`${apiUrl}/media`, (route) => route.abort());
  await writePhotoPost(page, t, "Gizli kampanya");
  // A revoked session ends with a 401, which leaves the first user's draft in storage.
  const token = await page.evaluate(() => localStorage.getItem("vitrin.token"));
  await fetch(`${apiUrl}/auth/signout`, {
    method: "POST",
    headers: { Authorization: `Bearer ${token}` },
  });
  await page.goto(getPreviewUrl());
  await page.getByLabel("Work email").waitFor();
  await page.unrouteAll();

  await signInWithCode(page, t, second.email);
  await pressButton(page, "Not now");
  await page.getByRole("tab", { name: "Home" }).waitFor();
  await page.goto(`${getPreviewUrl()}/drafts`);

  await expect(page.getByText("No drafts")).toBeVisible();
  expect(await listContent(second.email)).toEqual([]);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).toContain("Gizli kampanya");
});

for (const format of ["story", "reel"]) {
  test(`a video ${format} reaches Facebook and Instagram once`, async ({ openApp, t }) => {
    const network = await createNetwork([{ requiresApproval: false }]);
    const [{ email, pageId, instagramId }] = network.dealers;
    const page = await openApp(email, "compose");

    await pressButton(page, t(`common.formats.${format as "story" | "reel"}`));
    await pickFiles(page, t, [await generateVideo(4)]);
    await advanceSteps(page, t, 3);
    await pressButton(page, "Publish now");
    await page.getByText("Publishing now").waitFor();

    await expect(async () => {
      // Skips the waits between the checks of Meta's video processing.
      await runScenario("content/advance", { organizationId: network.organizationId, minutes: 1 });
      expect(await listContent(email)).toMatchObject([{ state: "published" }]);
    }).toPass({ timeout: 60_000 });
    expect(await controlMeta(`objects?kind=facebook_post&parent_id=${pageId}`)).toMatchObject([
      { fields: { format } },
    ]);
    expect(
      await controlMeta(`objects?kind=instagram_media&parent_id=${instagramId}`),
    ).toMatchObject([{ fields: { format } }]);
  });
}
