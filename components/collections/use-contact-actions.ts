import { useTranslation } from "react-i18next";

import { showToast, type Action } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useServices } from "@/hooks/use-services";
import { listTotals, type CurrencyTotals } from "@/lib/ledger";
import { useLedger, useToday } from "@/lib/queries";
import { useShop } from "@/lib/queries/shop";
import { fillReminderTemplate } from "@/lib/reminders/reminder-template";

export interface Reminder {
  name: string;
  amounts: CurrencyTotals;
  /** A debt without a due date is asked for today. */
  dueDate?: string;
}

/** Returns a function that words a reminder from `template`, or else from the shop's own. */
export function useReminderText(): (reminder: Reminder, template?: string) => string {
  const { t } = useTranslation("toCollect");
  const { formatDate, formatMoney, isolate } = useFormat();
  const { account } = useLedger();
  const shop = useShop().data;
  const today = useToday();
  return ({ name, amounts, dueDate = today }, template) =>
    fillReminderTemplate(template ?? shop?.reminderTemplate ?? t("reminder.defaultTemplate"), {
      name: isolate(name),
      amount: listTotals(amounts)
        .map(({ amount, currency }) => formatMoney(amount, currency))
        .join(" + "),
      date: isolate(formatDate(dueDate)),
      shop: isolate(shop?.name ?? account.shopName),
    });
}

export interface ContactActions {
  callPhone: (phone: string) => void;
  /** Without a phone, the user picks the chat. */
  sendReminder: (phone: string | undefined, reminder: Reminder) => void;
}

export function useContactActions(): ContactActions {
  const { t } = useTranslation("toCollect");
  const { links } = useServices();
  const buildReminderText = useReminderText();
  const showFailure = (): void => showToast(t("linkFailed"), { tone: "danger" });
  return {
    callPhone: (phone) => void links.openDialer(phone).catch(showFailure),
    sendReminder: (phone, reminder) =>
      void links.openWhatsApp(phone ?? null, buildReminderText(reminder)).catch(showFailure),
  };
}

/** Returns a function that builds Call and Remind. Remind is disabled without a `reminder`. */
export function useContactGridActions(): (phone?: string, reminder?: Reminder) => Action[] {
  const { t } = useTranslation(["toCollect", "common"]);
  const { callPhone, sendReminder } = useContactActions();
  return (phone, reminder) => [
    {
      label: t("common:actions.call"),
      icon: "call",
      disabled: !phone,
      onPress: () => phone && callPhone(phone),
    },
    {
      label: t("remind"),
      icon: "chat",
      tone: "success",
      disabled: !reminder,
      onPress: () => reminder && sendReminder(phone, reminder),
    },
  ];
}
