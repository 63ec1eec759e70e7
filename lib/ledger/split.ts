import type Decimal from "decimal.js";

import type { Currency } from "./currency";
import { convertFromMinorUnits, convertToMinorUnits, sumAmounts } from "./money";

/**
 * Splits `amount` in proportion to `weights`, whose sum must be positive. The minor units that
 * rounding down leaves go to the largest remainders, the earlier weight first on a tie.
 */
export function splitByLargestRemainder(
  amount: Decimal,
  weights: readonly Decimal[],
  currency: Currency,
): Decimal[] {
  const totalUnits = convertToMinorUnits(amount, currency);
  const totalWeight = sumAmounts(weights);
  const parts = weights.map((weight) => {
    const product = weight.times(totalUnits);
    return { units: product.divToInt(totalWeight).toNumber(), remainder: product.mod(totalWeight) };
  });
  const leftoverUnits = parts.reduce((units, part) => units - part.units, totalUnits);
  const roundedUpParts = [...parts]
    .sort((left, right) => right.remainder.comparedTo(left.remainder))
    .slice(0, leftoverUnits);
  return parts.map((part) =>
    convertFromMinorUnits(part.units + (roundedUpParts.includes(part) ? 1 : 0), currency),
  );
}
