import { once } from "node:events";
import type { ContentDetail } from "../../src/api/generated";
import {
  advanceSteps,
  generateVideo,
  pickFiles,
  pressButton,
  readPhoto,
} from "../support/composer";
import { createContent } from "../support/content";
import { getAddresses, runScenario } from "../support/control";
import { createNetwork, expect, test } from "../support/fixtures";
import { captureLoadStates, captureOfflineState } from "../support/loadStates";

const CAPTION =
  "Yeni SUV Kadıköy showroomumuzda! Bu hafta sonu test sürüşüne gelen herkese bedava kahve.\n#testsürüşü #kadıköy";

const LONG_CAPTION = "Hibrit serinin tüm modelleri bu hafta sonu showroomumuzda. ".repeat(20);

test("composer: post", async ({ openApp, capture, t }) => {
  const [{ email }] = (await createNetwork()).dealers;
  const page = await openApp(email, "compose");
  const captionInput = page.getByRole("textbox", { name: t("composer.caption.label") });
  const closeSheet = () =>
    page
      .getByRole("dialog")
      .getByRole("button", { name: t("common.close") })
      .click();
  await page.getByRole("button", { name: t("composer.media.gallery") }).waitFor();
  await capture(page, "composer-1-empty");

  await pickFiles(
    page,
    t,
    ["suv-launch-square", "hybrid-range-square", "trade-in-story"].map((name) => readPhoto(name)),
  );
  await page.getByText(t("composer.status.synced"), { exact: true }).waitFor();
  await capture(page, "composer-1-media");

  await pressButton(page, t("composer.media.add"));
  await capture(page, "composer-1-add-sheet");
  await closeSheet();

  await pressButton(page, "4:5");
  await pressButton(page, t("composer.media.crop"));
  await pressButton(page, t("composer.crop.zoomIn"));
  await page.getByTestId("crop-stage").hover();
  await page.mouse.down();
  await page.mouse.move(300, 300, { steps: 8 });
  await page.mouse.up();
  await capture(page, "composer-1-crop");
  await pressButton(page, t("composer.crop.fit"));
  await capture(page, "composer-1-fit");
  await closeSheet();
  await pressButton(page, "1:1");
  await page.getByText(t("composer.status.synced"), { exact: true }).waitFor();

  await advanceSteps(page, t);
  await captionInput.fill(CAPTION);
  await page.getByTestId("caption-highlight").waitFor();
  await capture(page, "composer-2-caption");

  await captionInput.fill(CAPTION.replace("bedava ", "taze "));
  await advanceSteps(page, t);
  await page.getByRole("radio", { name: t("composer.schedule.later") }).click();
  await capture(page, "composer-3-schedule");
  await page.getByRole("button", { name: `${t("composer.schedule.date")}:` }).click();
  await capture(page, "composer-3-date-sheet");
  await closeSheet();

  await advanceSteps(page, t);
  await expect(page.getByRole("button", { name: t("composer.submit.review") })).toBeEnabled();
  await capture(page, "composer-4-instagram");
  await pressButton(page, "Facebook");
  await page.context().setOffline(true);
  await page.getByText(t("common.offline.actionDisabled")).waitFor();
  await capture(page, "composer-4-facebook-offline");

  await page.context().setOffline(false);
  const failure = new AbortController();
  const failed = once(failure.signal, "abort");
  await page.route("**/submit", (route) => failed.then(() => route.abort()), { times: 1 });
  await pressButton(page, t("composer.submit.review"));
  await capture(page, "composer-4-submitting");
  failure.abort();
  await page.getByText(t("errors.server_unreachable")).waitFor();
  await capture(page, "composer-4-submit-error");
  await pressButton(page, t("composer.submit.review"));
  await page.getByText(t("composer.submit.pending")).waitFor();
  await capture(page, "composer-4-done");
});

test("composer: reel and story", async ({ openApp, capture, t }) => {
  const [{ email }] = (await createNetwork()).dealers;
  const page = await openApp(email, "compose");
  const uploadUrl = `${(await getAddresses()).apiUrl}/media`;
  const name = t("composer.media.video", { number: 1 });
  await page.route(uploadUrl, () => undefined);

  await pressButton(page, t("common.formats.reel"));
  await pickFiles(page, t, [await generateVideo(62)]);
  await capture(page, "composer-5-uploading");
  await pressButton(page, t("composer.upload.cancel", { name }));
  const refusal = { code: "unsupported_video_codec", params: {}, fieldErrors: [] };
  await page.route(uploadUrl, (route) => route.fulfill({ status: 422, json: refusal }));
  await pressButton(page, t("composer.upload.retry", { name }));
  await page.getByText(t("composer.errors.unsupported_video_codec")).scrollIntoViewIfNeeded();
  await capture(page, "composer-5-upload-error");
  await page.unroute(uploadUrl);
  await pressButton(page, t("composer.upload.retry", { name }));
  await advanceSteps(page, t);
  await page
    .getByRole("textbox", { name: t("composer.caption.label") })
    .fill("Hafta sonu test sürüşü");
  await advanceSteps(page, t, 2);
  await expect(page.getByRole("button", { name: t("composer.submit.review") })).toBeEnabled();
  await capture(page, "composer-5-reel");

  await page.getByRole("button", { name: new RegExp(t("composer.steps.media")) }).click();
  await pressButton(page, t("common.formats.story"));
  await advanceSteps(page, t, 3);
  await page.getByRole("button", { name: t("composer.submit.fix") }).waitFor();
  await capture(page, "composer-5-story-error");
});

