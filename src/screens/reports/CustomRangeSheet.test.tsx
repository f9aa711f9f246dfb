import { fireEvent, screen } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { Text } from "react-native";
import { renderScreen } from "../../../test/render";
import type { DatePickerProps } from "../../services/DatePicker";
import { CustomRangeSheet } from "./CustomRangeSheet";

function DatePicker({ onChange }: DatePickerProps): ReactElement {
  return <Text onPress={() => onChange("2027-01-05")}>5 January</Text>;
}

afterEach(() => jest.restoreAllMocks());

test("the range ends on the current date after the app stayed open overnight", async () => {
  const getNow = jest.spyOn(Date, "now").mockReturnValue(Date.parse("2027-01-12T12:00:00Z"));
  renderScreen(
    <CustomRangeSheet
      isOpen
      scope={{}}
      period={undefined}
      onApply={jest.fn()}
      onClose={jest.fn()}
    />,
    { services: { DatePicker } },
  );
  getNow.mockReturnValue(Date.parse("2027-01-13T12:00:00Z"));

  fireEvent.press(await screen.findByRole("button", { name: /^From/ }));
  fireEvent.press(await screen.findByText("5 January"));

  expect(await screen.findByRole("button", { name: "To: 13 Jan 2027" })).toBeOnTheScreen();
});
