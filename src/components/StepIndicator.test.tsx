import { screen } from "@testing-library/react-native";
import { mockBackButton } from "../../test/backButton";
import { renderScreen } from "../../test/render";
import { StepIndicator } from "./StepIndicator";

async function renderSteps(currentIndex: number, disabled = false) {
  const onSelect = jest.fn();
  const pressBackButton = mockBackButton();
  renderScreen(
    <StepIndicator
      steps={["Post", "Budget", "Review"]}
      currentIndex={currentIndex}
      disabled={disabled}
      onSelect={onSelect}
    />,
  );
  await screen.findByText("Review");
  return { onSelect, pressBackButton };
}

test("Android's back button opens the previous step", async () => {
  const { onSelect, pressBackButton } = await renderSteps(2);

  pressBackButton();

  expect(onSelect).toHaveBeenCalledWith(1);
});

test("Android's back button keeps the step while a request is in flight", async () => {
  const { onSelect, pressBackButton } = await renderSteps(2, true);

  pressBackButton();

  expect(onSelect).not.toHaveBeenCalled();
});
