import DateTimePicker from "@react-native-community/datetimepicker";
import { render } from "@testing-library/react-native";
import { NativeDatePicker, type DatePickerProps } from "./DatePicker";

const getPickerProps = () => jest.mocked(DateTimePicker).mock.lastCall[0];

function buildPicker(overrides: Partial<DatePickerProps>) {
  return (
    <NativeDatePicker
      mode="date"
      value="2027-03-28"
      language="tr"
      onChange={jest.fn()}
      onDismiss={jest.fn()}
      {...overrides}
    />
  );
}

test("a time is shown in UTC, so that no daylight saving gap shifts it", () => {
  render(buildPicker({ mode: "time", value: "02:30" }));

  expect(getPickerProps()).toMatchObject({
    timeZoneName: "UTC",
    value: new Date("2000-01-01T02:30:00Z"),
  });
});

test.each([
  ["date", "2027-03-28", "2027-04-02"],
  ["time", "09:00", "18:45"],
] as const)("a picked %s is reported as a wall-clock string", (mode, value, expected) => {
  const onChange = jest.fn();
  render(buildPicker({ mode, value, onChange }));

  getPickerProps().onValueChange({}, new Date("2027-04-02T18:45:00Z"));

  expect(onChange).toHaveBeenCalledWith(expected);
});

test("the picker's callbacks keep their identity across renders", () => {
  const { rerender } = render(buildPicker({}));
  const { onValueChange, onDismiss } = getPickerProps();

  rerender(buildPicker({}));

  expect(getPickerProps()).toMatchObject({ onValueChange, onDismiss });
});
