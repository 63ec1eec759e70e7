import { openURL } from "expo-linking";
import { Share } from "react-native";
import { nativeLinkOpener } from "./link-opener";

jest.mock("expo-linking", () => ({ openURL: jest.fn() }));

function installApps(...schemes) {
  const openedUrls = [];
  openURL.mockImplementation(async (url) => {
    if (!schemes.includes(url.split(":")[0])) throw new Error(`No app handles ${url}`);
    openedUrls.push(url);
    return true;
  });
  return openedUrls;
}

test("opens the chat in WhatsApp with the text encoded", async () => {
  const openedUrls = installApps("whatsapp", "whatsapp-smb");
  await nativeLinkOpener.openWhatsApp("+962791234567", "A&B #1");
  expect(openedUrls).toEqual(["whatsapp://send?phone=962791234567&text=A%26B%20%231"]);
});

test("uses WhatsApp Business when it is the only one installed", async () => {
  const openedUrls = installApps("whatsapp-smb");
  await nativeLinkOpener.openWhatsApp(null, "Hi");
  expect(openedUrls).toEqual(["whatsapp-smb://send?text=Hi"]);
});

test("falls back to the share sheet when neither is installed", async () => {
  installApps();
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await nativeLinkOpener.openWhatsApp("+962791234567", "Hi");
  expect(share).toHaveBeenCalledWith({ message: "Hi" });
});
