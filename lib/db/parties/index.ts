export * from "./distribution";
export * from "./list";
export * from "./writes";
