import { fillReminderTemplate } from "./reminder-template";

const VALUES = { name: "Sami", amount: "70.00 USD", date: "5 Jan 2027", shop: "Al-Nour" };

it("fills placeholders of both languages, in any case", () => {
  expect(fillReminderTemplate("{Name}: {المبلغ}, {date}, {المحل}", VALUES)).toBe(
    "Sami: 70.00 USD, 5 Jan 2027, Al-Nour",
  );
});

it("leaves an unknown placeholder as typed", () => {
  expect(fillReminderTemplate("{item} {name}", VALUES)).toBe("{item} Sami");
});

it("keeps a value that looks like a placeholder or a replacement pattern as text", () => {
  expect(fillReminderTemplate("{name}", { ...VALUES, name: "{amount} $&" })).toBe("{amount} $&");
});

it("keeps the template's WhatsApp styling and disables a value's", () => {
  expect(fillReminderTemplate("{name}: *{amount}*", { ...VALUES, name: "_Sami_" })).toBe(
    "ˍSamiˍ: *70.00 USD*",
  );
});
