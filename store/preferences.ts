import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type LanguagePreference = "system" | "ar" | "en";
export type ThemePreference = "system" | "light" | "dark";

export const APP_LOCK_DELAYS = ["immediately", "oneMinute", "fiveMinutes"] as const;
export type AppLockDelay = (typeof APP_LOCK_DELAYS)[number];

/** Choices that belong to the device. They are stored unencrypted, so they hold no ledger data. */
export interface Preferences {
  language: LanguagePreference;
  theme: ThemePreference;
  areAmountsHidden: boolean;
  isAppLockEnabled: boolean;
  /** How long the app may stay in the background before it locks. */
  appLockDelay: AppLockDelay;
  /** The user's online toggle. Only the user changes it; the network's state is separate. */
  isOnline: boolean;
  /** Last-used form and filter values, by account id and then by the choice's name. */
  choices: Record<string, Record<string, string>>;
}

const PREFERENCES_STORAGE_KEY = "preferences";

export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: "system",
      theme: "system",
      areAmountsHidden: false,
      isAppLockEnabled: false,
      // Android reports the camera, the pickers and the share sheet as time in the background.
      appLockDelay: "oneMinute",
      isOnline: true,
      choices: {},
    }),
    {
      name: PREFERENCES_STORAGE_KEY,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);

/** Start-up awaits this, so that no request leaves a device whose user chose offline. */
export async function loadPreferences(): Promise<void> {
  await usePreferences.persist.rehydrate();
}

/** Applies `changes` at once and resolves when they are stored. */
export async function setPreferences(changes: Partial<Preferences>): Promise<void> {
  await usePreferences.setState(changes);
}

export function saveChoice(accountId: string, name: string, value: string): Promise<void> {
  const { choices } = usePreferences.getState();
  return setPreferences({
    choices: { ...choices, [accountId]: { ...choices[accountId], [name]: value } },
  });
}

export function eraseChoices(accountId: string): Promise<void> {
  const { [accountId]: _erased, ...choices } = usePreferences.getState().choices;
  return setPreferences({ choices });
}
