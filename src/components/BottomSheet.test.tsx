import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { Keyboard, Platform, ScrollView, TextInput } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";
import { renderScreen } from "../../test/render";
import { useAppNavigation } from "../navigation/routes";
import { BottomSheet } from "./BottomSheet";
import { Button } from "./Button";

const Stack = createNativeStackNavigator();

function SheetScreen() {
  const navigation = useAppNavigation();
  return (
    <BottomSheet isOpen title="Export" onClose={jest.fn()}>
      <Button label="Open settings" onPress={() => navigation.navigate("Settings")} />
    </BottomSheet>
  );
}

test("the layer that holds the sheet fills the screen", async () => {
  renderScreen(<SheetScreen />);

  expect(await screen.findByTestId("modal-surface")).toHaveStyle(
    Platform.OS === "ios" ? { flex: 1 } : { height: "100%" },
  );
});

test("a sheet does not cover a screen that opens above its own", async () => {
  renderScreen(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Sheet" component={SheetScreen} />
      <Stack.Screen name="Settings">{() => null}</Stack.Screen>
    </Stack.Navigator>,
  );

  await userEvent.press(await screen.findByRole("button", { name: "Open settings" }));

  await waitFor(() => expect(screen.queryByText("Export")).toBeNull());
});

test("opening a sheet dismisses the keyboard of the screen behind it", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");

  renderScreen(<SheetScreen />);
  await screen.findByText("Export");

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test("the open keyboard scrolls the focused field and its label to the top", async () => {
  const input = { measureLayout: (_node: unknown, onSuccess: jest.Mock) => onSuccess(16, 236) };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(input as never);
  renderScreen(<SheetScreen />);
  await screen.findByText("Export");
  const [, onKeyboardDidShow] = jest.mocked(KeyboardEvents.addListener).mock.lastCall!;

  onKeyboardDidShow({ height: 300 } as never);

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 200 });
});
