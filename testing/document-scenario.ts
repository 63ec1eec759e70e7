import Decimal from "decimal.js";
import type { DocumentContent } from "@/lib/documents/content";
import { loadDocument, type DocumentSource } from "@/lib/documents/load-document";
import type { Ledger } from "@/lib/db/ledger";
import { createI18n, type Language } from "@/lib/i18n/instance";
import { getValueOrThrow } from "@/lib/ledger";
import { addSale } from "./ledger-scenario";

/** Markup, quotes, a printer command, a line break and a direction override. */
export const HOSTILE_NAME = `<img src=x onerror="alert('1')"> & \u001b@\n\u202eSami`;

export async function loadContent(
  ledger: Ledger,
  source: DocumentSource,
  language: Language = "en",
): Promise<DocumentContent> {
  return getValueOrThrow(await loadDocument(ledger, createI18n(language), source));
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
