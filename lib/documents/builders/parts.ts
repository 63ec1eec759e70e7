import type { Money } from "@/lib/ledger";
import type { AmountBlock, Block, DocumentContent, Field, FieldsBlock } from "../content";
import type { DocumentContext } from "../context";
import { spellAmount } from "../words";

type Absent = false | undefined;

export interface DocumentBody extends Pick<
  DocumentContent,
  "title" | "number" | "dateLine" | "stamp" | "supportsSlip"
> {
  blocks: (Block | Absent)[];
  recipientPhone?: string;
}

/** Puts `body` under the shop's letterhead, leaving out absent blocks. */
export function buildDocument(context: DocumentContext, body: DocumentBody): DocumentContent {
  const { shop, formatText } = context;
  return {
    ...body,
    language: context.language,
    letterhead: {
      name: formatText(shop.name),
      contactLines: [
        ...(shop.address ? [formatText(shop.address)] : []),
        ...(shop.phone ? [context.formatPhone(shop.phone)] : []),
      ],
      logo: shop.logo ?? null,
      footer: shop.footer ? formatText(shop.footer) : null,
    },
    blocks: body.blocks.flatMap((block) => block || []),
    disclaimer: context.t("disclaimer"),
    recipientPhone: body.recipientPhone ?? null,
  };
}

export function buildAmountBlock(context: DocumentContext, money: Money): AmountBlock {
  return {
    type: "amount",
    figure: context.formatFigure(money.amount, money.currency),
    currency: context.t(`common:currency.${money.currency}`),
    words: spellAmount(money, context.language),
  };
}

export type FieldEntry = [label: string, value: string | Absent, style?: "emphasized"];

/** Leaves out the entries that have no value. */
export function buildFieldsBlock(entries: readonly FieldEntry[], title?: string): FieldsBlock {
  const fields = entries.flatMap(([label, value, style]): Field[] =>
    value ? [{ label, value, isEmphasized: style === "emphasized" }] : [],
  );
  return { type: "fields", title, fields };
}

/** For the line on which the shop signs. */
export function formatOwnerName({ shop, formatText }: DocumentContext): string | undefined {
  return shop.ownerName && formatText(shop.ownerName);
}
