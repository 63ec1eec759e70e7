export const customerSelection = {
  selectedCount_one: "{{count}} selected",
  selectedCount_other: "{{count}} selected",
  selectAll: "Select all {{total}}",
  clearAll: "Clear selection",
};
