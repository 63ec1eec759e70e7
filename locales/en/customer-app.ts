export const customerApp = {
  nextDue: {
    upcoming: "Next payment",
    today: "Due today",
    overdue: "Due now",
    installment: "installment {{number}} of {{total}}",
    debt: "Debt",
    dueCount_one: "{{count}} payment",
    dueCount_other: "{{count}} payments",
  },
  balance: "Remaining balance",
  paidUp: {
    title: "You owe nothing",
    message: "New purchases and their installments will appear here.",
  },
  blocked: {
    title: "New purchases are paused",
    message: "The shop has paused new sales on your account. You can still pay what is due.",
  },
  callShop: "Call the shop",
  invoices: "My invoices",
  clearance: "Clearance",
  clearanceFor: "Download the clearance for {{item}}",
  news: "Shop news",
  payments: {
    title: "My payments",
    statement: "Statement",
    downPayment: "Down payment",
    cancelled: "Sale cancelled",
    empty: {
      title: "No payments yet",
      message: "Each payment that the shop records appears here with its receipt.",
    },
  },
};
