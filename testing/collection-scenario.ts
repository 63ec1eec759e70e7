import Decimal from "decimal.js";

import { addCustomer, addSale } from "./ledger-scenario";
import type { Ledger } from "@/lib/db/ledger";
import { addDays, addMonths } from "@/lib/ledger";

export interface CollectionScenario {
  /** Owes 1,100 USD, of which 110 is 5 days late. */
  samiId: string;
  /** Owes 300 JOD, of which 100 is due today. */
  halaId: string;
  /** Owes nothing. */
  ranaId: string;
}

/** Three customers, with due dates relative to the ledger's today. */
export async function addCollectionScenario(ledger: Ledger): Promise<CollectionScenario> {
  const today = ledger.getToday();
  const saleDate = addMonths(today, -2);
  const samiId = await addCustomer(ledger, {
    name: "Sami K.",
    phone: "0790000117",
    guarantorName: "Nabil K.",
    guarantorPhone: "0780000164",
  });
  const halaId = await addCustomer(ledger, { name: "Hala Saleh" });
  const ranaId = await addCustomer(ledger, { name: "Rana Qasem", phone: "0790000142" });
  await addSale(ledger, samiId, { saleDate, firstDueDate: addDays(today, -5) });
  await addSale(ledger, halaId, {
    item: "Washing machine",
    currency: "JOD",
    price: new Decimal(300),
    downPayment: new Decimal(0),
    interestPercent: new Decimal(0),
    monthCount: 3,
    saleDate,
    firstDueDate: today,
  });
  return { samiId, halaId, ranaId };
}
