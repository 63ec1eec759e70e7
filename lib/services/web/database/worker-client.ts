import wasmUrl from "@evolu/sqlite-wasm/sqlite3.wasm";
import { wrap, type Remote } from "comlink";
import type { DatabaseWorkerApi } from "./worker";

export interface WorkerClient {
  /** Rejects when the worker fails or is terminated, where a bare remote call would never settle. */
  call<Value>(invoke: (api: Remote<DatabaseWorkerApi>) => Promise<Value>): Promise<Value>;
  terminate(): void;
  isTerminated(): boolean;
}

export async function startWorkerClient(): Promise<WorkerClient> {
  const worker = new Worker(new URL("./worker", window.location.href));
  const api = wrap<DatabaseWorkerApi>(worker);
  const pendingRejections = new Set<(error: Error) => void>();
  let terminationError: Error | undefined;

  function terminate(reason: string): void {
    const error = (terminationError ??= new Error(`The database worker ${reason}`));
    worker.terminate();
    pendingRejections.forEach((reject) => reject(error));
    pendingRejections.clear();
  }

  const client: WorkerClient = {
    call: (invoke) =>
      new Promise((resolve, reject) => {
        if (terminationError) throw terminationError;
        pendingRejections.add(reject);
        invoke(api)
          .then(resolve, reject)
          .finally(() => pendingRejections.delete(reject));
      }),
    terminate: () => terminate("was terminated"),
    isTerminated: () => terminationError !== undefined,
  };
  worker.addEventListener("error", (event) => terminate(`failed: ${event.message}`));

  try {
    await client.call((remote) => remote.initialize(new URL(wasmUrl, window.location.href).href));
  } catch (error) {
    client.terminate();
    throw error;
  }
  return client;
}
