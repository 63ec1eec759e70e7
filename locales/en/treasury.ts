export const treasury = {
  subtitle: "Your capital and where it is",
  capital: "Capital",
  invested: "{{amount}} invested",
  remaining: "{{amount}} remaining",
  add: "Add",
  withdraw: "Withdraw",
  merchantCapital: "Your own capital",
  shareholderCapital: "Shareholders' balances",
  overInvested: "Your sales hold {{amount}} more than the capital you have recorded.",
  use: {
    title: "How it is used",
    invested: "invested",
    onTime: "Invoices on time",
    overdue: "Overdue invoices",
    available: "Free for new sales",
  },
  limit: {
    title: "Limit per invoice",
    none: "No limit",
    hint: "A sale that finances more than this asks you to confirm.",
  },
  history: "Your capital entries",
  empty: {
    title: "No capital in this currency yet",
    message: "Add the money you put into the shop, and Wafi warns you before a sale goes over it.",
  },
};
