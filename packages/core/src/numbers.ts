export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

export const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value));

/** For power and energy. Money is rounded as a decimal. */
export const round = (value: number, decimals: number) =>
  Math.round(value * 10 ** decimals) / 10 ** decimals;

/** Each item with the one after it. */
export const pairs = <T>(items: T[]) =>
  items.slice(1).map((next, index) => [items[index] as T, next] as const);
