export * from "./list";
export * from "./totals";
export * from "./writes";
