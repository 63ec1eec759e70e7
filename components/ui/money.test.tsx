import { screen } from "@testing-library/react-native";
import Decimal from "decimal.js";

import { Money, MoneyTotals } from "@/components/ui";
import { renderUi } from "@/testing/render-ui";

it("shows each currency's total on its own", async () => {
  await renderUi(<MoneyTotals totals={{ USD: new Decimal(950), JOD: new Decimal("1286.25") }} />);
  expect(screen.getByText("1,286.250 JOD")).toBeOnTheScreen();
  expect(screen.getByText("950.00 USD")).toBeOnTheScreen();
});

it("shows a zero when there is no total", async () => {
  await renderUi(<MoneyTotals totals={{}} emptyCurrency="USD" />);
  expect(screen.getByText("0.00 USD")).toBeOnTheScreen();
});

it("masks the amount while amounts are hidden", async () => {
  await renderUi(<Money amount={new Decimal(110)} currency="USD" />, { areAmountsHidden: true });
  expect(screen.getByText("•••• USD")).toBeOnTheScreen();
});

it("isolates a negative amount in Arabic, so that its sign stays on the left", async () => {
  await renderUi(<Money amount={new Decimal(-5)} currency="JOD" />, { language: "ar" });
  expect(screen.getByText("\u2068-5.000\u2069 د.أ")).toBeOnTheScreen();
});
