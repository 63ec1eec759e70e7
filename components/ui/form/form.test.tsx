import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import Decimal from "decimal.js";
import { BackHandler } from "react-native";
import { z } from "zod";

import { AmountField, DateField, FormSheet, TextField, useZodForm } from "@/components/ui";
import { chooseDate } from "@/testing/date-picker";
import { renderUi } from "@/testing/render-ui";

function EntrySheet({ onSubmit, onClose }) {
  const form = useZodForm({
    defaultValues: { amount: "", date: "2026-03-15", note: "" },
    schema: (rules) =>
      z.object({
        amount: rules.amount("JOD"),
        date: rules.pastDate("2026-03-15"),
        note: rules.optional(rules.text),
      }),
    onSubmit,
  });
  return (
    <FormSheet form={form} title="Entry" onClose={onClose}>
      <AmountField form={form} name="amount" label="Amount" currency="JOD" />
      <DateField form={form} name="date" label="Date" today="2026-03-15" />
      <TextField form={form} name="note" label="Note" optional />
    </FormSheet>
  );
}

async function renderEntrySheet(onSubmit = jest.fn(async () => ({ ok: true, value: null }))) {
  const onClose = jest.fn();
  await renderUi(<EntrySheet onSubmit={onSubmit} onClose={onClose} />);
  await screen.findByLabelText("Amount");
  return { onSubmit, onClose };
}

const typeAmount = (text) =>
  act(async () => fireEvent.changeText(screen.getByLabelText("Amount"), text));
const pressButton = (name) =>
  act(async () => fireEvent.press(screen.getByRole("button", { name })));

afterEach(() => jest.restoreAllMocks());

it("submits parsed values and reads a blank optional field as absent", async () => {
  const { onSubmit } = await renderEntrySheet();
  await typeAmount("١٢٫٥");
  await pressButton("Save");
  expect(onSubmit).toHaveBeenCalledWith({ amount: new Decimal("12.5"), date: "2026-03-15" });
});

it("shows the cause beside the field and keeps the typed text", async () => {
  const { onSubmit } = await renderEntrySheet();
  await typeAmount("1.2345");
  await pressButton("Save");
  expect(screen.getByRole("alert")).toHaveTextContent("Use at most 3 digits after the point.");
  expect(screen.getByLabelText("Amount")).toHaveDisplayValue("1.2345");
  expect(onSubmit).not.toHaveBeenCalled();
});

it("asks which reading of 1,250 JOD is meant", async () => {
  const { onSubmit } = await renderEntrySheet();
  await typeAmount("1,250");
  await pressButton("Save");
  expect(onSubmit).not.toHaveBeenCalled();
  expect(screen.getByRole("button", { name: "1.250 JOD" })).toBeOnTheScreen();
  await pressButton("1,250.000 JOD");
  await pressButton("Save");
  expect(onSubmit.mock.calls[0][0].amount.toFixed()).toBe("1250");
});

it("saves once on a double tap", async () => {
  const { onSubmit } = await renderEntrySheet();
  await typeAmount("5");
  await act(async () => {
    fireEvent.press(screen.getByRole("button", { name: "Save" }));
    fireEvent.press(screen.getByRole("button", { name: "Save" }));
  });
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

it("saves again only after a value has changed", async () => {
  const { onSubmit } = await renderEntrySheet();
  await typeAmount("5");
  await pressButton("Save");
  await pressButton("Save");
  expect(onSubmit).toHaveBeenCalledTimes(1);
  await typeAmount("6");
  await pressButton("Save");
  expect(onSubmit).toHaveBeenCalledTimes(2);
});

it("shows a rejected save with its figure", async () => {
  const error = { code: "overpayment", field: "amount", amount: new Decimal(50), currency: "USD" };
  await renderEntrySheet(jest.fn(async () => ({ ok: false, error })));
  await typeAmount("60");
  await pressButton("Save");
  expect(screen.getByRole("alert")).toHaveTextContent("Only 50.00 USD is left to pay.");
});

it("reports a save that throws", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  await renderEntrySheet(jest.fn().mockRejectedValue(new Error("disk full")));
  await typeAmount("60");
  await pressButton("Save");
  expect(screen.getByText(/This could not be saved/)).toBeOnTheScreen();
});

it("takes a date from the platform's picker", async () => {
  const { onSubmit } = await renderEntrySheet();
  await typeAmount("5");
  await chooseDate("Date", "2026-02-28", "23:30");
  await pressButton("Save");
  expect(onSubmit.mock.calls[0][0].date).toBe("2026-02-28");
});

it("asks before closing with changes", async () => {
  const { onClose } = await renderEntrySheet();
  await typeAmount("5");
  await pressButton("Close");
  await pressButton("Keep editing");
  expect(onClose).not.toHaveBeenCalled();
  await pressButton("Close");
  await pressButton("Discard");
  await waitFor(() => expect(onClose).toHaveBeenCalledTimes(1));
});

it("closes on the hardware back button", async () => {
  const addListener = jest.spyOn(BackHandler, "addEventListener");
  const { onClose } = await renderEntrySheet();
  const [, handleBackPress] = addListener.mock.calls.at(-1);
  expect(handleBackPress()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});

it("lays an amount out left to right in Arabic, so that a trailing point stays on the right", async () => {
  await renderUi(<EntrySheet onSubmit={jest.fn()} onClose={jest.fn()} />, { language: "ar" });
  expect(await screen.findByLabelText("Amount")).toHaveStyle({
    direction: "ltr",
    writingDirection: "ltr",
    textAlign: "right",
  });
  expect(screen.getByLabelText("Note")).not.toHaveStyle({ direction: "ltr" });
});
