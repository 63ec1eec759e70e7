import type { SqlConnection } from "@/lib/db/sql-connection";
import { createFailure } from "@/lib/ledger/result";
import type { AppServices } from "@/lib/services/app-services";

export const SERVICE_FAULTS = ["stalled-database", "failed-database", "denied-permission"] as const;

export type ServiceFault = (typeof SERVICE_FAULTS)[number];

export interface FaultControl {
  /** `undefined` clears the fault and resumes stalled statements. */
  setFault(fault: ServiceFault | undefined): void;
  /** The number of SQL statements in progress, without the stalled ones. */
  getPendingStatementCount(): number;
}

declare global {
  interface Window {
    faultControl?: FaultControl;
  }
}

const DENIAL = createFailure({ code: "permission_denied", canAskAgain: false } as const);

/** Wraps `services` so that the loading, error and permission-denied states can be shown on demand. */
export function injectFaults(services: AppServices): {
  services: AppServices;
  control: FaultControl;
} {
  const { databases, filePicker, thermalPrinting } = services;
  const resumeCallbacks: (() => void)[] = [];
  let fault: ServiceFault | undefined;
  let pendingStatementCount = 0;

  function wrapConnection(connection: SqlConnection): SqlConnection {
    return {
      ...connection,
      async execute(sql, parameters) {
        if (fault === "stalled-database") {
          await new Promise<void>((resume) => resumeCallbacks.push(resume));
        }
        // Transaction statements still run, so that the connection is usable after the fault.
        if (fault === "failed-database" && /^\s*(select|with)\b/i.test(sql)) {
          throw new Error(`Injected fault ${fault}`);
        }
        pendingStatementCount++;
        return connection.execute(sql, parameters).finally(() => pendingStatementCount--);
      },
    };
  }

  return {
    services: {
      ...services,
      databases: {
        ...databases,
        open: async (name, key) => wrapConnection(await databases.open(name, key)),
      },
      filePicker: {
        ...filePicker,
        pickPhoto: async (options) =>
          fault === "denied-permission" ? DENIAL : filePicker.pickPhoto(options),
        pickDocument: async (options) =>
          fault === "denied-permission" ? DENIAL : filePicker.pickDocument(options),
      },
      thermalPrinting: thermalPrinting && {
        ...thermalPrinting,
        transport: {
          ...thermalPrinting.transport,
          scan: async (onDiscover, signal) =>
            fault === "denied-permission"
              ? DENIAL
              : thermalPrinting.transport.scan(onDiscover, signal),
        },
      },
    },
    control: {
      setFault(newFault) {
        fault = newFault;
        resumeCallbacks.splice(0).forEach((resume) => resume());
      },
      getPendingStatementCount: () => pendingStatementCount,
    },
  };
}
