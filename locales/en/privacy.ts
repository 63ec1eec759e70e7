export const privacy = {
  group: "Privacy",
  dataGroup: "Your data",
  hideAmounts: "Hide amounts",
  hideAmountsHint: "When others can see",
  lock: {
    title: "App lock",
    hint: "Fingerprint, face or passcode",
    delay: "Lock when I leave",
    delays: {
      immediately: "Immediately",
      oneMinute: "After 1 minute",
      fiveMinutes: "After 5 minutes",
    },
    unavailable: "Set a screen lock in your phone's settings first",
    enablePrompt: "Turn on Wafi's lock",
    prompt: "Unlock Wafi",
    locked: "Wafi is locked",
    lockedMessage: "Use your fingerprint, face or phone passcode.",
    unlock: "Unlock",
  },
  export: {
    title: "Export data",
    rowHint: "A copy for Excel, or as JSON",
    contents: {
      merchant:
        "One file with your whole ledger: customers, invoices, installments, payments and every other book.",
      rep: "One file with your assigned customers, their invoices, and your collections.",
      customer: "One file with your invoices, installments, payments and notices.",
    },
    format: "Format",
    formats: {
      csv: { title: "CSV", hint: "A ZIP of tables that open in Excel" },
      json: { title: "JSON", hint: "Exact values, for another program" },
    },
    attachments: "Include attachments",
    attachmentsHint: "Photos and PDFs make the file larger",
    warning: "The file is not encrypted. Keep it somewhere safe.",
    action: "Export",
    offline: "The file is prepared on the server.",
    syncing: "Syncing",
    syncingHint: "So that your latest changes are in the file",
    downloading: "Downloading",
    received: "{{size}} so far",
    done: "Your export is ready",
    omitted_one:
      "{{count}} change or attachment is only on this device, so it is not in the file. See Sync in Settings.",
    omitted_other:
      "{{count}} changes or attachments are only on this device, so they are not in the file. See Sync in Settings.",
    errors: {
      sync_failed:
        "Wafi could not sync, so the file would be incomplete. Check your connection and try again.",
      download_failed:
        "The file could not be downloaded. Check your connection and free space, or try again later.",
    },
  },
  deletion: {
    title: "Delete account",
    whatHappens: "What happens",
    consequences: {
      shop: {
        title: "Your whole ledger is deleted",
        text: "Every customer, invoice, payment, book and attachment, with what people still owe you.",
      },
      people: {
        title: "Everyone loses access",
        text: "Your representatives and customers can no longer sign in to your shop.",
      },
      access: {
        title: "You are signed out everywhere",
        text: "Notifications stop. While the shop has your phone number, you can sign in with it again.",
      },
      devices: {
        title: "Devices erase their copy",
        text: "This one at once, and any other the next time it connects.",
      },
      collectionsStay: {
        title: "The shop keeps its ledger",
        text: "Your name, phone and collections stay in it, with any cash that you hold.",
      },
      debtsStay: {
        title: "The shop keeps its ledger",
        text: "Your details, invoices and payments stay in it. What you owe does not change.",
      },
    },
    offline: "An account can only be deleted online.",
    exportFirst: "Export my data first",
    action: "Delete my account",
    confirmShop: "Delete {{shopName}}?",
    confirmAccount: "Delete your account?",
    final: "This cannot be undone. If you need a copy, go back and export your data first.",
    word: "DELETE",
    typeWord: "Type {{word}} to confirm",
    wrongWord: "Type the word {{word}}.",
    unsynced_one:
      "{{count}} payment has not reached the shop. Sync it before you delete your account.",
    unsynced_other:
      "{{count}} payments have not reached the shop. Sync them before you delete your account.",
    unsentWork:
      "Some notes or attachments have not reached the shop yet. Deleting your account now loses them.",
    confirm: "Delete for good",
    done: "Your account was deleted",
  },
  about: {
    title: "About Wafi",
    rowHint: "What it does and what it stores",
    version: "Version {{version}}",
    purpose: {
      title: "Wafi only records installments",
      text: "It gives no loans, offers no financial services and moves no money. Every sale is between the shop and its customer.",
    },
    stored: {
      title: "What it stores",
      text: "The phone or e-mail that you sign in with, your devices' names, and what the shop enters: people's details, invoices, payments, notes, attachments and messages.",
    },
    protection: {
      title: "How it is protected",
      text: "The copy on this device is encrypted. On the server, names, phones, notes and attachments are encrypted with the shop's own key, which the server's operator holds.",
    },
    access: {
      title: "Who sees it",
      text: "The owner sees the whole shop. A representative sees only assigned customers. A customer sees only their own account.",
    },
    ai: {
      title: "The assistant and the accountant",
      text: "When you ask something, the conversation and your totals go to an AI service, with phone numbers removed. It sees a name only if you type one.",
    },
    control: {
      title: "It stays yours",
      text: "You can export your data or delete your account at any time, in Settings.",
    },
  },
};
