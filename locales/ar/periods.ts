import type { periods as source } from "../en/periods";
import type { Translation } from "../translation";

export const periods: Translation<typeof source> = {
  label: "الفترة",
  day: "اليوم",
  week: "الأسبوع",
  month: "الشهر",
  all: "الكل",
  custom: "تواريخ",
};
