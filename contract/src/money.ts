import Big from 'big.js';

/** Returns `value` with two decimal places, rounded half up: `64.175` becomes `"64.18"`. */
function roundAmount(value: Big.BigSource): string {
  return new Big(value).round(2, Big.roundHalfUp).toFixed(2);
}

export function sumAmounts(amounts: readonly string[]): string {
  return roundAmount(amounts.reduce((sum, amount) => sum.plus(amount), new Big(0)));
}

export function subtractAmount(minuend: string, subtrahend: string): string {
  return roundAmount(new Big(minuend).minus(subtrahend));
}

export function calculateMeteredAmount(units: string, unitRate: string): string {
  return roundAmount(new Big(units).times(unitRate));
}

function groupThousands(decimal: string): string {
  return decimal.replace(/\d+/, (integerPart) => integerPart.replace(/\B(?=(\d{3})+$)/g, ','));
}

/** `"4500"` becomes `"4,500.00"`. */
export function formatAmount(amount: string): string {
  return groupThousands(roundAmount(amount));
}

/** `"4500"` becomes `"฿4,500.00"`, and `"-50"` becomes `"-฿50.00"`. */
export function formatBaht(amount: string): string {
  return formatAmount(amount).replace(/\d/, (firstDigit) => `฿${firstDigit}`);
}

/** Formats a meter reading or unit count without trailing zeros: `"2310.500"` becomes `"2,310.5"`. */
export function formatQuantity(quantity: string): string {
  return groupThousands(new Big(quantity).toFixed());
}

/** Keeps every significant decimal place, and at least two: `"18.00"`, `"4.4217"`. */
export function formatUnitRate(unitRate: string): string {
  const hasTwoDecimalPlaces = new Big(unitRate).eq(roundAmount(unitRate));
  return hasTwoDecimalPlaces ? formatAmount(unitRate) : formatQuantity(unitRate);
}
