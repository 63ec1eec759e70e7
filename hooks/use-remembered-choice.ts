import { useCallback } from "react";

import { saveChoice, usePreferences } from "@/store/preferences";

import { useAccount } from "./use-account";

/** The account's last-used value for `name`, or `defaultValue` when that is not among `options`. */
export function useRememberedChoice<Value extends string>(
  name: string,
  options: readonly Value[],
  defaultValue: Value,
): [Value, (value: Value) => void] {
  const accountId = useAccount().account.id;
  const storedValue = usePreferences((preferences) => preferences.choices[accountId]?.[name]);
  const setValue = useCallback(
    (value: Value) => void saveChoice(accountId, name, value),
    [accountId, name],
  );
  return [options.find((option) => option === storedValue) ?? defaultValue, setValue];
}
