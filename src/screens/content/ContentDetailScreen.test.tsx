import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { buildContentSummary } from "../../../test/factories/content";
import { buildManagerProfile } from "../../../test/factories/profiles";
import { renderScreen, setOnline } from "../../../test/render";
import { serveError, servePendingRequest, serveRoute } from "../../../test/server";
import type {
  ContentDetail,
  ContentMetrics,
  ContentPublication,
  Profile,
} from "../../api/generated";
import { ContentDetailScreen } from "./ContentDetailScreen";

const PUBLISHED: ContentPublication = {
  platform: "facebook",
  state: "published",
  externalPostId: "1_2",
  permalink: "https://www.facebook.com/1/posts/2",
  publishedTime: null,
  failureCode: null,
  failureMessage: null,
  replacementId: null,
};
const REFUSED: ContentPublication = {
  ...PUBLISHED,
  platform: "instagram",
  state: "failed",
  permalink: null,
  failureCode: "meta_refused",
  failureMessage: "The photo could not be downloaded.",
};

function renderDetail(overrides: Partial<ContentDetail>, profile?: Profile) {
  const summary = buildContentSummary();
  const values = { reach: 0, impressions: 0, engagements: 0, clicks: 0, engagementRate: null };
  const pulledAt = "2027-01-12T10:00:00Z";
  serveRoute<ContentMetrics>("get", "/metrics/content/:id", {
    platforms: [{ ...values, platform: "facebook", pulledAt }],
    total: values,
    pulledAt,
  });
  serveRoute<ContentDetail>("get", "/content/:id", {
    ...summary,
    caption: summary.title,
    media: [],
    bannedWords: [],
    accounts: [],
    publications: [],
    history: [],
    actions: ["edit", "withdraw", "reschedule"],
    requiresApproval: true,
    pendingApprovalId: null,
    authorName: null,
    createdTime: summary.scheduledTime!,
    updatedAt: pulledAt,
    ...overrides,
  });
  serveRoute("get", "/content/limits", { maxScheduleDays: 75 });
  return renderScreen(<ContentDetailScreen route={{ params: { contentId: summary.id } }} />, {
    profile,
  });
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole("button", { name }));
}

afterEach(() => jest.useRealTimers());

test("a partial failure shows Meta's message and retries that platform", async () => {
  const requests = serveRoute("post", "/content/:id/retry");
  renderDetail({
    state: "failed",
    version: 6,
    actions: ["retry"],
    publications: [PUBLISHED, REFUSED],
  });

  await pressButton("Retry on Instagram");

  expect(screen.getByText(/The photo could not be downloaded/)).toBeVisible();
  await waitFor(() => expect(requests[0]?.body).toEqual({ version: 6 }));
});

test("a failed platform that a duplicate has taken over offers that duplicate", async () => {
  const publications = [{ ...REFUSED, replacementId: "copy-1" }];

  renderDetail({ state: "failed", actions: ["delete"], publications });

  expect(await screen.findByRole("button", { name: "Open the duplicate" })).toBeVisible();
});

test("an unconfirmed post is published again only after a warning", async () => {
  const requests = serveRoute("post", "/content/:id/resolve");
  renderDetail({
    state: "failed",
    actions: ["retry"],
    publications: [{ ...REFUSED, failureCode: "could_not_confirm" }],
  });

  await pressButton("It is not there");
  await screen.findByText(/it may appear twice/);
  expect(requests).toEqual([]);
  await pressButton("Publish again");

  await waitFor(() =>
    expect(requests[0]?.body).toEqual({
      version: 1,
      platform: "instagram",
      resolution: "publish_again",
    }),
  );
});

test("a post with no reach has no engagement rate", async () => {
  renderDetail({ state: "published", publications: [PUBLISHED] });

  await screen.findByLabelText("Reach: 0");

  expect(screen.getByLabelText("Rate: —")).toBeVisible();
});

test("a published post links to the platform", async () => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  renderDetail({ state: "published", publications: [PUBLISHED] });

  await pressButton("Open on Facebook");

  expect(openUrl).toHaveBeenCalledWith(PUBLISHED.permalink);
});

test("Promote opens Quick Ad with the post", async () => {
  const { onNavigate } = renderDetail({ state: "published", actions: ["promote"] });

  await pressButton("Promote");

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: "QuickAd", params: { contentId: "content-1" } }),
  );
});

test("a refused time stays in the reschedule sheet with its reason", async () => {
  const fieldErrors = [
    { field: "scheduledLocalTime", code: "schedule_too_soon", params: { limit: 10 } },
  ];
  serveError("post", "/content/:id/reschedule", 422, { fieldErrors });
  renderDetail({});

  await pressButton("Reschedule");
  await pressButton("Save and send for approval");

  expect(await screen.findByText("Choose a time at least 10 minutes from now.")).toBeOnTheScreen();
});

test("the footer shows the progress of an action from the menu", async () => {
  const failDuplication = servePendingRequest("post", "/content/:id/duplicate");
  renderDetail({ actions: ["edit", "duplicate"] });
  await pressButton("More actions");

  fireEvent.press(await screen.findByText("Duplicate"));

  expect(await screen.findByRole("button", { name: "Duplicate", busy: true })).toBeOnTheScreen();
  failDuplication();
  await screen.findByRole("button", { name: "Edit" });
});

test("a dated draft says that it will not go out", async () => {
  renderDetail({ state: "draft", actions: ["edit", "submit", "reschedule"] });

  expect(await screen.findByText(/does not go out until you submit it/)).toBeVisible();
});

test("actions are disabled offline", async () => {
  renderDetail({ state: "approved", actions: ["publish_now"] });
  const button = await screen.findByRole("button", { name: "Publish now" });

  setOnline(false);

  expect(button).toBeDisabled();
});

test("a reviewer cannot approve a caption with a banned word", async () => {
  const bannedWords = [{ bannedWord: "yeni", start: 0, end: 4 }];
  renderDetail(
    { state: "pending", actions: [], pendingApprovalId: "approval-1", bannedWords },
    buildManagerProfile(),
  );

  expect(await screen.findByRole("button", { name: "Approve" })).toBeDisabled();
});

test("the age of the metrics advances while the screen stays open", async () => {
  jest.useFakeTimers({ now: new Date("2027-01-12T10:04:00Z"), advanceTimers: true });
  renderDetail({ state: "published", publications: [PUBLISHED] });
  await screen.findByText(/4 min ago/);

  act(() => jest.advanceTimersByTime(60_000));

  expect(screen.getByText(/5 min ago/)).toBeVisible();
});

test("a post that may be live is labelled as unconfirmed", async () => {
  renderDetail({
    state: "failed",
    publications: [{ ...REFUSED, failureCode: "could_not_confirm" }],
  });

  expect(await screen.findByText("Unconfirmed")).toBeOnTheScreen();
});
