import { parseContractRows, parseCsvText } from "@/testing/import-files";
import { toPlain } from "@/testing/ledger-scenario";

async function parseRows(overrides, options) {
  return toPlain(await parseContractRows(overrides, options));
}

async function listImportKeys(overrides) {
  return (await parseRows(overrides)).value.invoices.map(({ importKey }) => importKey);
}

describe("amounts", () => {
  it.each([
    [{ Price: "1,250.500" }, { JOD: "1250.5" }],
    [{ Price: "1.250,500" }, { JOD: "1250.5" }],
    [{ Price: "١٬٢٥٠٫٥ د.أ" }, { JOD: "1250.5" }],
    [{ Price: "1,250", Currency: "USD" }, { USD: "1250" }],
    [{ Price: "$1,250", Currency: "" }, { USD: "1250" }],
  ])("reads %j", async (row, expectedTotal) => {
    expect((await parseRows([row])).value.totals.total).toEqual(expectedTotal);
  });

  it("names a dinar amount that has two readings", async () => {
    expect((await parseRows([{ Price: "1,250" }])).error).toMatchObject({
      code: "ambiguous_decimal_separator",
      cell: { address: "E2" },
      readings: ["1250", "1.25"],
    });
  });

  it("settles the separator from another row", async () => {
    const { value } = await parseRows([{ Price: "1,250" }, { Price: "10,5" }]);
    expect(value.totals.total).toEqual({ JOD: "11.75" });
  });

  it("uses the chosen separator", async () => {
    const { value } = await parseRows([{ Price: "1,250" }], { decimalSeparator: "." });
    expect(value.totals.total).toEqual({ JOD: "1250" });
  });

  it("names two cells with different separators", async () => {
    expect((await parseRows([{ Price: "10.5" }, { Price: "10,5" }])).error).toMatchObject({
      code: "mixed_decimal_separators",
      cells: [{ address: "E2" }, { address: "E3" }],
    });
  });

  it("applies the default currency to blank cells alone", async () => {
    const { value } = await parseRows([{ Currency: "" }, {}], { defaultCurrency: "USD" });
    expect(value.totals.total).toEqual({ USD: "1200", JOD: "1200" });
  });
});

describe("dates", () => {
  it.each([
    "25/9/2026",
    "9/25/26",
    "2026/9/25",
    "٢٥-٠٩-٢٠٢٦",
    "46290",
    "25-Sep-26",
    "September 25, 2026",
    "25 أيلول 2026",
    "2026-09-25 00:00:00",
  ])("reads %s", async (text) => {
    expect((await parseRows([{ "Sale date": text }])).value.invoices[0].saleDate).toBe(
      "2026-09-25",
    );
  });

  it("names a date that has two readings", async () => {
    expect((await parseRows([{ "Sale date": "05/09/2026" }])).error).toMatchObject({
      code: "ambiguous_date_order",
      readings: ["2026-09-05", "2026-05-09"],
    });
  });

  it("uses the chosen order", async () => {
    const { value } = await parseRows([{ "Sale date": "05/09/2026" }], {
      dateOrder: "month_first",
    });
    expect(value.invoices[0].saleDate).toBe("2026-05-09");
  });

  it("names two cells with different orders", async () => {
    const { error } = await parseRows([
      { "Sale date": "25/09/2026" },
      { "Sale date": "09/25/2026" },
    ]);
    expect(error).toMatchObject({
      code: "mixed_date_orders",
      cells: [{ rowNumber: 2 }, { rowNumber: 3 }],
    });
  });
});

