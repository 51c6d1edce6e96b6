import type { MonthTotal } from '@lowtide/contract';

export type NumberFormatters = ReturnType<typeof createNumberFormatters>;

const NO_BREAK_SPACE = '\u00a0';

/** Creating an `Intl.NumberFormat` is slow, and a list formats hundreds of numbers. */
const formatCache = new Map<string, Intl.NumberFormat>();

export function createNumberFormatters(locale: string) {
  function format(
    value: number,
    minDigits: number,
    maxDigits: number,
    options?: Intl.NumberFormatOptions,
  ) {
    const cacheKey = JSON.stringify([locale, minDigits, maxDigits, options]);
    const numberFormat =
      formatCache.get(cacheKey) ??
      new Intl.NumberFormat(locale, {
        ...options,
        minimumFractionDigits: minDigits,
        maximumFractionDigits: maxDigits,
      });
    formatCache.set(cacheKey, numberFormat);
    return numberFormat.format(value);
  }

  const formatMoney = (amount: number, currency: string, digits = 2) =>
    format(amount, digits, digits, { style: 'currency', currency });

  const formatQuantity = (value: number, unit: string, maxDigits: number) =>
    format(value, 0, maxDigits) + NO_BREAK_SPACE + unit;

  return {
    formatMoney,
    /** Amounts in different currencies are listed, never added: `€7.38 + SEK 12.00`. */
    formatAmounts: (totals: MonthTotal[], field: 'cost' | 'savings' | 'netSavings') =>
      totals.map((total) => formatMoney(total[field], total.currency)).join(' + '),
    formatFixed: (value: number, digits: number) => format(value, digits, digits),
    formatPrice: (pricePerKwh: number, currency: string) => formatMoney(pricePerKwh, currency, 4),
    /** `€/kWh` */
    formatPriceUnit: (currency: string) =>
      `${formatMoney(0, currency, 0).replace(/[0\s]/g, '')}/kWh`,
    formatPercent: (fraction: number) => format(fraction, 0, 0, { style: 'percent' }),
    formatKw: (kw: number) => formatQuantity(kw, 'kW', 2),
    formatKwh: (kwh: number, maxDigits = kwh < 100 ? 1 : 0) =>
      formatQuantity(kwh, 'kWh', maxDigits),
    formatAmps: (amps: number) => formatQuantity(amps, 'A', 1),
    /** The initial text of a number field. */
    formatInput: (value: number | null | undefined, minDigits = 0) =>
      value == null ? '' : format(value, minDigits, 8, { useGrouping: false }),
  };
}
