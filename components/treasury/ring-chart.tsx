import type Decimal from "decimal.js";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import type { Tone } from "@/constants/theme";
import { useThemeColors } from "@/hooks/use-theme";
import { calculateRatio, sumAmounts } from "@/lib/ledger";

const SIZE = 116;
const STROKE_WIDTH = 14;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP_LENGTH = 3;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: "none" };

interface RingChartProps {
  /** Clockwise from the top, each with its own tone. */
  segments: readonly { amount: Decimal; tone: Tone }[];
  /** Shown in the middle. */
  children: ReactNode;
}

/** Parts of a whole. It is decorative: a legend beside it gives each figure. */
export function RingChart({ segments, children }: RingChartProps): ReactElement {
  const colors = useThemeColors();
  const shownSegments = segments.filter(({ amount }) => amount.gt(0));
  const amounts = shownSegments.map(({ amount }) => amount);
  const getLength = (amount: Decimal): number =>
    calculateRatio(amount, sumAmounts(amounts)) * CIRCUMFERENCE;
  const gapLength = shownSegments.length > 1 ? GAP_LENGTH : 0;
  return (
    <View className="items-center justify-center" style={{ width: SIZE, height: SIZE }}>
      <View aria-hidden className="absolute" style={{ transform: [{ rotate: "-90deg" }] }}>
        <Svg width={SIZE} height={SIZE}>
          {shownSegments.length === 0 && <Circle {...RING} stroke={colors["neutral-soft"]} />}
          {shownSegments.map(({ amount, tone }, index) => (
            <Circle
              {...RING}
              key={tone}
              stroke={colors[tone]}
              strokeDasharray={[Math.max(getLength(amount) - gapLength, 1), CIRCUMFERENCE]}
              strokeDashoffset={-getLength(sumAmounts(amounts.slice(0, index)))}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}
