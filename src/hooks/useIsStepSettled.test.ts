import { act, renderHook } from "@testing-library/react-native";
import { useIsStepSettled } from "./useIsStepSettled";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [300, false],
  [500, true],
])("%i ms after the step changes, the result is %s", (elapsedMs, expected) => {
  const { result, rerender } = renderHook(useIsStepSettled, { initialProps: 2 });
  rerender(3);

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expected);
});
