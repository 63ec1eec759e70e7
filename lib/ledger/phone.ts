import { parsePhoneNumberFromString } from "libphonenumber-js";

import type { LedgerResult } from "./errors";
import { createFailure, createSuccess } from "./result";
import { normalizeInput } from "./text";

const DEFAULT_REGION = "JO";
const DEFAULT_CALLING_CODE = "+962";

/** Returns the E.164 form. A number with no country code is Jordanian. */
export function parsePhone(text: string): LedgerResult<string> {
  const input = normalizeInput(text);
  if (input === "") return createFailure({ code: "required" });
  const phone = parsePhoneNumberFromString(input, {
    defaultCountry: DEFAULT_REGION,
    extract: false,
  });
  return phone?.isValid() ? createSuccess(phone.number) : createFailure({ code: "invalid_phone" });
}

/** `079 012 3456` for a Jordanian mobile, and the international form for another country. */
export function formatPhone(e164Phone: string): string {
  // libphonenumber groups a mobile as 07 9012 3456, which hides the operator's prefix.
  const mobileGroups = /^\+962(7\d)(\d{3})(\d{4})$/.exec(e164Phone);
  if (mobileGroups) return `0${mobileGroups.slice(1).join(" ")}`;
  const phone = parsePhoneNumberFromString(e164Phone);
  if (!phone) return e164Phone;
  return phone.country === DEFAULT_REGION ? phone.formatNational() : phone.formatInternational();
}

/** Both forms in which people type the number, so that a fragment of either matches. */
export function getPhoneSearchText(e164Phone: string): string {
  return e164Phone.startsWith(DEFAULT_CALLING_CODE)
    ? `${e164Phone} 0${e164Phone.slice(DEFAULT_CALLING_CODE.length)}`
    : e164Phone;
}
