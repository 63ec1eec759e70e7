import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { AppState, Text } from "react-native";

import { UiProvider } from "@/components/ui";
import { ServicesContext } from "@/hooks/use-services";
import { i18n } from "@/lib/i18n";
import { usePreferences } from "@/store/preferences";
import { waitUntilUncovered } from "@/store/screen-cover";
import { renderScreen } from "@/testing/render-screen";
import { createTestServices } from "@/testing/test-services";
import { pressControl } from "@/testing/user-actions";

import { AppLockGate } from "./app-lock-gate";

const createAppLock = ({ isAvailable = true, isAccepted = true } = {}) => ({
  isAvailable: async () => isAvailable,
  authenticate: jest.fn(async () => isAccepted),
});

async function launchApp(appLock, preferences = {}) {
  AppState.addEventListener.mockClear();
  usePreferences.setState({
    ...usePreferences.getInitialState(),
    isAppLockEnabled: true,
    ...preferences,
  });
  await i18n.changeLanguage("en");
  render(
    <ServicesContext value={createTestServices({ appLock })}>
      <UiProvider colorScheme="light">
        <AppLockGate>
          <Text>Ledger</Text>
        </AppLockGate>
      </UiProvider>
    </ServicesContext>,
  );
  await act(async () => {});
}

async function changeAppState(...states) {
  for (const state of states) {
    await act(async () =>
      AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
    );
  }
}

const isLedgerShown = () => screen.queryByText("Ledger") !== null;

test("hides the ledger at launch until the user authenticates", async () => {
  const appLock = createAppLock({ isAccepted: false });
  await launchApp(appLock);
  expect(isLedgerShown()).toBe(false);

  appLock.authenticate.mockResolvedValue(true);
  await pressControl("Unlock");

  expect(isLedgerShown()).toBe(true);
});

test("locks on a return from the background", async () => {
  const appLock = createAppLock();
  await launchApp(appLock, { appLockDelay: "immediately" });
  appLock.authenticate.mockResolvedValue(false);

  await changeAppState("background", "active");

  expect(isLedgerShown()).toBe(false);
  expect(screen.getByText("Wafi is locked")).toBeOnTheScreen();
});

test("covers the ledger in the app switcher without locking it", async () => {
  const appLock = createAppLock();
  await launchApp(appLock);

  await changeAppState("inactive");
  expect(isLedgerShown()).toBe(false);
  await changeAppState("active");

  expect(isLedgerShown()).toBe(true);
  expect(appLock.authenticate).toHaveBeenCalledTimes(1);
});

test.each([
  [59_000, true],
  [60_000, false],
  [-1, false],
])("with a delay of a minute, after %i ms shows the ledger: %s", async (elapsedMs, expected) => {
  const appLock = createAppLock();
  await launchApp(appLock, { appLockDelay: "oneMinute" });
  appLock.authenticate.mockResolvedValue(false);
  const now = jest.spyOn(Date, "now").mockReturnValue(1_000_000);

  await changeAppState("background");
  now.mockReturnValue(1_000_000 + elapsedMs);
  await changeAppState("active");
  now.mockRestore();

  expect(isLedgerShown()).toBe(expected);
});

test("does not lock again when its own prompt sends the app to the background", async () => {
  let resolvePrompt;
  const appLock = createAppLock();
  appLock.authenticate.mockReturnValue(new Promise((resolve) => (resolvePrompt = resolve)));
  await launchApp(appLock, { appLockDelay: "immediately" });

  await changeAppState("background");
  await act(async () => resolvePrompt(true));
  await changeAppState("active");

  expect(isLedgerShown()).toBe(true);
  expect(appLock.authenticate).toHaveBeenCalledTimes(1);
});

test("keeps a caller of waitUntilUncovered waiting from the background until the unlock", async () => {
  const appLock = createAppLock();
  await launchApp(appLock, { appLockDelay: "immediately" });
  appLock.authenticate.mockResolvedValue(false);
  const onUncovered = jest.fn();

  await changeAppState("background");
  void waitUntilUncovered().then(onUncovered);
  await changeAppState("active");
  expect(onUncovered).not.toHaveBeenCalled();
  appLock.authenticate.mockResolvedValue(true);
  await pressControl("Unlock");

  expect(onUncovered).toHaveBeenCalledTimes(1);
});

test("opens on a device whose passcode was removed", async () => {
  await launchApp(createAppLock({ isAvailable: false, isAccepted: false }));

  expect(isLedgerShown()).toBe(true);
});

test("asks nothing while it is off", async () => {
  const appLock = createAppLock();
  await launchApp(appLock, { isAppLockEnabled: false });

  await changeAppState("background", "active");

  expect(appLock.authenticate).not.toHaveBeenCalled();
});

describe("in Settings", () => {
  test.each([
    [{}, true],
    [{ isAccepted: false }, false],
    [{ isAvailable: false }, false],
  ])("with a device that answers %j is turned on: %s", async (answers, expected) => {
    await renderScreen("Settings", { services: { appLock: createAppLock(answers) } });

    await act(async () => fireEvent(screen.getByLabelText("App lock"), "valueChange", true));

    expect(usePreferences.getState().isAppLockEnabled).toBe(expected);
  });

  test("is absent on a computer", async () => {
    await renderScreen("Settings");

    expect(screen.getByText("Hide amounts")).toBeOnTheScreen();
    expect(screen.queryByText("App lock")).toBeNull();
  });
});
