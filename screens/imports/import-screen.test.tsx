import { screen, waitFor } from "@testing-library/react-native";

import { listInvoices } from "@/lib/db/invoices";
import { createSuccess } from "@/lib/ledger";
import { buildContractSheet, buildWorkbook, readImportSample } from "@/testing/import-files";
import { toPlain } from "@/testing/ledger-scenario";
import { renderScreen } from "@/testing/render-screen";
import { createTestLedger } from "@/testing/test-ledger";
import { createTestServices } from "@/testing/test-services";
import { pressControl } from "@/testing/user-actions";

const HEADER = "Customer,Item,Currency,Price,Months,Sale date";

async function chooseFile(content: Uint8Array | string[]) {
  const bytes = Array.isArray(content) ? Buffer.from(content.join("\n")) : content;
  const filePicker = {
    ...createTestServices().filePicker,
    pickDocument: async () =>
      createSuccess({ name: "ledger.csv", mimeType: "text/csv", bytes: new Uint8Array(bytes) }),
  };
  const ledger = await createTestLedger({ now: "2027-01-10T09:00:00Z" });
  const app = await renderScreen("Import", { ledger, services: { filePicker } });
  await pressControl("Choose a file");
  return app;
}

async function saveImport() {
  await pressControl("Import");
  await screen.findByText("Import complete");
}

it("shares the template", async () => {
  const { services } = await renderScreen("Import");
  await pressControl("Get the template");
  expect(services.log.sharedFiles).toMatchObject([{ name: "wafi-import-en.xlsx" }]);
});

it("previews the totals per currency and saves only on confirmation", async () => {
  const { ledger } = await chooseFile(readImportSample("workbook.xlsx"));
  expect(await screen.findByText("640.375 JOD")).toBeOnTheScreen();
  expect(screen.getByText("1,100.00 USD")).toBeOnTheScreen();
  expect(await listInvoices(ledger)).toEqual([]);
  await saveImport();
  expect(await listInvoices(ledger)).toHaveLength(4);
});

it("finds nothing new in a file that was imported", async () => {
  await chooseFile(readImportSample("clean.csv"));
  await saveImport();
  await pressControl("Done");
  await pressControl("Choose a file");
  expect(await screen.findByText("Nothing new in this file")).toBeOnTheScreen();
  expect(screen.getByText("Contracts imported before · 4")).toBeOnTheScreen();
});

it("undoes a past import", async () => {
  const { ledger } = await chooseFile(readImportSample("clean.csv"));
  await saveImport();
  await pressControl("Done");
  await pressControl(/^Undo the import of/);
  await pressControl("Undo import");
  await waitFor(async () => expect(await listInvoices(ledger)).toEqual([]));
  expect(await screen.findByText("Bring your books in")).toBeOnTheScreen();
});

it("names each bad row with its cell and cause", async () => {
  await chooseFile(readImportSample("two-bad-rows.csv"));
  expect(await screen.findByText("Row 3 · Paid so far")).toBeOnTheScreen();
  expect(screen.getByText("Cell K3")).toBeOnTheScreen();
  expect(screen.getByText(/more than the contract's total, 450.563 JOD/)).toBeOnTheScreen();
  expect(screen.getByText(/^This is not a date/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Import" })).toBeNull();
});

it("explains a file that cannot be read", async () => {
  await chooseFile(new Uint8Array([0xd0, 0xcf, 0x11, 0xe0]));
  expect(await screen.findByText(/^This file could not be read/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Adjust columns" })).toBeNull();
});

it("asks about the separator, the date order and the currency in turn", async () => {
  const { ledger } = await chooseFile([
    "Customer;Item;Price;Months;Sale date",
    "Sami;Oven;1,250;10;05/09/2026",
  ]);
  await pressControl(/^1250/);
  await pressControl(/^9 May 2026/);
  await pressControl("USD");
  await saveImport();
  expect(toPlain(await listInvoices(ledger))).toMatchObject([
    { currency: "USD", remainingAmount: "1250", saleDate: "2026-05-09" },
  ]);
});

it("asks which sheet to import", async () => {
  await chooseFile(
    buildWorkbook({
      Amman: buildContractSheet([{}]),
      Irbid: buildContractSheet([{ Item: "Fan" }]),
    }),
  );
  await pressControl("Irbid");
  expect(await screen.findByText("Fan · 12 months")).toBeOnTheScreen();
});

it("lets the user map a column with an unknown header", async () => {
  await chooseFile([HEADER.replace("Price", "Value"), "Sami,Oven,JOD,600,10,2026-09-05"]);
  expect(await screen.findByText("Still needed: Price")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Continue" })).toBeDisabled();
  await pressControl(/^Value/);
  await pressControl("Price", "radio");
  await pressControl("Continue");
  expect(await screen.findByText("Oven · 10 months")).toBeOnTheScreen();
});

it("lists everything that it leaves out", async () => {
  await chooseFile([
    `${HEADER},Guarantor,Representative,Color`,
    "Sami,Oven,JOD,600,10,2026-09-05,Ali,Zaid,Red",
    "Sami,Fan,JOD,60,3,2026-09-05,Omar,Zaid,Blue",
    "Total,,,660,,,,,",
  ]);
  expect(await screen.findByText("Columns not imported · 1")).toBeOnTheScreen();
  expect(screen.getByText("Rows skipped · 1")).toBeOnTheScreen();
  expect(screen.getByText("Representatives not matched · 1")).toBeOnTheScreen();
  await pressControl(/^Conflicting details/);
  expect(await screen.findByText("Guarantor · Ali is kept, not Omar")).toBeOnTheScreen();
});

it("goes back from the columns to the preview, and then to the start", async () => {
  await chooseFile(readImportSample("clean.csv"));
  await pressControl("Adjust columns");
  await pressControl("Back");
  expect(await screen.findByText("Check and import")).toBeOnTheScreen();
  await pressControl("Back");
  expect(await screen.findByText("Bring your books in")).toBeOnTheScreen();
});
