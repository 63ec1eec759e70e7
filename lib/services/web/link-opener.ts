import type { LinkOpener } from "../communication";

async function openWhatsApp(phone: string | null, text: string): Promise<void> {
  const url = `https://wa.me/${phone?.replace("+", "") ?? ""}?text=${encodeURIComponent(text)}`;
  window.open(url, "_blank", "noopener,noreferrer");
}

export const webLinkOpener: LinkOpener = {
  openWhatsApp,
  openDialer: async (phone) => void window.open(`tel:${phone}`, "_self"),
};
