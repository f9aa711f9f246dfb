import { fireEvent, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { renderScreen } from "../../test/render";
import { Screen, ScreenScrollView } from "./Screen";

test("a taller footer raises the focused field by as much", async () => {
  renderScreen(
    <Screen header={null} footer={<Text>Save</Text>}>
      <ScreenScrollView>{null}</ScreenScrollView>
    </Screen>,
  );
  const footer = await screen.findByText("Save");
  const getBottomOffset = () => screen.UNSAFE_getByType(KeyboardAwareScrollView).props.bottomOffset;
  const initialOffset = getBottomOffset();

  fireEvent(footer, "layout", { nativeEvent: { layout: { height: 140 } } });

  expect(getBottomOffset()).toBe(initialOffset + 140);
});
