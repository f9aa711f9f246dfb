import { screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { renderScreen } from "../../test/render";
import { BottomSheet } from "./BottomSheet";
import { CoverableContent } from "./CoverableContent";

test("content behind an open sheet is hidden from TalkBack", () => {
  renderScreen(
    <CoverableContent>
      <Text>Panel</Text>
      <BottomSheet isOpen title="Region" onClose={jest.fn()}>
        {null}
      </BottomSheet>
    </CoverableContent>,
  );

  expect(
    screen.root.findByProps({ importantForAccessibility: "no-hide-descendants" }),
  ).toBeTruthy();
});
