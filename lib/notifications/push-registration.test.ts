import { setImmediate as flushPromises } from "node:timers/promises";

import { createFailure, createSuccess } from "@/lib/ledger";

import { startPushRegistration } from "./push-registration";

const PUSH_TOKEN = { platform: "android", token: "device-token" };

async function startRegistration({ isOnline = true, register, savePushToken } = {}) {
  const listeners = new Set();
  const session = { token: "first" };
  const status = { isOnline, isInitialSyncComplete: true, lastSyncAt: "0" };
  const registrar = { register: jest.fn(register ?? (async () => createSuccess(PUSH_TOKEN))) };
  const api = {
    getToken: () => session.token,
    savePushToken: savePushToken ?? jest.fn(async () => createSuccess(undefined)),
  };
  const engine = {
    getStatus: () => status,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const options = { language: "ar", channelName: "Channel", onRegistered() {} };
  startPushRegistration({ ...options, api, engine, registrar });
  await flushPromises();

  async function completeSync() {
    Object.assign(status, { isOnline: true, lastSyncAt: `${status.lastSyncAt}0` });
    listeners.forEach((listener) => listener());
    await flushPromises();
  }
  return { api, registrar, session, completeSync };
}

it("saves the token and the language once", async () => {
  const { api, completeSync } = await startRegistration();
  await completeSync();
  expect(api.savePushToken.mock.calls).toEqual([[{ ...PUSH_TOKEN, language: "ar" }]]);
});

it("sends nothing until offline mode ends", async () => {
  const { api, completeSync } = await startRegistration({ isOnline: false });
  expect(api.savePushToken).not.toHaveBeenCalled();
  await completeSync();
  expect(api.savePushToken).toHaveBeenCalledTimes(1);
});

it("retries a failed request after the next sync", async () => {
  const savePushToken = jest
    .fn(async () => createSuccess(undefined))
    .mockResolvedValueOnce(createFailure({ code: "unreachable" }));
  const { completeSync } = await startRegistration({ savePushToken });
  await completeSync();
  await completeSync();
  expect(savePushToken).toHaveBeenCalledTimes(2);
});

it("registers again for a new session", async () => {
  const { api, session, completeSync } = await startRegistration();
  session.token = "second";
  await completeSync();
  expect(api.savePushToken).toHaveBeenCalledTimes(2);
});

it("does not ask again after the permission is denied", async () => {
  const { registrar, completeSync } = await startRegistration({
    register: async () => createFailure({ code: "permission_denied", canAskAgain: true }),
  });
  await completeSync();
  expect(registrar.register).toHaveBeenCalledTimes(1);
});
