import { screen, userEvent } from "@testing-library/react-native";
import { http, HttpResponse } from "msw";
import { buildSuspension } from "../../../test/factories/brandPosts";
import { buildManagerProfile } from "../../../test/factories/profiles";
import { renderScreen } from "../../../test/render";
import { API_URL, server, serveRoute } from "../../../test/server";
import type { AdPauseProgress } from "../../api/generated";
import { SuspensionsScreen } from "./SuspensionsScreen";

function renderSuspensions(progress: AdPauseProgress): void {
  serveRoute("get", "/suspensions/active", { items: [buildSuspension()] });
  serveRoute("get", "/suspensions/ad-progress", progress);
  renderScreen(<SuspensionsScreen />, { profile: buildManagerProfile() });
}

test("a manager is told that only an admin can resume the network", async () => {
  renderSuspensions({ totalCount: 0, pausedCount: 0, failures: [] });

  expect(await screen.findByText(/Only an admin/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Resume publishing" })).toBeNull();
});

test("while the network is suspended, the main button offers a regional suspension", async () => {
  renderSuspensions({ totalCount: 0, pausedCount: 0, failures: [] });

  expect(await screen.findByRole("button", { name: "Suspend a region" })).toBeEnabled();
});

test("an ad that could not be paused is listed with Meta's message", async () => {
  renderSuspensions({
    totalCount: 3,
    pausedCount: 2,
    failures: [
      {
        adId: "ad-1",
        title: "SUV",
        dealerName: "Gebze",
        code: "meta_refused",
        message: "Account closed",
      },
    ],
  });

  expect(await screen.findByText("2 of 3 paused")).toBeOnTheScreen();
  expect(screen.getByText(/Account closed/)).toBeOnTheScreen();
});

test("resuming is confirmed when a live update removes the card before the response", async () => {
  serveRoute("get", "/suspensions/active", { items: [buildSuspension({ canResume: true })] });
  serveRoute("get", "/suspensions/ad-progress", { totalCount: 0, pausedCount: 0, failures: [] });
  const { queryClient } = renderScreen(<SuspensionsScreen />, { profile: buildManagerProfile() });
  server.use(
    http.post(`${API_URL}/suspensions/suspension-1/resume`, async () => {
      serveRoute("get", "/suspensions/active", { items: [] });
      await queryClient.invalidateQueries();
      await screen.findByText("Publishing is running");
      return new HttpResponse(null, { status: 204 });
    }),
  );

  await userEvent.press(await screen.findByRole("button", { name: "Resume publishing" }));
  await userEvent.press(await screen.findByRole("button", { name: "Resume" }));

  expect(await screen.findByText("The suspension has been lifted.")).toBeOnTheScreen();
});
