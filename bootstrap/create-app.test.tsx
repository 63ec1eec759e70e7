import { act, render, screen } from "@testing-library/react-native";

import { createAuthApi } from "@/lib/api/auth-api";
import { createFailure, createSuccess } from "@/lib/ledger";
import { loadSessions } from "@/store/account-storage";
import { createTestServices } from "@/testing/test-services";
import { pressControl, typeText } from "@/testing/user-actions";

import { createApp } from "./create-app";

// The browser tests run these screens against the real server.
jest.mock("@/lib/api/auth-api");

const OWNER = {
  id: "owner",
  role: "merchant",
  shopId: "1",
  shopName: "Al-Nour",
  displayName: "Omar",
};
const CUSTOMER = {
  id: "buyer",
  role: "customer",
  shopId: "2",
  shopName: "Yasmin",
  displayName: "Omar",
};

async function launchApp(answers = {}, serviceOverrides = {}) {
  const api = {
    requestCode: jest.fn(async () => createSuccess({ resendAfterSeconds: 30 })),
    ...answers,
  };
  createAuthApi.mockReturnValue(api);
  const services = createTestServices(serviceOverrides);
  services.setConnected(false);
  const App = createApp(services);
  render(<App />);
  await act(async () => {});
  return { api, services };
}

async function enterPhoneAndCode() {
  await typeText("Phone number", "٠٧٩ ١٢٣ ٤٥٦٧");
  await pressControl("Send code");
  await typeText("6-digit code", "٤٨١٠٢٢");
}

const acceptCode = (accounts, token) =>
  jest.fn(async () => createSuccess({ accounts, token, selectionToken: "selection" }));

test("signs in with Arabic digits and shows no totals before the first sync", async () => {
  const { api, services } = await launchApp({ verifyCode: acceptCode([OWNER], "token") });

  await enterPhoneAndCode();

  expect(await screen.findByText("Your records are not here yet")).toBeOnTheScreen();
  expect(api.verifyCode).toHaveBeenCalledWith({
    destination: "+962791234567",
    code: "481022",
    deviceName: "Test phone",
  });
  expect((await loadSessions(services)).sessions).toEqual([{ account: OWNER, token: "token" }]);
});

test("lets an identity with several accounts choose one", async () => {
  const selectAccount = jest.fn(async () => createSuccess({ account: CUSTOMER, token: "token" }));
  await launchApp({ verifyCode: acceptCode([OWNER, CUSTOMER]), selectAccount });
  await enterPhoneAndCode();

  await pressControl(/Yasmin/);

  expect(await screen.findByRole("heading", { name: "Yasmin" })).toBeOnTheScreen();
  expect(selectAccount).toHaveBeenCalledWith(expect.objectContaining({ accountId: "buyer" }));
});

test("retries the opening of a shop with the same id", async () => {
  const openShop = jest
    .fn()
    .mockResolvedValueOnce(createFailure({ code: "timeout" }))
    .mockResolvedValueOnce(createSuccess({ account: OWNER, token: "token" }));
  await launchApp({ verifyCode: acceptCode([]), openShop });
  await enterPhoneAndCode();
  await typeText("Shop name", "Al-Nour");
  await typeText("Your name", "Omar");

  await pressControl("Open my shop");
  await pressControl("Try again");

  expect(await screen.findByRole("heading", { name: "Al-Nour" })).toBeOnTheScreen();
  expect(openShop.mock.calls[1]).toEqual(openShop.mock.calls[0]);
});

test("keeps the code for a retry when the server is unreachable", async () => {
  await launchApp({ verifyCode: async () => createFailure({ code: "unreachable" }) });

  await enterPhoneAndCode();

  expect(await screen.findByRole("button", { name: "Try again" })).toBeEnabled();
  expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue("481022");
});

test("takes no code while the destination is locked", async () => {
  await launchApp({
    verifyCode: async () => createFailure({ code: "destination_locked", retryAfterSeconds: 600 }),
  });

  await enterPhoneAndCode();

  expect(await screen.findByText(/^Too many wrong codes/)).toBeOnTheScreen();
  expect(screen.getByLabelText("6-digit code")).toBeDisabled();
});

test("offers a retry when the stored accounts cannot be read", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  const get = jest.fn().mockRejectedValueOnce(new Error("keychain locked")).mockResolvedValue(null);
  await launchApp({}, { secrets: { get } });
  await screen.findByText("Wafi could not open your records");

  await pressControl("Try again");

  expect(await screen.findByText("Welcome to Wafi")).toBeOnTheScreen();
  consoleError.mockRestore();
});
