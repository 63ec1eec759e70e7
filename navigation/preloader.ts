import BottomSheet from "@gorhom/bottom-sheet";
import { zodResolver } from "@hookform/resolvers/zod";
import { CommonActions, useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

/** Leaves the previous step the time to read and render, and the user a gap for input. */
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
  const [stepIndex, setStepIndex] = useState(0);

  useEffect(() => {
    const state = navigation.getState();
    if (!isFocused || !state) return;
    const tabSteps = state.routes
      .filter((_, index) => index !== state.index)
      .map(
        ({ name, params }) =>
          () =>
            navigation.dispatch(CommonActions.preload(name, params)),
      );
    const runStep = [loadFormLibraries, ...tabSteps][stepIndex];
    if (!runStep) return;
    const timer = setTimeout(() => {
      runStep();
      setStepIndex(stepIndex + 1);
    }, PRELOAD_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [isFocused, navigation, stepIndex]);
  return null;
}
