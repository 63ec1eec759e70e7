import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createFailure } from "@/lib/ledger";
import { setDefaultPrinter } from "@/store/printer";
import { addCustomer, addPayment, addSale } from "@/testing/ledger-scenario";
import { renderComponent, renderScreen } from "@/testing/render-screen";
import { createTestLedger } from "@/testing/test-ledger";
import { createTestServices } from "@/testing/test-services";
import { createTestThermalPrinting, layOutSlip } from "@/testing/thermal-printing";
import { pressControl } from "@/testing/user-actions";
import { DocumentActionBar, DocumentPreview } from ".";

const PRINTER = { deviceId: "virtual-printer", name: "Virtual printer", widthMm: 80 };

async function renderReceipt({ printer = null, language = "en", services = {} } = {}) {
  await setDefaultPrinter(printer);
  const ledger = await createTestLedger();
  const customerId = await addCustomer(ledger, { phone: "0791234567" });
  const source = {
    type: "receipt",
    id: await addPayment(ledger, await addSale(ledger, customerId), 180),
  };
  const thermalPrinting = createTestThermalPrinting();
  const app = await renderComponent(
    <>
      <DocumentPreview source={source} />
      <DocumentActionBar source={source} />
    </>,
    { ledger, language, services: { thermalPrinting, ...services } },
  );
  await screen.findByTestId("document-preview");
  return { ...app, ...thermalPrinting, log: app.services.log };
}

test.each([
  ["en", "One hundred eighty US dollars only"],
  ["ar", "فقط مائة وثمانون دولاراً أمريكياً لا غير"],
])("previews the receipt in %s", async (language, words) => {
  await renderReceipt({ language });
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test("sends the text to the customer's chat", async () => {
  const { log } = await renderReceipt();
  await pressControl("WhatsApp");
  await waitFor(() =>
    expect(log.whatsAppMessages).toEqual([
      { phone: "+962791234567", text: expect.stringContaining("Remaining: 920.00 USD") },
    ]),
  );
});

test("offers the PDF when no printer is paired", async () => {
  const { log } = await renderReceipt();
  await pressControl("Print receipt");
  expect(await screen.findByText("No printer is paired")).toBeOnTheScreen();
  await pressControl("Share as PDF");
  await waitFor(() => expect(screen.queryByText("No printer is paired")).toBeNull());
  expect(log.sharedDocuments).toEqual([
    { name: "Receipt A-0002", html: expect.stringContaining("180.00") },
  ]);
});

test("leads from the prompt to printer set-up", async () => {
  const { navigation } = await renderReceipt();
  await pressControl("Print receipt");
  await pressControl("Set up a printer");
  expect(navigation.getCurrentRoute().name).toBe("Printer");
});

test("prints once, at the printer's width, however often Print is pressed", async () => {
  const { transport } = await renderReceipt({ printer: PRINTER });
  const send = jest.spyOn(transport, "send");
  const button = screen.getByRole("button", { name: "Print receipt" });
  await act(async () => fireEvent.press(button));
  await screen.findByText("Connecting to the printer");
  await act(async () => fireEvent.press(button));
  await layOutSlip();

  await screen.findByText("Sent to the printer");
  expect(send).toHaveBeenCalledTimes(1);
  expect(transport.output.getState().paper.width).toBe(576);
});

test("shows how much has been sent", async () => {
  const { transport } = await renderReceipt({ printer: PRINTER });
  jest.spyOn(transport, "send").mockImplementation((_id, _bytes, onProgress) => {
    onProgress(0.4);
    return new Promise(() => {});
  });
  await pressControl("Print receipt");
  await layOutSlip();
  expect(await screen.findByRole("progressbar", { name: "Sending" })).toHaveAccessibilityValue({
    now: 40,
  });
});

test.each([
  [{ code: "bluetooth_off" }, "Bluetooth is off", "Try again"],
  [
    { code: "permission_denied", canAskAgain: true },
    "Wafi needs Bluetooth permission",
    "Try again",
  ],
  [
    { code: "permission_denied", canAskAgain: false },
    "Bluetooth permission is turned off",
    "Open settings",
  ],
  [{ code: "printer_not_found" }, "The printer was not found", "Choose another printer"],
  [{ code: "connection_lost" }, "The connection was lost", "Print again"],
])("prompts after %j and offers the PDF", async (error, title, remedy) => {
  const { transport } = await renderReceipt({ printer: PRINTER });
  jest.spyOn(transport, "send").mockResolvedValue(createFailure(error));
  await pressControl("Print receipt");
  await layOutSlip();
  expect(await screen.findByText(title)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: remedy })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Share as PDF" })).toBeOnTheScreen();
});

test("prints again after a lost connection only when asked", async () => {
  const { transport } = await renderReceipt({ printer: PRINTER });
  jest.spyOn(transport, "send").mockResolvedValueOnce(createFailure({ code: "connection_lost" }));
  await pressControl("Print receipt");
  await layOutSlip();
  await screen.findByText("The connection was lost");
  expect(transport.output.getState().paper).toBeNull();

  await pressControl("Print again");
  await layOutSlip();
  await screen.findByText("Sent to the printer");
  expect(transport.output.getState().paper.isCut).toBe(true);
});

test("asks a computer for the paper and prints through the browser", async () => {
  const computer = createTestServices();
  const pdf = { ...computer.pdf, paperFormats: ["a4", "roll58", "roll80"] };
  await renderReceipt({ services: { thermalPrinting: undefined, pdf } });
  await pressControl("Print receipt");
  await pressControl(/58 mm receipt roll/);
  await waitFor(() => expect(computer.log.printedDocuments[0].html).toContain("size: 58mm"));
});

test("prints a customer's statement on A4 even with a thermal printer paired", async () => {
  await setDefaultPrinter(PRINTER);
  const ledger = await createTestLedger();
  const customerId = await addCustomer(ledger);
  await addSale(ledger, customerId);
  const { services } = await renderScreen("Customer", {
    ledger,
    params: { customerId },
    services: { thermalPrinting: createTestThermalPrinting() },
  });
  await pressControl(/Customer statement/);
  await pressControl(/Print$/);
  await waitFor(() => expect(services.log.printedDocuments[0].html).toContain("1,100.00 USD"));
});
