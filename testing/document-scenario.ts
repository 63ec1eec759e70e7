import Decimal from "decimal.js";
import type { DocumentContent } from "@/lib/documents/content";
import {
  loadDocument,
  type DocumentSource,
  type RecordSource,
} from "@/lib/documents/load-document";
import { renderText } from "@/lib/documents/text";
import type { Ledger } from "@/lib/db/ledger";
import { createI18n, type Language } from "@/lib/i18n/instance";
import { getValueOrThrow } from "@/lib/ledger";
import { addCustomer, addSale } from "./ledger-scenario";
import { createTestLedger } from "./test-ledger";

/** Markup, quotes, a printer command, a line break and a direction override. */
export const HOSTILE_NAME = `<img src=x onerror="alert('1')"> & \u001b@\n\u202eSami`;

/** A shop with a letterhead and one sale. No document may show `PRIVATE` or the cost of 777. */
export async function createDocumentShop(): Promise<{
  ledger: Ledger;
  customerId: string;
  invoiceId: string;
}> {
  const ledger = await createTestLedger({
    shop: { name: "Al-Nour", phone: "+962790000101", address: "Amman", footer: "Thank you" },
  });
  const customerId = await addCustomer(ledger, { phone: "0791234567", notes: "PRIVATE" });
  const invoiceId = await addSale(ledger, customerId, { cost: new Decimal(777), notes: "PRIVATE" });
  return { ledger, customerId, invoiceId };
}

export async function loadContent(
  ledger: Ledger,
  source: DocumentSource,
  language: Language = "en",
): Promise<DocumentContent> {
  return getValueOrThrow(await loadDocument(ledger, createI18n(language), source));
}

function removeInvisibleCharacters(text: string): string {
  return text.replace(/\p{Cf}/gu, "");
}

/** The document as a message, without invisible characters. */
export async function loadText(
  ledger: Ledger,
  type: RecordSource["type"],
  id: string,
  language?: Language,
): Promise<string> {
  return removeInvisibleCharacters(renderText(await loadContent(ledger, { type, id }, language)));
}

/** The cells of every table's rows, without invisible characters. */
export async function loadTableRows(ledger: Ledger, source: DocumentSource): Promise<string[][]> {
  const { blocks } = await loadContent(ledger, source);
  return blocks
    .flatMap((block) => (block.type === "table" ? block.rows : []))
    .map(({ cells }) => cells.map(removeInvisibleCharacters));
}

/** 12,000 JOD in 120 installments of 100. */
export function addLongestSale(ledger: Ledger, customerId: string): Promise<string> {
  return addSale(ledger, customerId, {
    currency: "JOD",
    price: new Decimal(12200),
    interestPercent: new Decimal(0),
    monthCount: 120,
  });
}
