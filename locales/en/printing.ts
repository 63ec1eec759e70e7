export const printing = {
  actions: {
    print: "Print",
    printReceipt: "Print receipt",
    sharePdf: "Share PDF",
    shareAsPdf: "Share as PDF",
    whatsApp: "WhatsApp",
    setUpPrinter: "Set up a printer",
    changePrinter: "Choose another printer",
    openSettings: "Open settings",
    printAgain: "Print again",
  },
  paper: { title: "Choose the paper", a4: "A4 page", roll: "{{value}} mm receipt roll" },
  progress: { title: "Printing", connecting: "Connecting to the printer", sending: "Sending" },
  printed: "Sent to the printer",
  failures: {
    not_found: "This record no longer exists.",
    clearance_pending: "The clearance can be printed once it has synced and has its number.",
    unexpected: "The document could not be prepared. Try again.",
  },
  problems: {
    no_printer: {
      title: "No printer is paired",
      message: "You can share this as a PDF now, or set up a Bluetooth printer.",
    },
    bluetooth_off: { title: "Bluetooth is off", message: "Turn Bluetooth on, then try again." },
    bluetooth_unsupported: {
      title: "Bluetooth is not available",
      message: "This device cannot connect to a Bluetooth printer.",
    },
    permission_denied: {
      title: "Wafi needs Bluetooth permission",
      message: "Try again and choose Allow, so that Wafi can reach the printer.",
    },
    permission_blocked: {
      title: "Bluetooth permission is turned off",
      message: "Allow Bluetooth or nearby devices for Wafi in the phone's settings.",
    },
    location_off: {
      title: "Location is off",
      message:
        "This phone finds Bluetooth printers only while Location is on. Wafi does not use your location.",
    },
    printer_not_found: {
      title: "The printer was not found",
      message: "Check that it is on, nearby and not connected to another phone.",
    },
    printer_incompatible: {
      title: "Wafi cannot print to this device",
      message: "Choose a receipt printer that supports ESC/POS over Bluetooth Low Energy.",
    },
    connection_lost: {
      title: "The connection was lost",
      message:
        "Only part of it may have printed. Turn the printer off and on before you print again.",
    },
    render_failed: {
      title: "The slip could not be prepared",
      message: "Nothing was sent to the printer.",
    },
  },
  setup: {
    title: "Printer",
    subtitle: "Bluetooth receipt printer",
    defaultPrinter: "Default printer",
    nearby: "Nearby devices",
    emptyTitle: "No printer yet",
    emptyMessage: "Turn your receipt printer on and keep it close, then search for it.",
    scan: "Search for printers",
    scanAgain: "Search again",
    scanning: "Searching…",
    noneFoundTitle: "No printers found",
    noneFoundMessage: "Check that the printer is on and close to the phone.",
    classicNote:
      "Only Bluetooth Low Energy (BLE) printers appear here. Older printers with Bluetooth Classic alone do not.",
    testPage: "Print a test page",
    saveDefault: "Save as default",
    saved: "Printer saved",
    forget: "Forget this printer",
    notSetUp: "Not set up",
    unavailableTitle: "Print through the browser",
    unavailableMessage: "On a computer, Print opens the browser's dialog with all your printers.",
  },
};
