/**
 * What a document says, already translated and formatted. The page, the text message, the thermal
 * slip and the on-screen preview all render this one model. Every string is plain text.
 */

import type { Language } from "@/lib/i18n/instance";

/** Invisible; forbids a line break at its position. */
export const WORD_JOINER = "\u2060";

export interface Letterhead {
  name: string;
  /** The address and the phone, as far as the shop has them. */
  contactLines: string[];
  /** A PNG or JPEG data URI. */
  logo: string | null;
  footer: string | null;
}

export interface AmountBlock {
  type: "amount";
  figure: string;
  currency: string;
  words: string;
}

export interface Field {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

export interface FieldsBlock {
  type: "fields";
  title?: string;
  fields: Field[];
}

/** Two short lists, side by side on a page and one after the other elsewhere. */
export interface PairBlock {
  type: "pair";
  blocks: [FieldsBlock, FieldsBlock];
}

export interface TableColumn {
  label: string;
  /** Only `text` wraps. `amount` lines up its decimal points. */
  kind: "text" | "code" | "amount";
  /** Left out of slips and messages, which have room for one label and one amount a row. */
  isPageOnly?: boolean;
}

export interface TableRow {
  cells: string[];
  /** A tone only adds to what the cells already say in words. */
  tone?: "paid" | "overdue" | "muted" | "total";
}

export interface TableBlock {
  type: "table";
  title?: string;
  columns: TableColumn[];
  rows: TableRow[];
}

export interface ParagraphBlock {
  type: "paragraph";
  text: string;
}

/** Horizontal bars on a page; plain fields elsewhere. `fraction` is from 0 to 1. */
export interface ChartBlock {
  type: "chart";
  title?: string;
  bars: (Field & { fraction: number })[];
}

/** Lines to sign on, which only a page has. */
export interface SignaturesBlock {
  type: "signatures";
  signers: { role: string; name?: string }[];
}

export type Block =
  | AmountBlock
  | FieldsBlock
  | PairBlock
  | TableBlock
  | ParagraphBlock
  | ChartBlock
  | SignaturesBlock;

export interface DocumentContent {
  language: Language;
  letterhead: Letterhead;
  title: string;
  number?: string;
  /** The date or the period. */
  dateLine: string;
  /** Says that the document no longer holds, such as "Voided". */
  stamp?: string;
  blocks: Block[];
  disclaimer: string;
  /** Whether Print may use receipt paper; otherwise it always prints A4. */
  supportsSlip: boolean;
  /** The E.164 phone whose WhatsApp chat receives the text. */
  recipientPhone: string | null;
}

export function getHeading({ title, number }: DocumentContent): string {
  return number ? `${title} ${number}` : title;
}
