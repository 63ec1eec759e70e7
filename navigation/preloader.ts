import BottomSheet from "@gorhom/bottom-sheet";
import { zodResolver } from "@hookform/resolvers/zod";
import { CommonActions, useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

/** The delay before each step, in which the previous one renders and input is handled. */
const PRELOAD_INTERVAL_MS = 400;

/** Metro evaluates a module when one of its exports is first read. */
function loadFormLibraries(): unknown[] {
  return [BottomSheet, useForm, z, zodResolver];
}

/**
 * While the enclosing tab is shown, loads what a form needs and then mounts the other tabs, one
 * step at a time, so that each of them opens sooner.
 */
export function Preloader(): null {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // Step 0 loads the libraries, and each later step mounts one tab.
  const [stepIndex, setStepIndex] = useState(0);

  useEffect(() => {
    const state = navigation.getState();
    if (!isFocused || !state) return;
    const otherTabs = state.routes.filter((_, index) => index !== state.index);
    if (stepIndex > otherTabs.length) return;
    const tab = otherTabs[stepIndex - 1];
    const timer = setTimeout(() => {
      if (tab) navigation.dispatch(CommonActions.preload(tab.name, tab.params));
      else loadFormLibraries();
      setStepIndex(stepIndex + 1);
    }, PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isFocused, navigation, stepIndex]);
  return null;
}
