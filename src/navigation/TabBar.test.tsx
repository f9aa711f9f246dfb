import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { screen } from "@testing-library/react-native";
import { renderScreen } from "../../test/render";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator();

test("a screen reader hears the capped unread count as 99+", () => {
  renderScreen(
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} hasCreateButton={false} />}
    >
      <Tab.Screen name="Inbox" options={{ tabBarBadge: 100 }}>
        {() => null}
      </Tab.Screen>
    </Tab.Navigator>,
  );

  expect(screen.getByRole("tab", { name: "Inbox, 99+ unread" })).toBeOnTheScreen();
});
