export * from "./detail";
export * from "./list";
export * from "./payable";
export * from "./writes";
