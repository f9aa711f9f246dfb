import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildManagerProfile } from "../../../test/factories/profiles";
import { renderScreen } from "../../../test/render";
import { serveRoute } from "../../../test/server";
import type { BrandRuleDetail, BrandRuleList } from "../../api/generated";
import { BrandRuleFormScreen } from "./BrandRuleFormScreen";
import { BrandRulesScreen } from "./BrandRulesScreen";

const RULE: BrandRuleDetail = {
  id: "rule-1",
  version: 1,
  text: "No price claims.",
  bannedWords: ["bedava"],
};

function renderForm(storedRule: BrandRuleDetail): void {
  serveRoute<BrandRuleList>("get", "/brand-rules", { items: [storedRule] });
  renderScreen(<BrandRuleFormScreen route={{ params: { rule: RULE } }} />, {
    profile: buildManagerProfile(),
  });
}

test("a dealer reads the rules and cannot add one", async () => {
  serveRoute<BrandRuleList>("get", "/brand-rules", { items: [RULE] });

  renderScreen(<BrandRulesScreen />);

  expect(await screen.findByText("bedava")).toBeVisible();
  expect(screen.queryByRole("button", { name: "Add a rule" })).toBeNull();
});

test("commas and line breaks separate banned words, except in a number", async () => {
  const requests = serveRoute("patch", "/brand-rules/:id", RULE);
  renderForm(RULE);

  fireEvent.changeText(
    screen.getByLabelText("Banned words (optional)"),
    "ucuz*,%0,99 faiz,0 km\n bedava,",
  );
  fireEvent.press(screen.getByRole("button", { name: "Save" }));

  await waitFor(() =>
    expect(requests[0]?.body).toMatchObject({
      bannedWords: ["ucuz*", "%0,99 faiz", "0 km", "bedava"],
    }),
  );
});

test("a rule that someone else changed can be reloaded", async () => {
  renderForm({ ...RULE, version: 2, text: "No credit claims." });

  fireEvent.press(await screen.findByRole("button", { name: "Load their version" }));

  expect(screen.getByLabelText("Rule")).toHaveDisplayValue("No credit claims.");
});
