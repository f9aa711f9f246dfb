import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildAd, buildAdBudget, buildAdQuote } from "../../../test/factories/ads";
import { buildDealerProfile, buildManagerProfile } from "../../../test/factories/profiles";
import { renderScreen, setOnline } from "../../../test/render";
import { serveRoute } from "../../../test/server";
import type { Ad, AdPage } from "../../api/generated";
import { AdsScreen } from "./AdsScreen";

function renderAds(items: Ad[], profile = buildDealerProfile()) {
  serveRoute("get", "/ads/budget", buildAdBudget());
  serveRoute<AdPage>("get", "/ads", { items, nextCursor: null });
  return renderScreen(<AdsScreen />, { profile });
}

test("the empty list leads to Quick Ad", async () => {
  const { onNavigate } = renderAds([]);

  fireEvent.press(await screen.findByRole("button", { name: "Create an ad" }));

  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: "QuickAd" }));
});

test("Quick Ad and the ad's actions are disabled offline", async () => {
  renderAds([buildAd()]);
  await screen.findByText("Active");

  setOnline(false);

  for (const name of ["Quick Ad", "Pause", "Edit budget"]) {
    expect(screen.getByRole("button", { name })).toBeDisabled();
  }
});

test("a dealer cannot resume an ad that headquarters paused", async () => {
  renderAds([buildAd({ state: "paused", pauseReason: "headquarters" })]);

  await screen.findByText("Paused by headquarters");

  expect(screen.queryByRole("button", { name: "Resume" })).toBeNull();
});

test("headquarters can pause an ad but not edit its budget", async () => {
  renderAds([buildAd()], buildManagerProfile());

  await screen.findByRole("button", { name: "Pause" });

  expect(screen.queryByRole("button", { name: "Edit budget" })).toBeNull();
});

test("an edited budget is sent as a decimal with the ad's version", async () => {
  serveRoute("get", "/ads/ad-1/budget-quote", buildAdQuote());
  const requests = serveRoute("patch", "/ads/ad-1", buildAd());
  renderAds([buildAd()]);
  fireEvent.press(await screen.findByRole("button", { name: "Edit budget" }));

  fireEvent.changeText(await screen.findByLabelText("Daily budget"), "1,250.50");
  await waitFor(() => expect(screen.getByRole("button", { name: "Save" })).toBeEnabled());
  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  await waitFor(() => expect(requests[0]?.body).toEqual({ version: 3, dailyBudget: "1250.50" }));
});
