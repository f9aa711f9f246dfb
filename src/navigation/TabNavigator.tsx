import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useUnreadCount } from "../api/notifications";
import { AdsScreen } from "../screens/ads/AdsScreen";
import { ApprovalsScreen } from "../screens/approvals/ApprovalsScreen";
import { CalendarScreen } from "../screens/calendar/CalendarScreen";
import { HomeScreen } from "../screens/home/HomeScreen";
import { InboxScreen } from "../screens/inbox/InboxScreen";
import { PanelScreen } from "../screens/panel/PanelScreen";
import { ReportsScreen } from "../screens/reports/ReportsScreen";
import { useSelectedRegion } from "../stores/region";
import { useProfile } from "../stores/session";
import type { TabRoutes } from "./routes";
import { TabBar } from "./TabBar";

const Tab = createBottomTabNavigator<TabRoutes>();

export function TabNavigator(): ReactElement {
  const isDealer = useProfile().role === "dealer";
  const unreadCount = useUnreadCount(useSelectedRegion()?.id);
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} hasCreateButton={isDealer} />}
    >
      {isDealer ? (
        <Tab.Screen name="Home" component={HomeScreen} />
      ) : (
        <>
          <Tab.Screen name="Panel" component={PanelScreen} />
          <Tab.Screen name="Approvals" component={ApprovalsScreen} />
        </>
      )}
      <Tab.Screen name="Calendar" component={CalendarScreen} />
      <Tab.Screen name="Ads" component={AdsScreen} />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Inbox" component={InboxScreen} options={{ tabBarBadge: unreadCount }} />
    </Tab.Navigator>
  );
}
