import type { Session } from "@/lib/api/generated";
import { createCustomer } from "@/lib/db/customers";
import { getUnsyncedCounts } from "@/lib/db/outbox/outbox-items";
import { createRepresentative } from "@/lib/db/representatives";
import { getValueOrThrow } from "@/lib/ledger/result";
import { createPhone, openShop, signIn } from "@/testing/sign-in";

import { runRandomAction } from "./actions";
import type { ActionContext } from "./actions/action";
import { sellToCustomer } from "./actions/sales-actions";
import { checkDevice } from "./checks";
import { createReferenceLedger, type ReferenceLedger } from "./model/reference-ledger";
import { createNetwork, type Defect, type Network } from "./network";
import { createRandom } from "./random";
import { checkReports } from "./report-checks";
import { createSimulatedDevice, type SimulatedDevice } from "./simulated-device";

const STEP_COUNT = 60;
const STEP_WEIGHTS = {
  write: 74,
  sync: 16,
  crash: 3,
  delayedRequest: 3,
  clockChange: 3,
  signOut: 1,
};
const HOUR_MS = 3_600_000;

export interface SimulationOptions {
  serverUrl: string;
  seed: number;
  defect?: Defect;
  /** Called for each step, fault and mutation outcome. */
  countEvent(name: string): void;
}

/** One shop with three merchant devices, two representatives and a customer. */
class ShopSimulation {
  private readonly random;
  private readonly devices: SimulatedDevice[] = [];
  private readonly model: ReferenceLedger;
  private readonly network: Network;
  private readonly sharedPhones = [createPhone(), createPhone()] as const;
  private signedInCustomerId = "";
  private isCrashing = false;

  constructor(
    private readonly options: SimulationOptions,
    private readonly ownerSession: Session,
  ) {
    const { shopId: id, shopName: name, displayName: ownerName } = ownerSession.account;
    const settings = { defaultCurrency: "JOD", timeZone: "Asia/Amman", reminderDays: 3 } as const;
    this.random = createRandom(options.seed);
    this.model = createReferenceLedger({ id, name, ownerName, ...settings });
    this.network = createNetwork({
      ...options,
      random: this.random,
      model: this.model,
      countFault: (fault) => options.countEvent(`network ${fault}`),
      runOtherSteps: () => this.runSteps(this.isCrashing ? 0 : 2),
    });
  }

  async run(ownerPhone: string): Promise<void> {
    try {
      const owner = await this.setUp(ownerPhone);
      this.network.isFaulty = true;
      await this.runSteps(STEP_COUNT);
      this.network.isFaulty = false;
      await this.syncAllDevices();

      for (const device of this.devices) await checkDevice(this.model, device);
      const others = this.listActiveDevices().filter(({ app }) => app.session.role !== "merchant");
      await checkReports(
        owner.app.ledger,
        others.map(({ app }) => app.ledger),
      );
      for (const { type, outcome } of this.model.outcomes.values()) {
        this.options.countEvent(`${outcome} ${type}`);
      }
    } finally {
      await Promise.all(this.devices.map((device) => device.close()));
    }
  }

  private pickClockError(): number {
    return this.random.getInteger(-5, 5) * HOUR_MS;
  }

  private async addDevice(session: Session): Promise<SimulatedDevice> {
    const { serverUrl } = this.options;
    const device = await createSimulatedDevice(
      serverUrl,
      session,
      this.network,
      this.pickClockError(),
    );
    this.devices.push(device);
    return device;
  }

  private getContext({ app: { ledger } }: SimulatedDevice): ActionContext {
    const { random, sharedPhones, signedInCustomerId } = this;
    return { ledger, random, sharedPhones, signedInCustomerId };
  }

  private listActiveDevices(): SimulatedDevice[] {
    return this.devices.filter(({ app }) => !app.accountEnd);
  }

  private async setUp(ownerPhone: string): Promise<SimulatedDevice> {
    const owner = await this.addDevice(this.ownerSession);
    const { ledger } = owner.app;
    const repPhones = [createPhone(), createPhone()];
    let customerPhone = "";
    for (const phone of repPhones) {
      const rep = getValueOrThrow(await createRepresentative(ledger, { name: "Omar", phone }));
      customerPhone = createPhone();
      const customer = { name: "Sami", phone: customerPhone, repId: rep.id };
      this.signedInCustomerId = getValueOrThrow(await createCustomer(ledger, customer)).id;
      await sellToCustomer(this.getContext(owner), this.signedInCustomerId);
    }
    await owner.app.sync();
    await this.addDevice(this.ownerSession);
    for (const phone of [ownerPhone, ...repPhones, customerPhone]) {
      await this.addDevice(await signIn(this.options.serverUrl, phone));
    }
    return owner;
  }

  /** The first device signs the third out remotely. */
  private async signOutDevice(): Promise<void> {
    const api = this.devices[0]?.app.api;
    const sessions = api ? getValueOrThrow(await api.listSessions()) : [];
    const session = sessions.find(({ deviceCode }) => deviceCode === "C");
    if (api && session) getValueOrThrow(await api.revokeSession(session.id));
  }

  private async runSteps(stepCount: number): Promise<void> {
    for (let index = 0; index < stepCount; index++) {
      const step = this.random.pickWeighted(STEP_WEIGHTS);
      const device = this.random.pickItem(
        this.listActiveDevices().flatMap((candidate) =>
          Array<SimulatedDevice>(
            { merchant: 5, rep: 2, customer: 1 }[candidate.app.session.role],
          ).fill(candidate),
        ),
      );
      if (!device || (device.isSyncing && (step === "sync" || step === "crash"))) continue;
      this.options.countEvent(`step ${step}`);
      await this.runStep(step, device);
    }
  }

  private async runStep(
    step: keyof typeof STEP_WEIGHTS,
    device: SimulatedDevice,
  ): Promise<unknown> {
    switch (step) {
      case "write":
        await runRandomAction(this.getContext(device));
        return device.recordSavedMutationIds();
      case "sync":
        return device.trySync();
      case "crash":
        this.isCrashing = true;
        await device.crashDuringSync(this.random.getInteger(0, 50));
        return (this.isCrashing = false);
      case "delayedRequest":
        return this.network.deliverDelayedRequest();
      case "clockChange":
        return (device.clockErrorMs = this.pickClockError());
      case "signOut":
        return this.signOutDevice();
    }
  }

  /** The first round sends every write, and the second brings each device those of the others. */
  private async syncAllDevices(): Promise<void> {
    for (const { app } of this.listActiveDevices()) {
      if ((await getUnsyncedCounts(app.ledger)).waitingCount > 0) await app.sync();
    }
    while (await this.network.deliverDelayedRequest());
    for (const device of this.listActiveDevices()) await device.app.sync();
  }
}

/** Throws if a device or the server disagrees with the reference model. */
export async function simulateShop(options: SimulationOptions): Promise<void> {
  const ownerPhone = createPhone();
  const ownerSession = await openShop(options.serverUrl, ownerPhone);
  await new ShopSimulation(options, ownerSession).run(ownerPhone).catch((error: Error) => {
    error.message = `Seed ${options.seed}: ${error.message}`;
    throw error;
  });
}
