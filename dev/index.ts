import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { createNativeServices } from "@/lib/services/native";

import { createDevApp } from "./create-dev-app";

// The dev server runs on the computer that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`);
const serverUrl = `http://${hostname}:${process.env.EXPO_PUBLIC_SERVER_PORT}`;

registerRootComponent(createDevApp(createNativeServices(serverUrl)));
