export { type ImportBatch, listImports, undoImport, type UndoOutcome } from "./history";
export { type ImportPlan, planImport } from "./plan";
export { type ImportOutcome, saveImport } from "./save";
