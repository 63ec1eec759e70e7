import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, Text } from "@/components/ui";
import { useDirection, useIsWideLayout, useThemeColors } from "@/hooks/use-theme";

import type { RoleRoutes } from "./role-routes";
import type { AnyRoute } from "./route";
import { TAB_ICONS } from "./tabs";

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 60;
const SIDEBAR_WIDTH = 220;

/** `RouteDefinition` has checked the component's props against its own route's name. */
function getComponent(route: AnyRoute): ComponentType<object> {
  return route.component as ComponentType<object>;
}

function TabNavigator({ tabs }: Pick<RoleRoutes, "tabs">): ReactElement {
  const { t } = useTranslation("shell");
  const colors = useThemeColors();
  const isSidebar = useIsWideLayout();
  const startEdge = useDirection() === "rtl" ? "right" : "left";
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarPosition: isSidebar ? startEdge : "bottom",
        tabBarLabelPosition: isSidebar ? "beside-icon" : "below-icon",
        tabBarStyle: isSidebar
          ? { minWidth: SIDEBAR_WIDTH }
          : { height: TAB_BAR_HEIGHT + bottomInset },
        tabBarActiveBackgroundColor: isSidebar ? colors["primary-soft"] : undefined,
      }}
    >
      {tabs.map(({ tab, route }) => (
        <Tab.Screen
          key={route.name}
          name={route.name}
          component={getComponent(route)}
          options={{
            tabBarAccessibilityLabel: t(`tabs.${tab}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={TAB_ICONS[tab]} size={24} tone={focused ? "primary" : "muted"} />
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                variant={isSidebar ? "strong" : "small"}
                tone={focused ? "primary" : "muted"}
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                className={isSidebar ? "ms-3" : "-mx-1"}
                style={isSidebar ? undefined : { fontSize: 11 }}
              >
                {t(`tabs.${tab}`)}
              </Text>
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

/** A role's tabs, with its other screens on a stack above them. Screens draw their own headers. */
export function RoleNavigator({ tabs, stackRoutes }: RoleRoutes): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs">{() => <TabNavigator tabs={tabs} />}</Stack.Screen>
      {stackRoutes.map((route) => (
        <Stack.Screen
          key={route.name}
          name={route.name}
          component={getComponent(route)}
          options={route.options}
        />
      ))}
    </Stack.Navigator>
  );
}
