import type Decimal from "decimal.js";

import { MAX_LOGO_LENGTH, MAX_REMINDER_DAYS } from "@/constants/limits";
import {
  createFailure,
  createSuccess,
  type Currency,
  type CurrencyTotals,
  findFieldError,
  type LedgerError,
  type LedgerResult,
  serializeDecimal,
  validateCount,
  validateLongText,
  validatePositiveAmount,
  validateRequiredText,
  validateShortText,
} from "@/lib/ledger";

import type { Ledger } from "./ledger";
import { readRecord } from "./records/read-records";
import { convertOptionalAmount } from "./select";
import {
  enqueueUnlessInvalid,
  normalizeOptionalPhone,
  normalizeOptionalText,
  pickChangedFields,
  validateOptionalPhone,
  writeAsMerchant,
} from "./write-rules";

export interface ShopDetail {
  id: string;
  name: string;
  ownerName?: string;
  phone?: string;
  address?: string;
  footer?: string;
  /** A PNG or JPEG data URI. */
  logo?: string;
  defaultCurrency: Currency;
  timeZone: string;
  reminderDays: number;
  /** Absent means the app's default text. */
  reminderTemplate?: string;
  /** An absent currency has no limit. */
  invoiceLimits: CurrencyTotals;
}

/** An absent field stays as it is; `null` or blank text clears it. */
export interface ShopChanges {
  name?: string;
  ownerName?: string;
  phone?: string | null;
  address?: string | null;
  footer?: string | null;
  logo?: string | null;
  defaultCurrency?: Currency;
  timeZone?: string;
  reminderDays?: number;
  reminderTemplate?: string | null;
  invoiceLimitJod?: Decimal | null;
  invoiceLimitUsd?: Decimal | null;
}

export const REMINDER_DAYS_RANGE = { minimum: 0, limit: MAX_REMINDER_DAYS };

export async function getShop(ledger: Ledger): Promise<ShopDetail | null> {
  const row = await ledger.db.selectFrom("shops").selectAll().executeTakeFirst();
  if (!row) return null;
  return {
    id: row.id,
    name: row.name,
    ownerName: row.owner_name ?? undefined,
    phone: row.phone ?? undefined,
    address: row.address ?? undefined,
    footer: row.footer ?? undefined,
    logo: row.logo ?? undefined,
    defaultCurrency: row.default_currency,
    timeZone: row.time_zone,
    reminderDays: row.reminder_days,
    reminderTemplate: row.reminder_template ?? undefined,
    invoiceLimits: {
      JOD: convertOptionalAmount(row.invoice_limit_jod, "JOD"),
      USD: convertOptionalAmount(row.invoice_limit_usd, "USD"),
    },
  };
}

function validateShopChanges(changes: ShopChanges): LedgerError | undefined {
  const { name, ownerName, logo, reminderDays, invoiceLimitJod, invoiceLimitUsd } = changes;
  return findFieldError({
    name: name === undefined ? undefined : validateRequiredText(name),
    ownerName: ownerName === undefined ? undefined : validateRequiredText(ownerName),
    phone: validateOptionalPhone(changes.phone),
    address: validateShortText(changes.address),
    footer: validateShortText(changes.footer),
    logo: logo ? validateRequiredText(logo, MAX_LOGO_LENGTH) : undefined,
    reminderDays:
      reminderDays === undefined ? undefined : validateCount(reminderDays, REMINDER_DAYS_RANGE),
    reminderTemplate: validateLongText(changes.reminderTemplate),
    invoiceLimitJod: invoiceLimitJod ? validatePositiveAmount(invoiceLimitJod, "JOD") : undefined,
    invoiceLimitUsd: invoiceLimitUsd ? validatePositiveAmount(invoiceLimitUsd, "USD") : undefined,
  });
}

export function updateShop(ledger: Ledger, changes: ShopChanges): Promise<LedgerResult<void>> {
  return writeAsMerchant(ledger, async (writer) => {
    const shop = await readRecord(writer.db, "shop", writer.account.shopId);
    if (!shop) return createFailure({ code: "not_found" });
    const payload = pickChangedFields(
      {
        name: changes.name?.trim(),
        ownerName: changes.ownerName?.trim(),
        phone: normalizeOptionalPhone(changes.phone),
        address: normalizeOptionalText(changes.address),
        footer: normalizeOptionalText(changes.footer),
        logo: normalizeOptionalText(changes.logo),
        defaultCurrency: changes.defaultCurrency,
        timeZone: changes.timeZone,
        reminderDays: changes.reminderDays,
        reminderTemplate: normalizeOptionalText(changes.reminderTemplate),
        invoiceLimitJod: changes.invoiceLimitJod && serializeDecimal(changes.invoiceLimitJod),
        invoiceLimitUsd: changes.invoiceLimitUsd && serializeDecimal(changes.invoiceLimitUsd),
      },
      shop,
    );
    if (Object.keys(payload).length === 0) return createSuccess(undefined);
    const error = validateShopChanges(changes);
    return enqueueUnlessInvalid(writer, error, { type: "shop.update", payload });
  });
}