describe("contracts", () => {
  it.each([
    [{ Customer: "" }, "customerName", "required"],
    [{ Phone: "079" }, "phone", "invalid_phone"],
    [{ Currency: "EUR" }, "currency", "unknown_currency"],
    [{ Currency: "" }, "currency", "required"],
    [{ Price: "$100" }, "price", "currency_mismatch"],
    [{ Price: "-100" }, "price", "invalid_number"],
    [{ Price: "10.1234" }, "price", "too_many_decimals"],
    [{ "Down payment": "1200" }, "downPayment", "down_payment_too_large"],
    [{ Months: "121" }, "monthCount", "count_out_of_range"],
    [{ "Monthly payment": "50" }, "monthlyAmount", "inconsistent_amount"],
    [{ Paid: "100", Remaining: "900" }, "remainingAmount", "inconsistent_amount"],
    [{ "First due date": "2026-09-04" }, "firstDueDate", "date_too_early"],
    [{ "Sale date": "2027-01-02" }, "saleDate", "future_date"],
  ])("rejects %j", async (row, field, code) => {
    const { error } = await parseRows([row], { today: "2027-01-01" });
    expect(error.rowErrors).toMatchObject([{ rowNumber: 2, field, code }]);
  });

  it("builds the schedule from a monthly payment", async () => {
    const { value } = await parseRows([{ Months: "", "Monthly payment": "500" }]);
    expect(value.invoices[0].schedule.installments).toEqual([
      { amount: "500", dueDate: "2026-10-05" },
      { amount: "500", dueDate: "2026-11-05" },
      { amount: "200", dueDate: "2026-12-05" },
    ]);
  });

  it.each([{ Remaining: "900" }, { "Installments paid": "3" }])(
    "derives the paid amount from %j",
    async (row) => {
      expect((await parseRows([row])).value.invoices[0].paidAmount).toBe("300");
    },
  );

  it("reads the optional columns", async () => {
    const { value } = await parseRows([
      {
        Cost: "900",
        الكفيل: "Omar",
        "هاتف الكفيل": "780000123",
        Rep: "Ali",
        "Contract no.": "17",
        Notes: "Red",
      },
    ]);
    expect(value.invoices).toMatchObject([{ cost: "900", contractNumber: "17", notes: "Red" }]);
    expect(value.customers).toMatchObject([
      { guarantorName: "Omar", guarantorPhone: "+962780000123", representativeName: "Ali" },
    ]);
  });

  it.each([
    ["Profit %", "1320"],
    ["نسبة الربح ٪", "1320"],
    ["Profit", "1200"],
    ["Down payment %", "1200"],
  ])("tells a percentage from an amount under the header %s", async (header, expectedTotal) => {
    expect((await parseRows([{ [header]: "10" }])).value.totals.total).toEqual({
      JOD: expectedTotal,
    });
  });

  it("lists the columns that it did not read", async () => {
    const { value } = await parseRows([{ Color: "Red" }]);
    expect(value.ignoredColumns).toMatchObject([{ address: "H1", text: "Color" }]);
  });

  it("uses an adjusted layout", async () => {
    const layout = { headerRowNumber: 0, columns: { customerName: 1, phone: 0 } };
    const { value } = await parseCsvText("0790000117,Sami", { layout });
    expect(value.customers).toMatchObject([{ name: "Sami", phone: "+962790000117" }]);
  });

  it("reports progress up to the last row", async () => {
    const completedCounts = [];
    const onProgress = ({ completedCount }) => completedCounts.push(completedCount);
    await parseContractRows(Array(450).fill({}), { onProgress });
    expect(completedCounts).toEqual([200, 400, 450]);
  });
});

describe("customers", () => {
  it("imports a row with no contract as a customer", async () => {
    const { value } = await parseRows([
      { Item: "", Price: "", Months: "", "Sale date": "", Notes: "New" },
    ]);
    expect(value).toMatchObject({ customers: [{ name: "Sami K.", notes: "New" }], invoices: [] });
  });

  it("matches customers by phone and normalized name", async () => {
    const { value } = await parseRows([
      { Customer: "أحمد" },
      { Customer: "احمد" },
      { Customer: "لينا" },
    ]);
    expect(value.customers.map(({ name }) => name)).toEqual(["أحمد", "لينا"]);
  });

  it("reports a second guarantor and does not take its phone", async () => {
    const { value } = await parseRows([
      { Guarantor: "Omar" },
      { Guarantor: "Ali", "Guarantor phone": "0780000123" },
    ]);
    expect(value.customers[0].guarantorPhone).toBeUndefined();
    expect(value.customerConflicts).toMatchObject([
      { rowNumber: 3, keptValue: "Omar", ignoredValue: "Ali" },
    ]);
  });
});

describe("import keys", () => {
  it("differ between identical contracts", async () => {
    expect(new Set(await listImportKeys([{}, {}])).size).toBe(2);
  });

  it("survive added rows and an updated paid amount", async () => {
    const [originalKey] = await listImportKeys([{}]);
    expect((await listImportKeys([{ Item: "Fan" }, { Paid: "100" }, {}]))[1]).toBe(originalKey);
  });
});