test("composer: permission and accounts", async ({ openApp, capture, t }) => {
  const [{ email }] = (await createNetwork([{ accountStatus: null }])).dealers;
  const page = await openApp(email, "compose");
  await page.context().grantPermissions([]);

  await page.getByRole("button", { name: t("composer.media.takePhoto") }).click();
  await page.getByText(t("composer.media.denied.camera.title")).waitFor();
  await capture(page, "composer-6-denied");

  await pressButton(page, t("common.formats.story"));
  await advanceSteps(page, t);
  await page
    .getByRole("button", { name: t("composer.platforms.connect") })
    .last()
    .scrollIntoViewIfNeeded();
  await capture(page, "composer-6-not-connected");
});

test("composer: drafts", async ({ openApp, capture, t }) => {
  const [{ id: dealerId, email }] = (await createNetwork()).dealers;
  const emptyPage = await openApp(email, "drafts");
  await emptyPage.getByText(t("composer.drafts.emptyTitle")).waitFor();
  await capture(emptyPage, "composer-7-drafts-empty");

  const draftCaption =
    "Kış bakımında randevular açıldı, lastik değişimi ve kontrol bu hafta bizden";
  const draft = { dealerId, state: "draft", minutesAhead: null, artwork: ["winter-service"] };
  await runScenario("content", { ...draft, caption: draftCaption });
  const pending = await runScenario<ContentDetail>("content", {
    dealerId,
    state: "pending",
    caption: "Yeni SUV",
  });
  const page = await openApp(email, `compose/${pending.id}`);
  await page.getByText(t("composer.editingSubmitted")).waitFor();
  await capture(page, "composer-7-editing");

  await advanceSteps(page, t);
  await page
    .getByRole("textbox", { name: t("composer.caption.label") })
    .fill("Yeni SUV bu hafta sonu showroomda");
  await pressButton(page, t("common.close"));
  await pressButton(page, t("tabs.Create"));
  await page.getByRole("button", { name: t("composer.drafts.title") }).click();
  await page.getByText("Kış bakımında").waitFor();
  await capture(page, "composer-7-drafts");

  await pressButton(page, t("composer.drafts.delete", { title: draftCaption }));
  await capture(page, "composer-7-drafts-delete");
  await pressButton(page, t("common.delete"));
  await page.getByText(t("composer.drafts.deleted")).waitFor();
  await page.getByText(draftCaption).waitFor({ state: "hidden" });
  await capture(page, "composer-7-drafts-deleted");
  await captureOfflineState({ page, capture, t }, "composer-7-drafts");

  await captureLoadStates({ page: emptyPage, capture, t }, /\/content\?/, "composer-7-drafts");
});

test("composer: long values and offline import", async ({ openApp, capture, t }) => {
  const name = "Kahramanmaraş Onikişubat Otomotiv Sanayi ve Ticaret Anonim Şirketi";
  const [{ email }] = (await createNetwork([{ name }])).dealers;
  const page = await openApp(email, "compose");
  const captionInput = page.getByRole("textbox", { name: t("composer.caption.label") });
  const brokenPhoto = { ...readPhoto(), buffer: Buffer.from("not an image") };
  await page.getByRole("button", { name: t("composer.media.gallery") }).waitFor();
  await page.context().setOffline(true);
  await pickFiles(page, t, [readPhoto(), brokenPhoto]);
  await capture(page, "composer-9-offline-import-error");

  await page.context().setOffline(false);
  await advanceSteps(page, t);
  await captionInput.fill(LONG_CAPTION.repeat(2));
  await page.getByRole("checkbox").last().scrollIntoViewIfNeeded();
  await capture(page, "composer-9-caption-too-long");

  await captionInput.fill(LONG_CAPTION);
  await advanceSteps(page, t);
  await capture(page, "composer-9-publish-now");
  await advanceSteps(page, t);
  await expect(page.getByRole("button", { name: t("composer.submit.review") })).toBeEnabled();
  await capture(page, "composer-9-long-preview");
});

test("composer: loading, failed and locked item", async ({ openApp, capture, t }) => {
  const [dealer] = (await createNetwork()).dealers;
  const { id } = await createContent(dealer.id, { state: "published" });
  const page = await openApp(dealer.email, `compose/${id}`);
  await page.getByText(t("composer.notEditable.title")).waitFor();
  await capture(page, "composer-8-not-editable");

  await captureLoadStates({ page, capture, t }, `**/content/${id}`, "composer-8");
});
