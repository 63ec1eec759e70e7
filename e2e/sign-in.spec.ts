import { readDevCode } from "@/dev/dev-sign-in";
import { getValueOrThrow } from "@/lib/ledger";
import { addCustomer } from "@/testing/ledger-scenario";
import { createPhone } from "@/testing/sign-in";

import { fillFields, getButton } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { enterSentCode, requestCode, signInByPhone } from "./support/sign-in";

test("a newcomer opens a shop and stays signed in after a reload", async ({ page, serverUrl }) => {
  await page.goto("/");
  await signInByPhone(page, serverUrl, createPhone());
  await fillFields(page, { "Shop name": "Zahra Mobiles", "Your name": "Zahra" });
  await getButton(page, "Open my shop").click();
  await expect(page.getByRole("heading", { name: /, Zahra$/ })).toBeVisible();

  await page.reload();

  await expect(page.getByText("Zahra Mobiles")).toBeVisible();
});

test("five wrong codes lock the sign-in", async ({ page, serverUrl }) => {
  const phone = createPhone();
  await page.goto("/");
  await requestCode(page, phone);
  const input = page.getByLabel("6-digit code");
  await expect(page.getByText(/^Send again in 0:\d\d$/)).toBeVisible();
  const { code } = getValueOrThrow(await readDevCode(serverUrl, phone));
  const wrongCode = code === "000000" ? "111111" : "000000";

  for (let attempt = 1; attempt < 5; attempt++) {
    await input.fill(wrongCode);
    await expect(input).toHaveValue("");
    await expect(page.getByText("Wrong or expired code")).toBeVisible();
  }
  await input.fill(wrongCode);

  await expect(
    page.getByText(/^Too many wrong codes\. You can try again in (10:00|9:\d\d)\.$/),
  ).toBeVisible();
  await expect(input).not.toBeEditable();
});

test("a silent server times out, an unreachable one is named, and a retry goes on", async ({
  page,
}) => {
  await page.goto("/");
  await page.route("**/auth/code", () => undefined);
  await requestCode(page, createPhone());
  await expect(getButton(page, "Send code")).toHaveAttribute("aria-busy", "true");
  await expect(page.getByText("The server took too long to answer.")).toBeVisible();

  await page.route("**/auth/code", (route) => route.abort());
  await getButton(page, "Try again").click();
  await expect(page.getByText("Wafi cannot reach the server.")).toBeVisible();

  await page.unrouteAll();
  await getButton(page, "Try again").click();
  await expect(page.getByRole("heading", { name: "Enter your code" })).toBeVisible();
});

test("the language chosen at sign-in survives a reload", async ({ page }) => {
  await page.goto("/");
  await getButton(page, "العربية").click();
  await expect(page.locator("html")).toHaveAttribute("dir", "rtl");

  await page.reload();

  await expect(page.getByRole("heading", { name: "أهلاً بك في وافي" })).toBeVisible();
});

test("a phone with two accounts chooses one", async ({ page, serverUrl, shop, createShop }) => {
  const otherShop = await createShop({ name: "Yasmin Furniture" });
  await addCustomer(otherShop.ledger, { name: "Omar", phone: shop.phone });
  await otherShop.sync();
  await page.goto("/settings");
  await signInByPhone(page, serverUrl, shop.phone);

  await getButton(page, /Yasmin Furniture/).click();

  await expect(page.getByText("Omar · Customer").first()).toBeVisible();
  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});

test("an e-mail address added in Settings signs in to the same shop", async ({
  page,
  serverUrl,
  shop,
  openApp,
}) => {
  const email = `owner${shop.phone.slice(1)}@example.com`;
  await openApp(shop.phone, "/settings/sign-in");
  await getButton(page, "Add: E-mail address").click();
  await fillFields(page, { "New e-mail address": email });
  await getButton(page, "Send code").click();
  await enterSentCode(page, serverUrl, email);
  await expect(getButton(page, "Change: E-mail address")).toBeVisible();
  await page.goto("/settings");
  await getButton(page, "Sign out").click();
  await getButton(page.getByRole("dialog"), "Sign out").click();

  await getButton(page, "Use e-mail instead").click();
  await fillFields(page, { "E-mail address": email });
  await getButton(page, "Send code").click();
  await enterSentCode(page, serverUrl, email);

  await expect(page.getByRole("heading", { name: /, Test$/ })).toBeVisible();
});
