import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { NavigatorScreenParams, ParamListBase } from "@react-navigation/native";
import type { ComponentType } from "react";
import type { Role } from "@/lib/api/generated";
import type { TabName } from "./tabs";

/**
 * Every route's parameters. Each file in `routes/` adds its own with `declare module`. Parameters
 * appear in the browser's URL, so they are strings that hold no name or phone.
 */
export interface RouteParams {
  Tabs: NavigatorScreenParams<ParamListBase> | undefined;
}

export type RouteName = keyof RouteParams;
export type RouteParamList = { [Name in RouteName]: RouteParams[Name] };
export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<RouteParamList, Name>;

export interface RouteDefinition<Name extends RouteName = RouteName> {
  name: Name;
  /** A function, so that the screen's module is evaluated when the screen first opens. */
  getComponent: () => ComponentType<ScreenProps<Name>>;
  /** The URL pattern, such as `customers/:customerId`. Other parameters go in the query string. */
  path: string;
  roles: readonly Role[];
  /** A role whose tab bar has this tab shows the route there; other roles push it on the stack. */
  tab?: TabName;
  options?: NativeStackNavigationOptions;
}

export type AnyRoute = { [Name in RouteName]: RouteDefinition<Name> }[RouteName];
