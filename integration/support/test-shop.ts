/// <reference types="jest" />
import type { SyncApi } from "@/lib/api/account-api";
import type { Session } from "@/lib/api/generated";
import { createRepresentative } from "@/lib/db/representatives";
import { createFailure, getValueOrThrow } from "@/lib/ledger/result";
import { type DevServer, type DevServerOptions, startDevServer } from "@/testing/dev-server";
import { createPhone, openShop, signIn } from "@/testing/sign-in";
import { openSyncedDevice, type TestDevice, type TestDeviceOptions } from "@/testing/test-device";

export interface ShopDevice extends TestDevice {
  /** The next push reaches the server, and the device sees a timeout. */
  loseNextPushResponse(): void;
}

export interface TestShop {
  /** Signs the merchant in on one more device. */
  addDevice(options?: TestDeviceOptions): Promise<ShopDevice>;
  /** The merchant's first two devices. */
  first: ShopDevice;
  second: ShopDevice;
  phone: string;
}

export interface ServerFixture {
  getServer(): DevServer;
  openShop(): Promise<TestShop>;
  openDevice(session: Session, options?: TestDeviceOptions): Promise<ShopDevice>;
  signInDevice(phone: string, options?: TestDeviceOptions): Promise<ShopDevice>;
  addRepresentative(
    merchant: TestDevice,
  ): Promise<{ id: string; phone: string; device: ShopDevice }>;
}

/** Registers hooks that run one dev server for the file and close each test's devices. */
export function setUpServer(getOptions?: () => Promise<DevServerOptions>): ServerFixture {
  let server: DevServer;
  const devices: TestDevice[] = [];
  beforeAll(async () => {
    server = await startDevServer(await getOptions?.());
  });
  afterEach(() => Promise.all(devices.splice(0).map((device) => device.close())));
  afterAll(() => server.stop());

  async function openDevice(
    session: Session,
    options: TestDeviceOptions = {},
  ): Promise<ShopDevice> {
    let isNextResponseLost = false;
    function wrapApi(realApi: SyncApi): SyncApi {
      const api = options.wrapApi?.(realApi) ?? realApi;
      return {
        ...api,
        async pushMutations(request, signal) {
          const response = await api.pushMutations(request, signal);
          if (!isNextResponseLost) return response;
          isNextResponseLost = false;
          return createFailure({ code: "timeout" });
        },
      };
    }
    const device = await openSyncedDevice(server.url, session, { ...options, wrapApi });
    devices.push(device);
    return Object.assign(device, { loseNextPushResponse: () => void (isNextResponseLost = true) });
  }

  async function signInDevice(phone: string, options?: TestDeviceOptions): Promise<ShopDevice> {
    return openDevice(await signIn(server.url, phone), options);
  }

  return {
    getServer: () => server,
    openDevice,
    signInDevice,
    async addRepresentative(merchant) {
      const phone = createPhone();
      const result = await createRepresentative(merchant.ledger, { name: "Omar", phone });
      await merchant.sync();
      return { id: getValueOrThrow(result).id, phone, device: await signInDevice(phone) };
    },
    async openShop() {
      const phone = createPhone();
      const first = await openDevice(await openShop(server.url, phone));
      const addDevice = (options?: TestDeviceOptions) => signInDevice(phone, options);
      return { phone, first, second: await addDevice(), addDevice };
    },
  };
}

/** Syncs the devices in order, twice, so that each has every other's writes. */
export async function syncAll(...devices: TestDevice[]): Promise<void> {
  for (const device of [...devices, ...devices]) await device.sync();
}
