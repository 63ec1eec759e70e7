import Decimal from "decimal.js";
import { memo, type ReactElement } from "react";
import { Platform, StyleSheet, Text as NativeText, View } from "react-native";

import { FONT_FAMILIES, type TextTone } from "@/constants/theme";
import { HIDDEN_AMOUNT, useFormat } from "@/hooks/use-format";
import { useAppearance } from "@/hooks/use-theme";
import { i18n } from "@/lib/i18n";
import { CURRENCIES, type Currency, type CurrencyTotals } from "@/lib/ledger";

import { mergeClasses, TEXT_CLASSES } from "./class-names";
import { getFontStyle } from "./font-styles";
import { Text, type TextAlignment } from "./text";

/** `fittingLength` is the number of characters that fit at `fontSize` on a 320 pt screen. */
const MONEY_SIZES = {
  sm: { fontSize: 13, fittingLength: 16 },
  md: { fontSize: 15, fittingLength: 12 },
  lg: { fontSize: 18, fittingLength: 9 },
  xl: { fontSize: 26, fittingLength: 13 },
  hero: { fontSize: 34, fittingLength: 11 },
};

/** In a browser the small currency would inherit the figures' line height and make the line taller. */
const CURRENCY_LINE_HEIGHT = Platform.OS === "web" ? 12 : undefined;
const CURRENCY_STYLES = {
  ltr: getFontStyle(FONT_FAMILIES.latin.regular, 11, CURRENCY_LINE_HEIGHT),
  rtl: getFontStyle(FONT_FAMILIES.arabic.regular, 12, CURRENCY_LINE_HEIGHT),
};

const styles = StyleSheet.create({ figures: { fontVariant: ["tabular-nums"] } });

interface MoneyStyleProps {
  size?: keyof typeof MONEY_SIZES;
  tone?: TextTone;
  align?: TextAlignment;
}

export interface MoneyProps extends MoneyStyleProps {
  amount: Decimal;
  currency: Currency;
  /** Leaves the currency out where the screen already states it. */
  hideCurrency?: boolean;
  /** Puts a plus sign before a positive amount. */
  signed?: boolean;
  voided?: boolean;
  /** Ignores the hide-amounts preference, as a form's preview or a receipt must. */
  alwaysVisible?: boolean;
  testID?: string;
}

export const Money = memo(function Money({
  amount,
  currency,
  size = "md",
  tone = "foreground",
  align,
  hideCurrency = false,
  signed = false,
  voided = false,
  alwaysVisible = false,
  testID,
}: MoneyProps): ReactElement {
  const { formatAmount, formatCurrency, isolate } = useFormat();
  const { areAmountsHidden, direction, fittingFontScale } = useAppearance();
  const isHidden = areAmountsHidden && !alwaysVisible;
  const sign = signed && amount.greaterThan(0) ? "+" : "";
  const figures = isHidden ? HIDDEN_AMOUNT : `${sign}${formatAmount(amount, currency)}`;
  const { fontSize, fittingLength } = MONEY_SIZES[size];
  const scale = Math.min(1, fittingLength / figures.length);
  // Only a short amount in a row still fits when scaled. Any other would break between two digits.
  const canScale =
    fontSize <= MONEY_SIZES.md.fontSize && figures.length <= MONEY_SIZES.md.fittingLength;
  const maxFontScale = canScale ? 1.3 : fittingFontScale;
  return (
    <Text
      testID={testID}
      tone={voided ? "muted" : tone}
      align={align}
      maxFontSizeMultiplier={maxFontScale}
      accessibilityHint={isHidden ? i18n.t("hiddenAmount") : undefined}
      className={voided ? "line-through" : undefined}
      style={[
        getFontStyle(
          FONT_FAMILIES.latin.heading,
          Math.floor(fontSize * scale),
          Math.round(fontSize * 1.3),
        ),
        styles.figures,
      ]}
    >
      {hideCurrency ? isolate(figures) : `${isolate(figures)} `}
      {!hideCurrency && (
        <NativeText
          maxFontSizeMultiplier={maxFontScale}
          className={TEXT_CLASSES[tone === "foreground" ? "muted" : tone]}
          style={CURRENCY_STYLES[direction]}
        >
          {formatCurrency(currency)}
        </NativeText>
      )}
    </Text>
  );
});

export interface MoneyTotalsProps extends MoneyStyleProps {
  totals: CurrencyTotals;
  /** Shows exactly these currencies, at zero where `totals` has none. */
  currencies?: readonly Currency[];
  /** The currency of the zero that is shown when every total is zero. */
  emptyCurrency?: Currency;
  layout?: "column" | "row";
}

const COLUMN_CLASSES = { start: "items-start", center: "items-center", end: "items-end" };
const ROW_CLASSES = { start: "justify-start", center: "justify-center", end: "justify-end" };

/** One amount per currency; currencies are never added together. */
export function MoneyTotals({
  totals,
  currencies,
  emptyCurrency = "JOD",
  layout = "column",
  align = "start",
  ...style
}: MoneyTotalsProps): ReactElement {
  const nonZeroCurrencies = CURRENCIES.filter((currency) => totals[currency]?.isZero() === false);
  const shownCurrencies =
    currencies ?? (nonZeroCurrencies.length > 0 ? nonZeroCurrencies : [emptyCurrency]);
  return (
    <View
      className={mergeClasses(
        layout === "row"
          ? ["flex-row flex-wrap gap-x-5", ROW_CLASSES[align]]
          : COLUMN_CLASSES[align],
      )}
    >
      {shownCurrencies.map((currency) => (
        <Money
          key={currency}
          amount={totals[currency] ?? new Decimal(0)}
          currency={currency}
          align={align}
          {...style}
        />
      ))}
    </View>
  );
}
