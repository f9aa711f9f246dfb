import { act } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { renderScreen } from "../../test/render";
import { requestConfirmation } from "../stores/feedback";

test("a confirmation closes the keyboard", () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  renderScreen(<></>);

  act(() => void requestConfirmation({ title: "Discard?", message: "", confirmLabel: "Discard" }));

  expect(dismiss).toHaveBeenCalled();
});
