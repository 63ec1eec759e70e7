import type Decimal from "decimal.js";
import type { PartyKind } from "@/lib/api/generated";
import type { PartyStatement } from "@/lib/db/party-statement";
import type { CustomerStatement, StatementLine } from "@/lib/db/reports";
import type { Currency } from "@/lib/ledger";
import { formatRange } from "@/lib/reports/periods";
import type { Block, DocumentContent, TableRow } from "../content";
import type { DocumentContext } from "../context";
import { buildDocument, buildFieldsBlock, type FieldEntry } from "./parts";

type HolderKind = PartyKind | "customer";

interface AccountLine {
  date: string;
  details: (string | false | undefined)[];
  isVoid: boolean;
  amount: Decimal;
  increase: Decimal;
  decrease: Decimal;
  balance: Decimal;
}

interface Account {
  currency: Currency;
  lines: AccountLine[];
  openingBalance?: Decimal;
  totalIncrease: Decimal;
  totalDecrease: Decimal;
  closingBalance: Decimal;
  underReviewAmount?: Decimal;
}

interface Statement {
  kind: HolderKind;
  name: string;
  phone?: string;
  dateLine: string;
  holderEntries: FieldEntry[];
  accounts: Account[];
}

function buildRow(context: DocumentContext, line: AccountLine, currency: Currency): TableRow {
  const formatFigure = (amount: Decimal): string => context.formatFigure(amount, currency);
  const changes = [line.increase, line.decrease].map((amount) =>
    amount.isZero() ? "" : formatFigure(amount),
  );
  // A line that leaves the balance alone states its amount in the details, outside the columns that add up.
  const isCounted = changes.some(Boolean);
  const details = context.joinParts(
    line.isVoid && context.t("statement.voided"),
    ...line.details,
    !isCounted && formatFigure(line.amount),
  );
  return {
    cells: [context.formatDate(line.date), details, ...changes, formatFigure(line.balance)],
    tone: isCounted ? undefined : "muted",
  };
}

function buildAccountBlocks(context: DocumentContext, kind: HolderKind, account: Account): Block[] {
  const { t } = context;
  const { currency, openingBalance, underReviewAmount } = account;
  const formatMoney = (amount: Decimal): string => context.formatMoney(amount, currency);
  const increaseLabel = t(`statement.increase.${kind}`);
  const decreaseLabel = t(`statement.decrease.${kind}`);
  return [
    {
      type: "table",
      title: t("statement.title", { currency: t(`common:currency.${currency}`) }),
      columns: [
        { label: t("common:fields.date"), kind: "code" },
        { label: t("labels.details"), kind: "text" },
        { label: increaseLabel, kind: "amount" },
        { label: decreaseLabel, kind: "amount" },
        { label: t("labels.balance"), kind: "amount", isPageOnly: true },
      ],
      rows: account.lines.map((line) => buildRow(context, line, currency)),
    },
    buildFieldsBlock([
      [
        t("statement.broughtForward"),
        openingBalance?.isZero() === false && formatMoney(openingBalance),
      ],
      [increaseLabel, formatMoney(account.totalIncrease)],
      [decreaseLabel, formatMoney(account.totalDecrease)],
      [t("labels.balance"), formatMoney(account.closingBalance), "emphasized"],
      [t("statement.underReview"), underReviewAmount?.gt(0) && formatMoney(underReviewAmount)],
    ]),
  ];
}

function buildStatementDocument(context: DocumentContext, statement: Statement): DocumentContent {
  const { t } = context;
  const { kind, phone, accounts } = statement;
  return buildDocument(context, {
    title: t(`titles.${kind}Statement`),
    dateLine: statement.dateLine,
    supportsSlip: false,
    recipientPhone: phone,
    blocks: [
      buildFieldsBlock([
        [t(`labels.${kind}`), context.formatText(statement.name), "emphasized"],
        [t("common:fields.phone"), phone && context.formatPhone(phone)],
        ...statement.holderEntries,
      ]),
      ...accounts.flatMap((account) => buildAccountBlocks(context, kind, account)),
      accounts.length === 0 && { type: "paragraph", text: t("statement.empty") },
    ],
  });
}

function formatAsOfDate({ t, formatDate, today }: DocumentContext): string {
  return t("standingTitle", { date: formatDate(today) });
}

function listLineDetails(
  context: DocumentContext,
  line: StatementLine,
  currency: Currency,
): AccountLine["details"] {
  const { t } = context;
  return [
    t(`statement.lines.${line.type}`),
    line.number && context.formatInlineNumber(line.number),
    // Other lines' labels repeat the item or hold a debt's private note.
    line.type === "sale" && line.label && context.formatText(line.label),
    line.refund?.gt(0) && `${t("labels.refund")} ${context.formatFigure(line.refund, currency)}`,
  ];
}

export function buildCustomerStatementDocument(
  context: DocumentContext,
  statement: CustomerStatement,
): DocumentContent {
  const { range } = statement;
  return buildStatementDocument(context, {
    kind: "customer",
    name: statement.customerName,
    phone: statement.customerPhone,
    dateLine: range
      ? `${context.formatDate(range.startDate)} – ${context.formatDate(range.endDate)}`
      : formatAsOfDate(context),
    holderEntries: [],
    accounts: statement.currencies.map((figures) => ({
      ...figures,
      totalIncrease: figures.totalDebit,
      totalDecrease: figures.totalCredit,
      lines: figures.lines.map((line) => ({
        ...line,
        details: listLineDetails(context, line, figures.currency),
        increase: line.debit,
        decrease: line.credit,
      })),
    })),
  });
}

export function buildPartyStatementDocument(
  context: DocumentContext,
  statement: PartyStatement,
): DocumentContent {
  const { t, formatText } = context;
  const { sharePercent } = statement;
  return buildStatementDocument(context, {
    ...statement,
    dateLine: formatAsOfDate(context),
    holderEntries: [[t("labels.share"), sharePercent && formatText(`${sharePercent.toFixed()}%`)]],
    accounts: statement.currencies.map((account) => ({
      ...account,
      lines: account.lines.map((line) => ({
        ...line,
        details: [
          t(line.isOpeningBalance ? "titles.opening_balance" : `statement.lines.${line.kind}`),
          line.period && formatRange(line.period, context.language),
          line.note && formatText(line.note),
        ],
      })),
    })),
  });
}
