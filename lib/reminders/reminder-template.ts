import { escapeMessageMarkup } from "@/lib/documents/message-markup";

export const REMINDER_FIELDS = ["name", "amount", "date", "shop"] as const;

export type ReminderField = (typeof REMINDER_FIELDS)[number];

/** A template is synced between devices, so either language's placeholders work in both. */
export const REMINDER_PLACEHOLDERS: Record<"en" | "ar", Record<ReminderField, string>> = {
  en: { name: "{name}", amount: "{amount}", date: "{date}", shop: "{shop}" },
  ar: { name: "{الاسم}", amount: "{المبلغ}", date: "{التاريخ}", shop: "{المحل}" },
};

/**
 * Replaces the placeholders in one pass, so that a value is never read as one. Markup in the
 * template is the merchant's own styling, and stays.
 */
export function fillReminderTemplate(
  template: string,
  values: Record<ReminderField, string>,
): string {
  return template.replace(/\{[^{}]+\}/g, (placeholder) => {
    const field = REMINDER_FIELDS.find((candidate) =>
      Object.values(REMINDER_PLACEHOLDERS).some(
        (names) => names[candidate] === placeholder.toLowerCase(),
      ),
    );
    return field ? escapeMessageMarkup(values[field]) : placeholder;
  });
}
