export * from "./collection-items";
export * from "./due-groups";
export * from "./list";
