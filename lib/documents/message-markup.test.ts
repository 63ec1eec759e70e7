import { escapeMessageMarkup } from "./message-markup";

test.each([
  ["*Sami*", "∗Sami∗"],
  ["_Sami K._", "ˍSami K.ˍ"],
  ["Abu ~Ali~", "Abu ∼Ali∼"],
  ["`Sami`", "ˋSamiˋ"],
  ["a```Sami```b", "aˋˋˋSamiˋˋˋb"],
  ["*_سامي_*", "∗ˍساميˍ∗"],
  ["> Sami", "› Sami"],
  ["- Sami", "– Sami"],
  ["* Sami", "∗ Sami"],
  ["Sami\n12. Ali", "Sami\n12․ Ali"],
])("replaces the markers of %j", (text, expected) => {
  expect(escapeMessageMarkup(text)).toBe(expected);
});

test.each([
  "al_nour_shop@example.com",
  "https://example.com/_shop_/~ali",
  "Carpet 200*300",
  "-50.00 USD",
  "A-0001 > A-0002",
])("keeps %j, which WhatsApp does not style", (text) => {
  expect(escapeMessageMarkup(text)).toBe(text);
});
