export const representatives = {
  title: "Representatives",
  subtitle: "They collect from the customers you assign",
  add: "Invite a representative",
  customerCount_one: "{{count}} customer",
  customerCount_other: "{{count}} customers",
  totalCash: "Cash with representatives",
  notSignedIn: "Not signed in",
  removed: "Removed",
  empty: {
    title: "No representatives yet",
    message:
      "A representative collects from the customers you assign, even offline, and never sees your costs or profit.",
  },
  missing: {
    title: "This representative is not here",
  },
  form: {
    newTitle: "New representative",
    editTitle: "Edit representative",
    save: "Save representative",
    saved: "Representative saved",
    phoneHint: "They sign in with this number.",
    phoneChangeHint: "A new number signs the old one out.",
  },
  invitation: {
    notice: "{{name}} has not signed in yet.",
    send: "Send invitation",
    text: "Hello {{name}}, {{shop}} has added you as a representative on Wafi. Open the app and sign in with {{phone}} to see your customers and record collections.",
  },
  assign: {
    action: "Assigned customers",
    save: "Save assignment",
    saved: "Assignment saved",
    field: "Representative",
    none: "No representative",
  },
  remove: {
    action: "Remove representative",
    title: "Remove {{name}}?",
    message:
      "They are signed out and their customers become unassigned. Their receipts stay, and payments that have not synced yet come to you for review.",
    cashWarning: "They still hold {{amount}}. You can record that handover later.",
    confirm: "Remove",
    done: "Representative removed",
    notice: "This representative was removed and can no longer sign in.",
  },
  collected: "Collected",
  cashWithMe: "Cash with me",
  cashHeld: "Cash held",
  cashUnderReview: "The cash includes {{amount}} from payments that are waiting for review.",
  receiveCash: "Receive cash",
  newCollection: "New collection",
  reassignedCustomer: "Former customer",
  history: {
    label: "History",
    collections: {
      label: "Collections",
      emptyTitle: "No collections in this period",
      emptyMessage: "Every collected payment appears here with its receipt.",
    },
    handovers: {
      label: "Handovers",
      emptyTitle: "No handovers in this period",
      emptyMessage: "A handover appears here when the shop records receiving the cash.",
    },
  },
  home: {
    search: "Search my customers",
    myCustomers: "My customers",
    collectedToday: "Collected today",
    nothingCollected: "Nothing collected yet today",
  },
};
