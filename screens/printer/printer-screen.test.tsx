import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createFailure, createSuccess } from "@/lib/ledger";
import { setDefaultPrinter, usePrinterSettings } from "@/store/printer";
import { renderScreen } from "@/testing/render-screen";
import { createTestLedger } from "@/testing/test-ledger";
import { createTestServices } from "@/testing/test-services";
import { createTestThermalPrinting, layOutSlip } from "@/testing/thermal-printing";
import { pressControl } from "@/testing/user-actions";

async function renderSetup(printer = null) {
  await setDefaultPrinter(printer);
  const thermalPrinting = createTestThermalPrinting();
  const links = { ...createTestServices().links, openAppSettings: jest.fn() };
  await renderScreen("Printer", { services: { thermalPrinting, links } });
  return { ...thermalPrinting, links };
}

test("finds a printer, prints a test page and saves it as the default", async () => {
  const { transport } = await renderSetup();
  await pressControl("Search for printers");
  await pressControl(/Virtual printer/);
  fireEvent.press(screen.getByRole("radio", { name: "80 mm" }));
  await pressControl("Print a test page");
  await layOutSlip();
  await screen.findByText("Sent to the printer");
  expect(transport.output.getState().paper.width).toBe(576);
  expect(usePrinterSettings.getState().defaultPrinter).toBeNull();

  await pressControl("Save as default");
  await screen.findByText("Printer saved");
  expect(usePrinterSettings.getState().defaultPrinter).toEqual({
    deviceId: "virtual-printer",
    name: "Virtual printer",
    widthMm: 80,
  });
});

test("says so when the search finds nothing", async () => {
  const { transport } = await renderSetup();
  jest.spyOn(transport, "scan").mockResolvedValue(createSuccess(undefined));
  await pressControl("Search for printers");
  expect(await screen.findByText("No printers found")).toBeOnTheScreen();
});

test("opens the settings when the permission is denied for good", async () => {
  const { transport, links } = await renderSetup();
  jest
    .spyOn(transport, "scan")
    .mockResolvedValue(createFailure({ code: "permission_denied", canAskAgain: false }));
  await pressControl("Search for printers");
  await pressControl("Open settings");
  expect(links.openAppSettings).toHaveBeenCalledTimes(1);
});

test("forgets the default printer", async () => {
  await renderSetup({ deviceId: "id", name: "MTP-II", widthMm: 58 });
  await pressControl("Forget this printer");
  await waitFor(() => expect(screen.queryByText("MTP-II")).toBeNull());
  expect(screen.getByText("No printer yet")).toBeOnTheScreen();
});

test("is reached from a representative's settings", async () => {
  const ledger = await createTestLedger({ account: { role: "rep" } });
  const services = { thermalPrinting: createTestThermalPrinting() };
  const { navigation } = await renderScreen("Settings", { ledger, services });
  await pressControl(/Printer/);
  expect(navigation.getCurrentRoute().name).toBe("Printer");
});
