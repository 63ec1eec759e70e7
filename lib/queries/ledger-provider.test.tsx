import { act, renderHook, screen, waitFor } from "@testing-library/react-native";
import { Text } from "react-native";

import { countCustomers } from "@/lib/db/customers";
import { applyPage } from "@/lib/db/replication/apply-page";
import { addCustomer } from "@/testing/ledger-scenario";
import { renderComponent } from "@/testing/render-screen";
import { createTestLedger } from "@/testing/test-ledger";

import { useCreateCustomer, useCustomers } from "./customers";
import { LedgerProvider, useLedgerQuery, useToday } from ".";

function renderWithLedger(ledger, useHook) {
  const wrapper = ({ children }) => <LedgerProvider ledger={ledger}>{children}</LedgerProvider>;
  return renderHook(useHook, { wrapper });
}

afterEach(() => jest.useRealTimers());

test("a list shows a write", async () => {
  const { result } = renderWithLedger(await createTestLedger(), () => ({
    customers: useCustomers().data,
    create: useCreateCustomer(),
  }));
  await waitFor(() => expect(result.current.customers).toEqual([]));

  await act(() => result.current.create({ name: "Sami K." }));

  await waitFor(() => expect(result.current.customers).toMatchObject([{ name: "Sami K." }]));
});

test("a first read that began before a change runs again", async () => {
  const ledger = await createTestLedger();
  const read = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue("current");
  const { result } = renderWithLedger(ledger, () => useLedgerQuery(["slow"], read).data);

  await act(() => addCustomer(ledger));

  await waitFor(() => expect(result.current).toBe("current"));
});

test("today changes at the shop's midnight", async () => {
  const ledger = await createTestLedger({ now: "2026-03-15T20:59:00Z" });
  jest.useFakeTimers();
  const { result } = renderWithLedger(ledger, useToday);
  expect(result.current).toBe("2026-03-15");

  ledger.setNow("2026-03-15T21:00:00Z");
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(result.current).toBe("2026-03-16");
});

test("a covered screen reads again only when it regains the focus", async () => {
  const ledger = await createTestLedger();
  const read = jest.fn(async () => (await countCustomers(ledger)).all);
  const CustomerCount = () => <Text>Count {useLedgerQuery(["count"], read).data}</Text>;
  const { navigation } = await renderComponent(<CustomerCount />, { ledger });
  await screen.findByText("Count 0");

  act(() => navigation.navigate("Calculator"));
  await act(() => addCustomer(ledger));
  await act(() => addCustomer(ledger, { name: "Hala Saleh" }));
  act(() => navigation.goBack());

  await screen.findByText("Count 2");
  expect(read).toHaveBeenCalledTimes(2);
});

test("today follows a correction of the clock that an empty pull brings", async () => {
  const ledger = await createTestLedger({ now: "2026-03-10T09:00:00Z" });
  const { result } = renderWithLedger(ledger, useToday);
  const page = { records: [], tombstones: [], cursor: "2", hasMore: false, isReset: false };

  await act(() => applyPage(ledger, page, { server_offset_ms: 5 * 24 * 60 * 60 * 1000 }));

  expect(result.current).toBe("2026-03-15");
});
