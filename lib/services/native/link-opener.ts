import { openSettings, openURL } from "expo-linking";
import { Share } from "react-native";
import type { LinkOpener } from "../communication";

/** WhatsApp, then WhatsApp Business. */
const WHATSAPP_SCHEMES = ["whatsapp", "whatsapp-smb"];

export const nativeLinkOpener: LinkOpener = {
  async openWhatsApp(phone, text) {
    const recipient = phone ? `phone=${phone.replace("+", "")}&` : "";
    for (const scheme of WHATSAPP_SCHEMES) {
      // `openURL` rejects when no installed app handles the scheme.
      const url = `${scheme}://send?${recipient}text=${encodeURIComponent(text)}`;
      if (await openURL(url).catch(() => false)) return;
    }
    await Share.share({ message: text });
  },
  openDialer: async (phone) => void (await openURL(`tel:${phone}`)),
  openAppSettings: openSettings,
};
