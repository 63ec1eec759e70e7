export const accounts = {
  roles: { merchant: "Owner", rep: "Representative", customer: "Customer" },
  signIn: {
    first: {
      title: "Welcome to Wafi",
      message: "Your installments and debts, without the paper books.",
    },
    add: {
      title: "Add an account",
      message:
        "Sign in to a second shop or role. Both stay signed in, and their records never mix.",
    },
    renew: {
      title: "Sign in again",
      message: "Sign in to {{shopName}} to continue syncing. Your records are safe on this device.",
    },
    phone: "Phone number",
    email: "E-mail address",
    phoneHint: "Customers and representatives: use the number that the shop has for you.",
    useEmail: "Use e-mail instead",
    usePhone: "Use a phone number instead",
    sendCode: "Send code",
    disclaimer:
      "Wafi only records installments. It gives no loans and offers no financial services.",
  },
  code: {
    title: "Enter your code",
    sentTo: "We sent 6 digits to {{destination}}.",
    lifetime: "The code works for 10 minutes.",
    label: "6-digit code",
    resendIn: "Send again in {{time}}",
    resend: "Send a new code",
    resent: "A new code is on its way",
    submit: "Sign in",
  },
  errors: {
    invalid_code: "Wrong or expired code",
    destination_locked: "Too many wrong codes. You can try again in {{time}}.",
    rate_limited: "Too many attempts. You can try again in {{time}}.",
    invalid_destination: "A code cannot be sent there. Check what you typed.",
    code_delivery_failed: "The code could not be sent. Try again in a moment.",
    token_expired: "Your sign-in has expired. Ask for a new code.",
    timeout: "The server took too long to answer. Check your connection.",
    unreachable: "Wafi cannot reach the server. Check your connection.",
    unexpected: "Something went wrong. Nothing was lost, so try again.",
  },
  choice: {
    title: "Choose an account",
    message: "{{destination}} belongs to more than one account.",
    singleMessage: "{{destination}} belongs to this account.",
    openShop: "Open a shop of my own",
    openShopHint: "Keep your own installment ledger",
    signedIn: "Signed in",
  },
  shop: {
    title: "Set up your shop",
    message: "These appear on your receipts. You can change them later.",
    notOwner:
      "Not a shop owner? Ask your shop to save {{destination}} for you, then sign in again.",
    name: "Shop name",
    ownerName: "Your name",
    currency: "Main currency",
    currencyHint: "You can sell in both currencies.",
    submit: "Open my shop",
  },
  switcher: {
    title: "Accounts",
    subtitle: "Up to two accounts can be signed in",
    add: "Add an account",
    limitTitle: "Sign out of one first",
    limitMessage: "Two accounts are signed in. Which one should make room?",
  },
  signOut: {
    action: "Sign out",
    title: "Sign out of {{shopName}}?",
    message:
      "Its records are removed from this device. They stay in your account, and come back when you sign in.",
    unsyncedMessage_one:
      "{{count}} change has not reached the server. Signing out now loses it for good.",
    unsyncedMessage_other:
      "{{count}} changes have not reached the server. Signing out now loses them for good.",
    unsyncedAction: "Sign out and lose changes",
    blockedTitle: "Sync your collections first",
    blockedMessage_one:
      "{{count}} payment has not reached the shop. Go online and sync before you sign out.",
    blockedMessage_other:
      "{{count}} payments have not reached the shop. Go online and sync before you sign out.",
    syncNow: "Sync now",
  },
  ended: {
    session_revoked: "This device was signed out of {{shopName}}",
    account_deleted: "Your account at {{shopName}} was closed",
  },
};
