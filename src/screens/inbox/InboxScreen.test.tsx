import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createScriptedPushGateway } from "../../../dev/services/scriptedPushGateway";
import { buildManagerProfile } from "../../../test/factories/profiles";
import { renderScreen } from "../../../test/render";
import { serveNetworkFailure, serveRoute } from "../../../test/server";
import type { InboxNotification, NotificationPage } from "../../api/generated";
import { registerOpenSheet } from "../../stores/feedback";
import { selectRegion } from "../../stores/region";
import { InboxScreen } from "./InboxScreen";
import { NotificationListener } from "./NotificationListener";

function serveInbox(...overrides: Partial<InboxNotification>[]) {
  const items = overrides.map((values, index) => ({
    id: `notification-${index}`,
    type: "approval" as const,
    code: "content_rejected" as const,
    subjectId: "content-1",
    params: {
      title: "Yeni SUV",
      format: "reel",
      dealerName: "Gebze Plaza",
      comment: "Use the new logo.",
    },
    read: false,
    createdAt: new Date().toISOString(),
    ...values,
  }));
  serveRoute<NotificationPage>("get", "/notifications", { items, nextCursor: null });
  serveRoute("get", "/notifications/unread-count", { count: items.length });
  return serveRoute("patch", "/notifications/:id");
}

afterEach(() => jest.useRealTimers());

test("a notification opens its subject", async () => {
  serveInbox({});
  const { onNavigate } = renderScreen(<InboxScreen />);

  fireEvent.press(await screen.findByRole("button", { name: /Reel rejected/ }));

  expect(onNavigate).toHaveBeenCalledWith(
    expect.objectContaining({ name: "ContentDetail", params: { contentId: "content-1" } }),
  );
});

test("opening a notification marks it read", async () => {
  const updates = serveInbox({});
  renderScreen(<InboxScreen />);

  fireEvent.press(await screen.findByRole("button", { name: /Reel rejected/ }));

  await waitFor(() => expect(updates.map(({ body }) => body)).toEqual([{ read: true }]));
});

test("headquarters sees which dealer a notification is about", async () => {
  serveInbox({ code: "content_submitted" });

  renderScreen(<InboxScreen />, { profile: buildManagerProfile() });

  expect(await screen.findByText("Gebze Plaza")).toBeVisible();
});

test("the selected region scopes the list", async () => {
  serveInbox();
  const requests = serveRoute("get", "/notifications", { items: [], nextCursor: null });
  selectRegion("region-2");

  renderScreen(<InboxScreen />, { profile: buildManagerProfile() });

  await waitFor(() => expect(requests[0]?.query.regionId).toBe("region-2"));
});

test("marking all read applies to the selected region", async () => {
  serveInbox({});
  const requests = serveRoute("post", "/notifications/read-all");
  selectRegion("region-2");
  renderScreen(<InboxScreen />, { profile: buildManagerProfile() });

  fireEvent.press(await screen.findByRole("button", { name: "Mark all read" }));

  await waitFor(() => expect(requests[0]?.query.regionId).toBe("region-2"));
});

test("an empty inbox says what will appear", async () => {
  serveInbox();

  renderScreen(<InboxScreen />);

  expect(await screen.findByText("You are all caught up")).toBeVisible();
});

test("an unreachable server shows the retry banner", async () => {
  serveNetworkFailure("get", "/notifications*");

  renderScreen(<InboxScreen />);

  expect(await screen.findByText(/Vitrin is not responding/)).toBeVisible();
});

test("a pushed notification shows a snackbar", () => {
  jest.useFakeTimers();
  const pushGateway = createScriptedPushGateway();
  renderScreen(<NotificationListener />, { services: { pushGateway } });
  pushGateway.register("token");

  act(() => jest.advanceTimersByTime(6000));

  expect(screen.getByText("Post approved")).toBeOnTheScreen();
});

test("a pushed notification does not cover an open sheet", () => {
  jest.useFakeTimers();
  const pushGateway = createScriptedPushGateway();
  registerOpenSheet();
  renderScreen(<NotificationListener />, { services: { pushGateway } });
  pushGateway.register("token");

  act(() => jest.advanceTimersByTime(6000));

  expect(screen.queryByText("Post approved")).toBeNull();
});
