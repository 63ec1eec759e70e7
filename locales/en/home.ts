export const home = {
  greeting: {
    short: "Hello, {{name}}",
    morning: "Good morning, {{name}}",
    afternoon: "Good afternoon, {{name}}",
    evening: "Good evening, {{name}}",
  },
  hideAmounts: "Hide amounts",
  showAmounts: "Show amounts",
  switchAccount: "Switch account",
  dueToday: "Due today",
  overdue: "Overdue",
  collectedToday: "Collected today",
  capitalUsed: "Capital used",
  newSale: "New sale",
  payment: "Payment",
  seeAll: "See all {{total}}",
  sections: "Sections",
  firstSale: {
    title: "Record your first sale",
    message: "Wafi builds the schedule and shows here who should pay each day.",
    action: "Start a sale",
  },
};
