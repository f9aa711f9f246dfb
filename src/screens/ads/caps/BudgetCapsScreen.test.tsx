import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildAdBudget } from "../../../../test/factories/ads";
import { buildManagerProfile } from "../../../../test/factories/profiles";
import { renderScreen } from "../../../../test/render";
import { serveError, serveRoute } from "../../../../test/server";
import type { DealerCap } from "../../../api/generated";
import { selectRegion } from "../../../stores/region";
import { BudgetCapsScreen } from "./BudgetCapsScreen";

const dealer: DealerCap = {
  id: "dealer-1",
  name: "Gebze Plaza",
  cap: "5000.00",
  spent: "250.00",
  reserved: "750.00",
  committed: "1000.00",
  left: "4000.00",
  isOverCap: false,
};

beforeEach(() => {
  serveRoute("get", "/ads/budget", buildAdBudget());
  serveRoute("get", "/budget-caps", { items: [dealer], nextCursor: null });
  serveRoute("get", "/budget-caps/dealer-1/changes", { items: [], nextCursor: null });
  renderScreen(<BudgetCapsScreen />, { profile: buildManagerProfile() });
});

async function enterCap(text: string): Promise<void> {
  fireEvent.press(await screen.findByRole("button", { name: /Gebze Plaza/ }));
  fireEvent.changeText(await screen.findByLabelText("Monthly cap"), text);
}

test("changing the region clears the selected dealers", async () => {
  fireEvent.press(await screen.findByRole("checkbox", { name: "Gebze Plaza" }));

  act(() => selectRegion("region-2"));

  expect(await screen.findByRole("button", { name: "Set one cap for all (1)" })).toBeOnTheScreen();
});

test("a search replaces the budget summary with its results", async () => {
  await screen.findByText("Reserved");

  fireEvent.changeText(screen.getByLabelText("Search dealers"), "Gebze");

  expect(screen.queryByText("Reserved")).toBeNull();
});

test("a cap below the committed amount shows a warning", async () => {
  await enterCap("999");

  expect(screen.getByText(/₺1,000 is already spent or reserved/)).toBeOnTheScreen();
});

test("editing a refused cap removes the error", async () => {
  const fieldErrors = [{ field: "amount", code: "whole_amount_required", params: {} }];
  serveError("put", "/budget-caps", 422, { fieldErrors });
  await enterCap("6000.50");
  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  await screen.findByText("Enter an amount without decimals.");

  fireEvent.changeText(screen.getByLabelText("Monthly cap"), "6000");

  expect(await screen.findByText(/Applies per dealer/)).toBeOnTheScreen();
});
