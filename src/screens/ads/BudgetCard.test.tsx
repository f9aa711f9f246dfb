import { screen } from "@testing-library/react-native";
import { buildAdBudget } from "../../../test/factories/ads";
import { renderScreen } from "../../../test/render";
import { BudgetCard } from "./BudgetCard";

test.each([
  ["reserved", "Reserved: ₺750"],
  ["left", "Left: ₺749"],
])("749.86 %s is shown as %s", (name, expectedLabel) => {
  renderScreen(<BudgetCard budget={{ ...buildAdBudget(), [name]: "749.86" }} />);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});
