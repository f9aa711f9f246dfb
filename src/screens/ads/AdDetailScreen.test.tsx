import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { buildAd } from "../../../test/factories/ads";
import { buildDealerProfile, buildManagerProfile } from "../../../test/factories/profiles";
import { renderScreen } from "../../../test/render";
import { serveRoute } from "../../../test/server";
import type { Ad, AdLeadPage } from "../../api/generated";
import { AdDetailScreen } from "./AdDetailScreen";

const leadAd = buildAd({ objective: "leads", leadCount: 1, costPerLead: "250.00" });

function renderAd(ad: Ad, profile = buildDealerProfile()) {
  serveRoute("get", "/ads/ad-1", ad);
  renderScreen(<AdDetailScreen route={{ params: { adId: "ad-1" } }} />, { profile });
}

test("a disapproved ad shows Meta's reason and the next step", async () => {
  renderAd(buildAd({ state: "failed", problem: { code: "disapproved", message: "Misleading." } }));

  expect(await screen.findByText(/Misleading\./)).toBeVisible();
  expect(screen.getByRole("button", { name: "Use for a new ad" })).toBeEnabled();
});

test("headquarters sees the cost per lead and no list of leads", async () => {
  renderAd(leadAd, buildManagerProfile());

  expect(await screen.findByLabelText("Cost per lead: ₺250")).toBeVisible();
  expect(screen.queryByRole("tab")).toBeNull();
});

test.each<[string, Partial<Ad>]>([
  ["a pending ad", { state: "pending" }],
  ["a budget increase", { requestedDailyBudget: "200.00", requestedTotalBudget: "2000.00" }],
])("headquarters approves %s from its detail", async (_, overrides) => {
  const ad = buildAd({ version: 3, ...overrides });
  const entry = { id: "approval-1", subjectId: ad.id, bannedWords: [] };
  serveRoute("get", "/approvals", { items: [entry], nextCursor: null });
  const requests = serveRoute("patch", "/approvals/approval-1", entry);
  renderAd(ad, buildManagerProfile());

  fireEvent.press(await screen.findByRole("button", { name: "Approve" }));
  await screen.findByText("Approve this ad?");
  fireEvent.press(screen.getAllByRole("button", { name: "Approve" }).at(-1)!);

  await waitFor(() => expect(requests[0]?.body).toEqual({ version: 3, decision: "approved" }));
});

test.each([
  ["Call Ayşe", "tel:+905550100001"],
  ["Email Ayşe", "mailto:a%3Fcc%3Db@example.com"],
])("%s opens only the lead's address", async (name, expectedUrl) => {
  const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
  const contact = { fullName: "Ayşe", phone: "+90 (555) 010 00 01", email: "a?cc=b@example.com" };
  serveRoute<AdLeadPage>("get", "/ads/ad-1/leads", {
    items: [{ ...contact, id: "lead-1", submittedAt: "2027-01-10T00:00:00Z", contactedAt: null }],
    nextCursor: null,
    retentionDayCount: 90,
  });
  renderAd(leadAd);
  fireEvent.press(await screen.findByRole("tab", { name: "Leads (1)" }));

  fireEvent.press(await screen.findByRole("button", { name }));

  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test("an empty list of leads has no retention note", async () => {
  const emptyPage = { items: [], nextCursor: null, retentionDayCount: 90 };
  serveRoute<AdLeadPage>("get", "/ads/ad-1/leads", emptyPage);
  renderAd(leadAd);

  fireEvent.press(await screen.findByRole("tab", { name: "Leads (1)" }));

  await screen.findByText("No leads yet");
  expect(screen.queryByText(/deleted after 90 days/)).toBeNull();
});
