import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui";
import { useAccountNames } from "@/hooks/use-account-names";
import { useServices } from "@/hooks/use-services";
import { escapeMessageMarkup } from "@/lib/documents/message-markup";
import { formatPhone } from "@/lib/ledger";

const TEXT_KEYS = {
  customer: "customerAccess:invitationText",
  rep: "representatives:invitation.text",
} as const;

/** Returns a function that opens the person's WhatsApp chat with an invitation to sign in. */
export function useInvitation(
  role: keyof typeof TEXT_KEYS,
): (person: { name: string; phone: string }) => void {
  const { t } = useTranslation(["toCollect", "customerAccess", "representatives"]);
  const { links, serverUrl } = useServices();
  const { shopName } = useAccountNames();
  return ({ name, phone }) => {
    const text = t(TEXT_KEYS[role], { name, shop: shopName, phone: formatPhone(phone) });
    // Interpolation would add Unicode isolates, which WhatsApp takes for a part of the link.
    void links
      .openWhatsApp(phone, `${escapeMessageMarkup(text)}\n${serverUrl}`)
      .catch(() => showToast(t("linkFailed"), { tone: "danger" }));
  };
}
