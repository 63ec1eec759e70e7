import { useRememberedChoice } from "@/hooks/use-remembered-choice";

import { PLAN_MODES, type PlanMode } from "./sale-schema";

/** Whether the last sale was by months or by monthly payment. */
export function usePlanMode(): [PlanMode, (mode: PlanMode) => void] {
  return useRememberedChoice("planMode", PLAN_MODES, "months");
}
