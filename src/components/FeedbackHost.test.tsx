import { act, screen } from "@testing-library/react-native";
import { AccessibilityInfo, Keyboard, Platform } from "react-native";
import { renderScreen } from "../../test/render";
import { requestConfirmation, showSnackbar } from "../stores/feedback";

beforeEach(() => jest.clearAllMocks());

test("a confirmation closes the keyboard", () => {
  const dismiss = jest.spyOn(Keyboard, "dismiss");
  renderScreen(<></>);

  act(() => void requestConfirmation({ title: "Discard?", message: "", confirmLabel: "Discard" }));

  expect(dismiss).toHaveBeenCalled();
});

test("a confirmation closes the snackbar of an earlier action", () => {
  renderScreen(<></>);
  act(() => showSnackbar("Saved"));

  act(() => void requestConfirmation({ title: "Delete?", message: "", confirmLabel: "Delete" }));

  expect(screen.queryByText("Saved", { includeHiddenElements: true })).toBeNull();
});

test("a snackbar is announced where the platform has no live regions", () => {
  renderScreen(<></>);

  act(() => showSnackbar("Saved"));

  const announcements = jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls;
  expect(announcements).toEqual(Platform.OS === "ios" ? [["Saved"]] : []);
});
