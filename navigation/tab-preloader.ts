import { CommonActions, useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";

/** Leaves the previous tab the time to read and render, and the user a gap for input. */
const PRELOAD_INTERVAL_MS = 400;

/** Mounts the other tabs one by one while the enclosing tab is shown, so that each opens at once. */
export function TabPreloader(): null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [preloadedCount, setPreloadedCount] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    const state = navigation.getState();
    const route = state?.routes.filter((_, index) => index !== state.index)[preloadedCount];
    if (!route) return;
    const timer = setTimeout(() => {
      navigation.dispatch(CommonActions.preload(route.name, route.params));
      setPreloadedCount(preloadedCount + 1);
    }, PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isFocused, navigation, preloadedCount]);
  return null;
}
