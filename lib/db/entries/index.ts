export * from "./balances";
export * from "./list";
export * from "./writes";
