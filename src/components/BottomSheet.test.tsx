import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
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
