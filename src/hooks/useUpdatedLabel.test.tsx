import { act, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { Text } from "react-native";
import { renderScreen } from "../../test/render";
import { useUpdatedLabel } from "./useUpdatedLabel";

function UpdatedLabel({ instant }: { instant: string }): ReactElement {
  return <Text>{useUpdatedLabel(instant)}</Text>;
}

afterEach(() => jest.useRealTimers());

test("the age advances while the screen stays open", () => {
  jest.useFakeTimers({ now: new Date("2027-01-12T10:04:00Z") });
  renderScreen(<UpdatedLabel instant="2027-01-12T10:00:00Z" />);

  act(() => jest.advanceTimersByTime(60_000));

  expect(screen.getByText("Updated 5 min ago")).toBeOnTheScreen();
});
