export * from "./detail";
export * from "./list";
export * from "./payment-record";
export * from "./writes";
