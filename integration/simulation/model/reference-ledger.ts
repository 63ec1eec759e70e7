import assert from "node:assert/strict";

import type {
  AccountSummary,
  Mutation,
  PushRequest,
  PushResponse,
  Shop,
} from "@/lib/api/generated";
import { RECORD_TYPES } from "@/lib/db/records/record-types";

import { applyRules } from "./apply-rules";
import { addRecord, type Author, type ModelState, RuleViolation } from "./model-state";
import { keepRejectedPayment } from "./payment-rules";

export type Outcome = "accepted" | "rejected" | "held";

export interface Delivery {
  account: AccountSummary;
  request: PushRequest;
  response: PushResponse;
  isHeld: boolean;
}

/** What the shop must hold, given the pushes that reached the server and their order. */
export interface ReferenceLedger {
  state: ModelState;
  outcomes: Map<string, { type: Mutation["type"]; outcome: Outcome }>;
  /** Judges each new mutation itself, and throws if the server's result differs. */
  observeDelivery(delivery: Delivery): void;
}

function holdMutation(state: ModelState, id: string, mutation: Mutation, author: Author): void {
  const isMoney = mutation.type === "receipt.create" && mutation.payload.kind === "payment";
  if (isMoney || mutation.type.startsWith("held_mutation.")) return;
  const { deviceCode, repId: authorRepId } = author;
  addRecord(state, "held_mutation", { id, deviceCode, authorRepId, mutation });
  state.creationTimes.set(id, author.time);
}

/** Returns the rule that `mutation` violates, if any. */
function findViolation(state: ModelState, mutation: Mutation, author: Author): string | undefined {
  try {
    applyRules(state, mutation, author);
    return undefined;
  } catch (error) {
    if (error instanceof RuleViolation) return error.message;
    throw error;
  }
}

export function createReferenceLedger(shop: Shop): ReferenceLedger {
  const recordMaps = Object.fromEntries(RECORD_TYPES.map((type) => [type, new Map()]));
  const state: ModelState = {
    records: recordMaps as ModelState["records"],
    shopId: shop.id,
    fieldTimes: new Map(),
    creationTimes: new Map(),
    receiptDeviceCodes: new Map(),
    clearanceCount: 0,
    readNotificationIds: new Set(),
    notices: [],
  };
  state.records.shop.set(shop.id, shop);
  const outcomes: ReferenceLedger["outcomes"] = new Map();
  const deviceTimes = new Map<string, number>();

  function observeDelivery({ account, request, response, isHeld }: Delivery): void {
    const { deviceCode } = request;
    for (const [index, envelope] of request.mutations.entries()) {
      const { id, timestamp, ...mutation } = JSON.parse(JSON.stringify(envelope));
      let violation: string | undefined;
      if (!outcomes.has(id)) {
        const cappedTime = Math.min(Date.parse(timestamp), Date.parse(response.serverTime));
        const time = Math.max(cappedTime, deviceTimes.get(deviceCode) ?? 0);
        deviceTimes.set(deviceCode, time);
        const author = { deviceCode, repId: account.repId ?? undefined, time };
        if (isHeld) holdMutation(state, id, mutation, author);
        else violation = findViolation(state, mutation, author);
        if (isHeld || violation) keepRejectedPayment(state, mutation, author);
        const judgment = violation ? "rejected" : "accepted";
        outcomes.set(id, { type: envelope.type, outcome: isHeld ? "held" : judgment });
      }
      const outcome = outcomes.get(id)?.outcome;
      const result = response.results[index];
      assert.equal(
        result?.status,
        outcome === "accepted" ? "accepted" : "rejected",
        `The server answered ${JSON.stringify(result)} to ${JSON.stringify(envelope)}; ` +
          `the model has it ${outcome}, violated rule: ${violation ?? "none"}`,
      );
    }
  }

  return { state, outcomes, observeDelivery };
}
