import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ComponentType, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Icon, Text } from "@/components/ui";
import { useAppearance, useIsWideLayout } from "@/hooks/use-theme";

import type { RoleRoutes } from "./role-routes";
import type { AnyRoute } from "./route";
import { SidebarLayout } from "./sidebar-layout";
import { TAB_ICONS } from "./tabs";
import { useDestinations } from "./use-destinations";

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 60;

/** `RouteDefinition` has checked the component's props against its own route's name. */
function getComponent(route: AnyRoute): ComponentType<object> {
  return route.getComponent() as ComponentType<object>;
}

/** In a browser an inactive screen is only covered, so the Tab key would reach its controls. */
function Scene({ children }: { children: ReactNode }): ReactElement {
  const className = useIsFocused() ? "flex-1" : "flex-1 web:[content-visibility:hidden]";
  return <View className={className}>{children}</View>;
}

function renderScene({ children }: { children: ReactNode }): ReactElement {
  return <Scene>{children}</Scene>;
}

/**
 * In a browser, the default presentation takes the screens below out of the layout. A list there
 * would measure its rows as empty and render all of them.
 */
const STACK_PRESENTATION = Platform.OS === "web" ? "transparentModal" : "card";

function TabNavigator({ tabs }: Pick<RoleRoutes, "tabs">): ReactElement {
  const { t } = useTranslation("shell");
  const isWideLayout = useIsWideLayout();
  const { fittingFontScale } = useAppearance();
  const bottomInset = useSafeAreaInsets().bottom;
  return (
    <Tab.Navigator
      backBehavior={isWideLayout ? "fullHistory" : "history"}
      screenLayout={renderScene}
      tabBar={isWideLayout ? () => null : undefined}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: "below-icon",
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottomInset },
      }}
    >
      {tabs.map(({ tab, route }) => (
        <Tab.Screen
          key={route.name}
          name={route.name}
          getComponent={() => getComponent(route)}
          options={{
            title: t(`tabs.${tab}`),
            tabBarAccessibilityLabel: t(`tabs.${tab}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={TAB_ICONS[tab]} size={24} tone={focused ? "primary" : "muted"} />
            ),
            tabBarLabel: ({ focused }) => (
              <Text
                variant="small"
                tone={focused ? "primary" : "muted"}
                align="center"
                numberOfLines={1}
                maxFontSizeMultiplier={Math.min(1.1, fittingFontScale)}
                // The longest label needs the tab's padding too, on the narrowest screen.
                style={{ fontSize: 11, marginHorizontal: -5, maxWidth: 120 }}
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
export function RoleNavigator(routes: RoleRoutes): ReactElement {
  const { tabs, stackRoutes } = routes;
  const destinations = useDestinations(routes);
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, presentation: STACK_PRESENTATION }}
      screenLayout={renderScene}
      layout={({ state, navigation, children }) => (
        <SidebarLayout
          routes={routes}
          destinations={destinations}
          stackState={state}
          dispatch={navigation.dispatch}
        >
          {children}
        </SidebarLayout>
      )}
    >
      <Stack.Screen name="Tabs">{() => <TabNavigator tabs={tabs} />}</Stack.Screen>
      {stackRoutes.map((route) => (
        <Stack.Screen
          key={route.name}
          name={route.name}
          getComponent={() => getComponent(route)}
          options={() => ({ title: destinations.findParent(route)?.label, ...route.options })}
        />
      ))}
    </Stack.Navigator>
  );
}
