export const shell = {
  tabs: {
    home: "Home",
    customers: "Customers",
    invoices: "Invoices",
    reports: "Reports",
    more: "More",
    collections: "Collections",
    payments: "Payments",
    news: "News",
    settings: "Settings",
  },
  sidebar: "Sections",
  crash: {
    title: "Something went wrong",
    message: "Everything you saved is still on this device.",
  },
  startFailure: {
    title: "Wafi could not open your records",
    message: "Nothing was deleted. Check that the device has free space, then try again.",
  },
  openElsewhere: {
    title: "Wafi is open in another tab",
    message: "To keep your records safe, Wafi works in one tab at a time.",
    action: "Use Wafi here",
  },
};
