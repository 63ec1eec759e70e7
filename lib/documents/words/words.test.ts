import Decimal from "decimal.js";
import { spellAmount } from ".";

const spellText = (amount, currency, language) =>
  spellAmount({ amount: new Decimal(amount), currency }, language);

test.each([
  ["0", "USD", "Zero US dollars only"],
  ["1", "JOD", "One Jordanian dinar only"],
  ["0.01", "USD", "One cent only"],
  ["180", "USD", "One hundred eighty US dollars only"],
  ["5.25", "JOD", "Five Jordanian dinars and two hundred fifty fils only"],
  ["5.25", "USD", "Five US dollars and twenty-five cents only"],
  ["33.334", "JOD", "Thirty-three Jordanian dinars and three hundred thirty-four fils only"],
  ["1000019", "USD", "One million nineteen US dollars only"],
  [
    "999999999.999",
    "JOD",
    "Nine hundred ninety-nine million nine hundred ninety-nine thousand nine hundred ninety-nine Jordanian dinars and nine hundred ninety-nine fils only",
  ],
])("spells %s %s in English", (amount, currency, expected) => {
  expect(spellText(amount, currency, "en")).toBe(expected);
});

test.each([
  ["0", "JOD", "صفر دينار أردني"],
  ["1", "JOD", "دينار أردني واحد"],
  ["2", "JOD", "ديناران أردنيان"],
  ["3", "JOD", "ثلاثة دنانير أردنية"],
  ["10", "JOD", "عشرة دنانير أردنية"],
  ["11", "JOD", "أحد عشر ديناراً أردنياً"],
  ["12", "USD", "اثنا عشر دولاراً أمريكياً"],
  ["22", "JOD", "اثنان وعشرون ديناراً أردنياً"],
  ["100", "JOD", "مائة دينار أردني"],
  ["101", "JOD", "مائة دينار أردني ودينار أردني واحد"],
  ["110", "USD", "مائة وعشرة دولارات أمريكية"],
  ["200", "JOD", "مائتا دينار أردني"],
  ["250", "JOD", "مائتان وخمسون ديناراً أردنياً"],
  ["1000", "JOD", "ألف دينار أردني"],
  ["1200", "USD", "ألف ومائتا دولار أمريكي"],
  ["2000", "JOD", "ألفا دينار أردني"],
  ["2500", "JOD", "ألفان وخمسمائة دينار أردني"],
  ["3000", "JOD", "ثلاثة آلاف دينار أردني"],
  ["11000", "JOD", "أحد عشر ألف دينار أردني"],
  ["11500", "JOD", "أحد عشر ألفاً وخمسمائة دينار أردني"],
  ["200000", "JOD", "مائتا ألف دينار أردني"],
  ["2000000", "JOD", "مليونا دينار أردني"],
  ["0.002", "JOD", "فلسان"],
  ["0.05", "USD", "خمسة سنتات"],
  ["5.25", "JOD", "خمسة دنانير أردنية ومائتان وخمسون فلساً"],
  ["33.334", "JOD", "ثلاثة وثلاثون ديناراً أردنياً وثلاثمائة وأربعة وثلاثون فلساً"],
])("spells %s %s in Arabic", (amount, currency, expected) => {
  expect(spellText(amount, currency, "ar")).toBe(`فقط ${expected} لا غير`);
});
