import { act, screen, waitFor } from "@testing-library/react-native";

import { getShop, updateShop } from "@/lib/db/shop";
import { createFailure, createSuccess } from "@/lib/ledger";
import { renderScreen } from "@/testing/render-screen";
import { createTestLedger } from "@/testing/test-ledger";
import { pressControl, typeText } from "@/testing/user-actions";

function waitForShop(ledger, expected) {
  return waitFor(async () => expect(await getShop(ledger)).toMatchObject(expected));
}

describe("the shop's settings", () => {
  test("saves the default currency", async () => {
    const { ledger } = await renderScreen("Settings");

    await pressControl(/Default currency/);
    await pressControl("USD", "radio");

    await waitForShop(ledger, { defaultCurrency: "USD" });
  });

  test("saves the time zone", async () => {
    const { ledger } = await renderScreen("Settings");

    await pressControl(/Time zone/);
    await pressControl("Dubai", "radio");

    await waitForShop(ledger, { timeZone: "Asia/Dubai" });
  });

  test("takes reminder days up to the limit", async () => {
    await renderScreen("Settings");
    await pressControl(/Automatic reminders/);

    await typeText("Days before the due date", "31");
    await pressControl("Save");
    await screen.findByText(/30/);
    await typeText("Days before the due date", "٧");
    await pressControl("Save");

    expect(await screen.findByText("7 days before the due date")).toBeOnTheScreen();
  });

  test.each(["rep", "customer"])(
    "are absent for a %s, who keeps export and deletion",
    async (role) => {
      await renderScreen("Settings", { ledger: await createTestLedger({ account: { role } }) });

      expect(await screen.findByText("Export data")).toBeOnTheScreen();
      expect(screen.getByText("Delete account")).toBeOnTheScreen();
      expect(screen.queryByText("Shop details")).toBeNull();
    },
  );
});

describe("Shop details", () => {
  test("saves the details and a logo", async () => {
    const photo = { name: "logo.png", mimeType: "image/png", bytes: new Uint8Array([1, 2, 3]) };
    const { ledger } = await renderScreen("ShopDetails", {
      ledger: await createTestLedger({ shop: { footer: "Thanks" } }),
      services: { filePicker: { pickPhoto: async () => createSuccess(photo) } },
    });

    await pressControl("Choose logo");
    await typeText("Shop name", " Al-Nour ");
    await typeText("Shop phone", "06 535 1234");
    await typeText("Line at the bottom", "");
    await pressControl("Save");

    await waitForShop(ledger, {
      name: "Al-Nour",
      phone: "+96265351234",
      footer: undefined,
      logo: "data:image/png;base64,AQID",
    });
  });

  test("keeps an edit that arrived while the form was open", async () => {
    const { ledger } = await renderScreen("ShopDetails");
    await typeText("Address", "Irbid");

    await act(() => updateShop(ledger, { name: "Renamed elsewhere" }));
    await pressControl("Save");

    await waitForShop(ledger, { name: "Renamed elsewhere", address: "Irbid" });
  });

  test("says when a picture cannot be read", async () => {
    const pickPhoto = async () => createFailure({ code: "file_unreadable" });
    await renderScreen("ShopDetails", { services: { filePicker: { pickPhoto } } });

    await pressControl("Choose logo");

    expect(await screen.findByText(/^That picture could not be read/)).toBeOnTheScreen();
  });
});
