import type { SyncApi } from "@/lib/api/account-api";
import type { AccountSummary, PullResponse, PushRequest, PushResponse } from "@/lib/api/generated";
import { type ApiResult, createRequestSender } from "@/lib/api/http-client";
import { createFailure, createSuccess } from "@/lib/ledger/result";
import { v7 as createUuidV7 } from "uuid";

import type { ReferenceLedger } from "./model/reference-ledger";
import type { Random } from "./random";

/** A defect injected into the transport, to show that the checks detect it. */
export type Defect = "deduplication" | "cursor";

const FAULT_WEIGHTS = {
  none: 11,
  droppedRequest: 1,
  droppedResponse: 2,
  repeatedRequest: 1,
  delayedRequest: 2,
  delayedResponse: 3,
};

export type Fault = keyof typeof FAULT_WEIGHTS;

export interface NetworkOptions {
  serverUrl: string;
  random: Random;
  model: ReferenceLedger;
  defect?: Defect;
  countFault(fault: Fault): void;
  /** Runs other work while a response is on its way. */
  runOtherSteps(): Promise<void>;
}

export interface Network {
  isFaulty: boolean;
  wrapApi(api: SyncApi, account: AccountSummary): SyncApi;
  /** Delivers a request after its sender has timed out. Returns false if there is none. */
  deliverDelayedRequest(): Promise<boolean>;
}

/** It runs one request at a time, so that the model sees pushes in the server's order. */
export function createNetwork(options: NetworkOptions): Network {
  const { serverUrl, random, model, defect } = options;
  const delayedRequests: (() => Promise<unknown>)[] = [];

  async function transmit<Value>(
    deliver: () => Promise<ApiResult<Value>>,
  ): Promise<ApiResult<Value>> {
    const fault = network.isFaulty ? random.pickWeighted(FAULT_WEIGHTS) : "none";
    options.countFault(fault);
    if (fault === "droppedRequest") return createFailure({ code: "unreachable" });
    if (fault === "delayedRequest") {
      delayedRequests.push(deliver);
      return createFailure({ code: "timeout" });
    }
    if (fault === "repeatedRequest") await deliver();
    const response = await deliver();
    if (!response.ok && response.error.code !== "session_revoked") {
      throw new Error(`The server failed with ${response.error.code}`);
    }
    if (fault === "delayedResponse") await options.runOtherSteps();
    return fault === "droppedResponse" ? createFailure({ code: "timeout" }) : response;
  }

  /** With new ids on every delivery, the server cannot recognize a repetition. */
  function replaceMutationIds(request: PushRequest): PushRequest {
    const mutations = request.mutations.map((envelope) => ({ ...envelope, id: createUuidV7() }));
    return { ...request, mutations };
  }

  /** The cursor passes a record that the device never receives. */
  function skipRecord(page: PullResponse): PullResponse {
    return network.isFaulty ? { ...page, records: page.records.slice(1) } : page;
  }

  function wrapApi(api: SyncApi, account: AccountSummary): SyncApi {
    const send = createRequestSender(serverUrl, api.getToken);

    async function push(request: PushRequest, isHeld: boolean): Promise<ApiResult<PushResponse>> {
      const data = defect === "deduplication" ? replaceMutationIds(request) : request;
      const result = await send<PushResponse>({
        method: "POST",
        url: isHeld ? "/sync/held" : "/sync",
        data,
      });
      if (result.ok) model.observeDelivery({ account, request, response: result.value, isHeld });
      return result;
    }

    async function pull(since: string | null): Promise<ApiResult<PullResponse>> {
      const limit = network.isFaulty ? random.pickItem([8, null, null]) : null;
      const result = await send<PullResponse>({ url: "/sync", params: { since, limit } });
      return result.ok && defect === "cursor" ? createSuccess(skipRecord(result.value)) : result;
    }

    return {
      ...api,
      pullChanges: (cursor) => transmit(() => pull(cursor)),
      pushMutations: (request) => transmit(() => push(request, false)),
      submitHeldMutations: (request) => transmit(() => push(request, true)),
    };
  }

  const network: Network = {
    isFaulty: false,
    wrapApi,
    async deliverDelayedRequest() {
      const [deliver] = delayedRequests.splice(random.getInteger(0, delayedRequests.length - 1), 1);
      await deliver?.();
      return deliver !== undefined;
    },
  };
  return network;
}
