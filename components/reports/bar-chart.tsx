import type Decimal from "decimal.js";
import { useState, type ReactElement } from "react";
import { View, type DimensionValue, type GestureResponderEvent } from "react-native";

import { KeyValue, mergeClasses, Money, Text } from "@/components/ui";
import { useFormat } from "@/hooks/use-format";
import { useDirection } from "@/hooks/use-theme";
import type { Currency, DateUnit } from "@/lib/ledger";
import { calculateChartScale, listTicks } from "@/lib/reports/chart";

export interface ChartBar {
  /** The first date that the bar covers. */
  date: string;
  label: string;
  amount: Decimal;
}

interface BarChartProps {
  title?: string;
  bars: readonly ChartBar[];
  unit: DateUnit;
  currency: Currency;
  /** The bar whose figure shows until one is touched; the largest by default. */
  initialIndex?: number;
}

/** Keeps a small or zero amount visible as a sliver. */
const MIN_BAR_FRACTION = 0.015;

function toPercent(fraction: number): DimensionValue {
  return `${fraction * 100}%`;
}

interface BarProps {
  fraction: number;
  baseline: number;
  isSelected: boolean;
}

function Bar({ fraction, baseline, isSelected }: BarProps): ReactElement {
  const height = Math.max(Math.abs(fraction), MIN_BAR_FRACTION);
  return (
    <View
      className={mergeClasses(
        "absolute w-[76%] max-w-12",
        fraction < 0 ? "rounded-b bg-danger" : "rounded-t bg-success",
        !isSelected && "opacity-35",
      )}
      style={{
        height: toPercent(height),
        bottom: toPercent(fraction < 0 ? baseline - height : baseline),
      }}
    />
  );
}

/** Time runs in the reading direction. Touching or dragging over the bars shows each one's figure. */
export function BarChart({
  title,
  bars,
  unit,
  currency,
  initialIndex,
}: BarChartProps): ReactElement {
  const { formatPrivateMoney, joinParts, language } = useFormat();
  const isMirrored = useDirection() === "rtl";
  const [plotWidth, setPlotWidth] = useState(0);
  const [touchedDate, setTouchedDate] = useState<string>();
  const { fractions, baseline } = calculateChartScale(bars.map(({ amount }) => amount));
  const dates = bars.map(({ date }) => date);
  const ticks = listTicks(dates, unit, language);
  const sizes = fractions.map(Math.abs);
  const selectedBar =
    bars.find(({ date }) => date === touchedDate) ??
    bars[initialIndex ?? sizes.indexOf(Math.max(...sizes))];

  function selectTouchedBar({ nativeEvent: { locationX } }: GestureResponderEvent): void {
    const offset = isMirrored ? plotWidth - locationX : locationX;
    const date = dates[Math.floor((offset / plotWidth) * bars.length)];
    if (date) setTouchedDate(date);
  }

  return (
    <View className="gap-3">
      {title !== undefined && (
        <Text role="heading" aria-level={2} variant="subheading" className="-mb-2">
          {title}
        </Text>
      )}
      {selectedBar && (
        <KeyValue
          testID="chart-readout"
          label={selectedBar.label}
          value={<Money amount={selectedBar.amount} currency={currency} />}
        />
      )}
      <View
        testID="chart-plot"
        pointerEvents="box-only"
        className="flex-row"
        onLayout={(event) => setPlotWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectTouchedBar}
        onResponderMove={selectTouchedBar}
      >
        {bars.map((bar, index) => (
          <View
            key={bar.date}
            accessible
            role="img"
            aria-label={joinParts(bar.label, formatPrivateMoney(bar.amount, currency))}
            className="min-w-0 flex-1 items-center gap-1"
          >
            <View className="h-28 w-full items-center">
              <Bar
                fraction={fractions[index] ?? 0}
                baseline={baseline}
                isSelected={bar === selectedBar}
              />
            </View>
            <Text
              variant="small"
              tone={bar === selectedBar ? "foreground" : "muted"}
              align="center"
              maxFontSizeMultiplier={1}
              className="w-14"
              style={{ fontSize: 10 }}
            >
              {ticks[index]}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
