import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildAdQuote, buildQuickAdSetup } from "../../../../test/factories/ads";
import { renderScreen, setOnline } from "../../../../test/render";
import { serveRoute } from "../../../../test/server";
import { buildDraft, buildInitialValues } from "./formValues";
import { QuickAdScreen } from "./QuickAdScreen";

function renderQuickAd(setup = buildQuickAdSetup(), quote = buildAdQuote()) {
  serveRoute("get", "/ads/setup", setup);
  serveRoute("get", "/ads/audience-estimate", { lowerBound: 1200000, upperBound: 1400000 });
  serveRoute("post", "/ads/quote", quote);
  renderScreen(<QuickAdScreen route={{ params: { contentId: "content-1" } }} />, {
    services: { LocationMap: () => null },
  });
}

async function adjustSlider(label: string, actionName: string) {
  fireEvent(await screen.findByRole("adjustable", { name: label }), "accessibilityAction", {
    nativeEvent: { actionName },
  });
}

test.each([
  ["tr", "1.250,50"],
  ["en", "1,250.50"],
])("an amount typed in %s reaches the server as a decimal", (language, dailyBudgetText) => {
  const values = { ...buildInitialValues(buildQuickAdSetup(), language), dailyBudgetText };

  expect(buildDraft(values, language).dailyBudget).toBe("1250.50");
});

test("a dealer without an ad account is asked to connect one", async () => {
  renderQuickAd(buildQuickAdSetup({ blocker: "ad_account_missing" }));

  expect(await screen.findByRole("button", { name: "Connect accounts" })).toBeEnabled();
});

test("a screen reader adjusts the radius by one kilometer", async () => {
  renderQuickAd();

  await adjustSlider("Distance from your showroom", "increment");

  expect(screen.getByText("16 km")).toBeVisible();
});

test("the age thumbs cannot cross", async () => {
  renderQuickAd(buildQuickAdSetup({ ageMin: 30, ageMax: 31 }));

  await adjustSlider("Oldest age", "decrement");
  await adjustSlider("Oldest age", "decrement");

  expect(screen.getByText("30–30")).toBeVisible();
});

test("the form cannot advance offline", async () => {
  renderQuickAd();
  await screen.findByText("1.2M – 1.4M people");

  setOnline(false);

  expect(screen.getByRole("button", { name: "Next" })).toBeDisabled();
});

test("the offered budget replaces one that exceeds the cap", async () => {
  const error = { field: "dailyBudget", code: "monthly_cap_exceeded", params: { excess: "100" } };
  const largestBudget = { dailyBudget: "90.90", endDate: "2027-01-19" };
  renderQuickAd(buildQuickAdSetup(), buildAdQuote({ fieldErrors: [error], largestBudget }));
  fireEvent.press(await screen.findByRole("button", { name: "Next" }));

  fireEvent.press(await screen.findByRole("button", { name: "Use this budget" }));

  await waitFor(() => expect(screen.getByLabelText("Daily budget")).toHaveDisplayValue("90.90"));
});
