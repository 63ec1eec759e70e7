export const customerAccess = {
  title: "Customer app",
  subtitle: "Customers who sign in get receipts, reminders and news",
  summary: "{{signedIn}} of {{total}} signed in",
  status: {
    signed_in: "Signed in",
    not_signed_in: "Not signed in",
    no_phone: "Add a phone so they can sign in",
    shared_phone: "Their phone opens another customer",
  },
  invite: "Invite",
  inviteCustomer: "Invite {{name}}",
  invitationText:
    "Hello {{name}}, you can follow your installments and receipts with {{shop}} on Wafi. Open the app and sign in with {{phone}}.",
  empty: {
    not_signed_in: {
      title: "Nobody to invite",
      message: "Customers who have not signed in appear here.",
    },
    signed_in: {
      title: "Nobody has signed in yet",
      message: "Send an invitation to those who have not.",
    },
  },
  holder: {
    title: "This phone signs in to",
    question: "Which customer should this phone open?",
    saved: "The phone now opens {{name}}",
  },
};
