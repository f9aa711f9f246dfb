import { screen } from "@testing-library/react-native";
import { mockBackButton } from "../../test/backButton";
import { renderScreen } from "../../test/render";
import { StepIndicator } from "./StepIndicator";

async function renderSteps(currentIndex: number, disabled = false) {
  const onSelect = jest.fn();
  const pressBackButton = mockBackButton();
  const { navigationRef } = renderScreen(
    <StepIndicator
      steps={["Post", "Budget", "Review"]}
      currentIndex={currentIndex}
      disabled={disabled}
      onSelect={onSelect}
    />,
  );
  await screen.findByText("Review");
  return { onSelect, pressBackButton, navigationRef };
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

test.each([
  [0, true],
  [1, false],
])("on step index %i, iOS's swipe back is enabled: %s", async (currentIndex, gestureEnabled) => {
  const { navigationRef } = await renderSteps(currentIndex);

  expect(navigationRef.getCurrentOptions()).toMatchObject({ gestureEnabled });
});
