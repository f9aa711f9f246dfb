import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { mockBackButton } from "../../../test/backButton";
import { buildAd } from "../../../test/factories/ads";
import { buildContentSummary } from "../../../test/factories/content";
import { buildManagerProfile } from "../../../test/factories/profiles";
import { renderScreen, setOnline } from "../../../test/render";
import { serveError, serveNetworkFailure, serveRoute } from "../../../test/server";
import type { ApprovalEntry, ApprovalPage } from "../../api/generated";
import { ApprovalsScreen } from "./ApprovalsScreen";

function buildEntry(version: number, caption: string): ApprovalEntry {
  const content = { ...buildContentSummary({ state: "pending", version }), caption, media: [] };
  return {
    id: "approval-1",
    dealer: content.dealer,
    subjectType: "content",
    subjectId: content.id,
    submittedAt: "2027-01-11T09:00:00Z",
    decision: "pending",
    reviewerName: null,
    comment: null,
    decidedAt: null,
    content,
    ad: null,
    bannedWords: [],
  };
}

function serveQueue(...items: ApprovalEntry[]): void {
  serveRoute<ApprovalPage>("get", "/approvals", { items, nextCursor: null });
}

async function renderQueue() {
  serveQueue(buildEntry(2, "First caption"));
  serveRoute("get", "/approvals/counts", { content: 1, ad: 0 });
  const result = renderScreen(<ApprovalsScreen />, { profile: buildManagerProfile() });
  await screen.findByText("First caption");
  return result;
}

async function pressButton(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole("button", { name }));
}

async function rejectForLogo(): Promise<void> {
  await pressButton("Reject");
  await pressButton("Logo");
  await pressButton("Reject and notify");
}

test("a common reason is sent as the comment, with the version that was shown", async () => {
  const requests = serveRoute("patch", "/approvals/:id", buildEntry(3, ""));
  await renderQueue();

  await rejectForLogo();

  await waitFor(() =>
    expect(requests[0]?.body).toEqual({
      version: 2,
      decision: "rejected",
      comment: "Please use the current logo.",
    }),
  );
});

test("a network failure keeps the comment", async () => {
  serveNetworkFailure("patch", "/approvals/:id");
  await renderQueue();

  await rejectForLogo();

  await screen.findByText(/could not be reached/);
  expect(screen.getByLabelText("Comment")).toHaveDisplayValue("Please use the current logo.");
});

test("a conflict shows the current item", async () => {
  serveError("patch", "/approvals/:id", 409, { code: "stale_version" });
  await renderQueue();
  serveQueue(buildEntry(3, "Edited caption"));

  await pressButton("Approve");

  expect(await screen.findByText("Edited caption")).toBeVisible();
  expect(screen.getByText(/Someone changed this/)).toBeOnTheScreen();
});

test("an item that is edited after its selection is deselected", async () => {
  const { queryClient } = await renderQueue();
  await pressButton("Select");
  fireEvent.press(screen.getByRole("checkbox"));
  await screen.findByText("1 selected");

  serveQueue(buildEntry(3, "Edited caption"));
  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByText("0 selected")).toBeVisible();
});

test("an ad is not approved before a confirmation", async () => {
  const requests = serveRoute("patch", "/approvals/:id");
  const { queryClient } = await renderQueue();
  serveQueue({
    ...buildEntry(2, ""),
    subjectType: "ad",
    content: null,
    ad: buildAd({ text: "Ad text" }),
  });
  await act(() => queryClient.invalidateQueries());
  await screen.findByText("Ad text");

  await pressButton("Approve");

  expect(await screen.findByText("Approve this ad?")).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test("an empty queue leads to the past decisions", async () => {
  serveQueue();
  serveRoute("get", "/approvals/counts", { content: 0, ad: 0 });
  renderScreen(<ApprovalsScreen />, { profile: buildManagerProfile() });

  await pressButton("See past decisions");

  expect(await screen.findByText("No decisions yet")).toBeVisible();
});

test("decisions are disabled offline", async () => {
  await renderQueue();

  setOnline(false);

  expect(screen.getByRole("button", { name: "Approve" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Reject" })).toBeDisabled();
});

test("Android's back button ends the selection", async () => {
  const pressBackButton = mockBackButton();
  await renderQueue();
  await pressButton("Select");

  pressBackButton();

  expect(screen.queryByRole("checkbox")).toBeNull();
});
