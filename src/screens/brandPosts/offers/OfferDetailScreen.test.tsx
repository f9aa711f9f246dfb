import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { buildOffer, buildSuspension } from "../../../../test/factories/brandPosts";
import { buildContentSummary } from "../../../../test/factories/content";
import { renderScreen, setOnline } from "../../../../test/render";
import { serveError, serveRoute } from "../../../../test/server";
import type { SuspensionSummary } from "../../../api/generated";
import { OfferDetailScreen } from "./OfferDetailScreen";

function renderOffer(offer = buildOffer(), suspensions: SuspensionSummary[] = []) {
  serveRoute("get", "/offers/post-1", offer);
  serveRoute("get", "/suspensions/active", { items: suspensions });
  serveRoute("get", "/content/limits", { maxScheduleDays: 75 });
  return renderScreen(<OfferDetailScreen route={{ params: { brandPostId: "post-1" } }} />);
}

afterEach(() => jest.useRealTimers());

test("Edit opens the offer's draft in the composer", async () => {
  serveRoute("post", "/offers/post-1/draft", buildContentSummary({ id: "draft-1" }));
  const { onNavigate } = renderOffer();

  await userEvent.press(await screen.findByRole("button", { name: "Edit" }));

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith(
      expect.objectContaining({ name: "Composer", params: { contentId: "draft-1" } }),
    ),
  );
});

test("a refused time is explained in the schedule sheet", async () => {
  serveError("post", "/offers/post-1/submit", 422, {
    fieldErrors: [{ field: "scheduledLocalTime", code: "after_offer_expiry", params: {} }],
  });
  renderOffer();

  await userEvent.press(await screen.findByRole("button", { name: "Schedule" }));
  await userEvent.press(screen.getAllByRole("button", { name: "Schedule" }).at(-1)!);

  expect(await screen.findByText("Choose a time before the offer expires.")).toBeOnTheScreen();
});

test.each([
  ["2027-01-12T21:30:00Z", "2027-01-13", "2027-01-13T02:00:00"],
  ["2027-01-12T21:30:00Z", null, "2027-01-14T10:00:00"],
  ["2027-01-13T19:30:00Z", "2027-01-13", "2027-01-13T23:59:00"],
])("at %s, an offer until %s suggests %s in Istanbul", async (now, expiresOn, expectedTime) => {
  jest.useFakeTimers({ now: new Date(now), advanceTimers: true });
  const requests = serveRoute("post", "/offers/post-1/submit");
  renderOffer(buildOffer({ expiresOn }));

  await userEvent.press(await screen.findByRole("button", { name: "Schedule" }));
  await userEvent.press(screen.getAllByRole("button", { name: "Schedule" }).at(-1)!);

  await waitFor(() => expect(requests[0]?.body).toEqual({ scheduledLocalTime: expectedTime }));
});

test("a blocked offer shows its reason in place of the actions", async () => {
  renderOffer(
    buildOffer({ blocker: { field: "caption", code: "missing_dealer_phone", params: {} } }),
  );

  expect(await screen.findByText(/phone number is missing/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Publish now" })).toBeNull();
});

test("a suspension shows its reason and disables only Publish now", async () => {
  renderOffer(buildOffer(), [buildSuspension()]);

  await screen.findByText(/National mourning/);

  expect(await screen.findByRole("button", { name: "Publish now" })).toBeDisabled();
  expect(screen.getByRole("button", { name: "Edit" })).toBeEnabled();
});

test("publishing is disabled while offline", async () => {
  renderOffer();
  await screen.findByRole("button", { name: "Publish now" });

  setOnline(false);

  expect(screen.getByRole("button", { name: "Publish now" })).toBeDisabled();
});
