import { validateDatabaseKey } from "../../database-key";
import type { DatabaseStore } from "../../storage";
import { startWorkerClient, type WorkerClient } from "./worker-client";

const START_ATTEMPT_COUNT = 3;
const START_RETRY_DELAY_MS = 300;

export interface WebDatabaseStore extends DatabaseStore {
  /** Starts the worker ahead of the first call, which reports a failure to start. */
  prepare(): void;
  /** Ends the worker, so that another tab can open the files. Open connections then reject. */
  release(): void;
}

/** The browser can release a closed page's lock slightly before its file handles. */
async function startWithRetries(attemptCount: number): Promise<WorkerClient> {
  try {
    return await startWorkerClient();
  } catch (error) {
    if (attemptCount === 1) throw error;
    await new Promise((resolve) => setTimeout(resolve, START_RETRY_DELAY_MS));
    return startWithRetries(attemptCount - 1);
  }
}

export function createWebDatabaseStore(): WebDatabaseStore {
  let clientPromise: Promise<WorkerClient> | undefined;

  function getClient(): Promise<WorkerClient> {
    clientPromise ??= startWithRetries(START_ATTEMPT_COUNT).catch((error: unknown) => {
      clientPromise = undefined;
      throw error;
    });
    return clientPromise;
  }

  return {
    async open(name, key) {
      validateDatabaseKey(key);
      // Without this the browser may evict unsynced records. Firefox prompts, so it is not awaited.
      void navigator.storage.persist();
      const client = await getClient();
      await client.call((api) => api.open(name, key));
      return {
        execute: (sql, parameters) => client.call((api) => api.execute(name, sql, parameters)),
        async close() {
          if (!client.isTerminated()) await client.call((api) => api.close(name));
        },
      };
    },
    exists: async (name) => (await getClient()).call((api) => api.exists(name)),
    erase: async (name) => (await getClient()).call((api) => api.erase(name)),
    prepare: () => void getClient().catch(() => undefined),
    release() {
      // A failed start has already ended its worker and rejected its callers.
      clientPromise?.then(
        (client) => client.terminate(),
        () => undefined,
      );
      clientPromise = undefined;
    },
  };
}
