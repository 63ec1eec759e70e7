import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement, ReactNode } from "react";

import { AccountChoiceScreen } from "@/screens/sign-in/account-choice-screen";
import { CodeScreen } from "@/screens/sign-in/code-screen";
import { DestinationScreen } from "@/screens/sign-in/destination-screen";
import { ShopSetupScreen } from "@/screens/sign-in/shop-setup-screen";

import type { SignInParamList } from "./sign-in-route";
import { ThemedContainer } from "./themed-container";

const Stack = createNativeStackNavigator<SignInParamList>();

export function SignInNavigation({ accessory }: { accessory?: ReactNode }): ReactElement {
  return (
    <ThemedContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Destination">
          {(props) => <DestinationScreen {...props} accessory={accessory} />}
        </Stack.Screen>
        <Stack.Screen name="Code" component={CodeScreen} />
        <Stack.Screen name="AccountChoice" component={AccountChoiceScreen} />
        <Stack.Screen name="ShopSetup" component={ShopSetupScreen} />
      </Stack.Navigator>
    </ThemedContainer>
  );
}
