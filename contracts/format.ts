const moneyFormats = new Map<string, { format: Intl.NumberFormat; minorUnitCount: number }>();

/** Formats `amount`, given in the minor units of `currency`: (39000, "USD") is "$390.00". */
export function formatMoney(amount: number, currency: string): string {
  let money = moneyFormats.get(currency);
  if (!money) {
    const format = new Intl.NumberFormat('en-US', { style: 'currency', currency });
    money = { format, minorUnitCount: 10 ** (format.resolvedOptions().maximumFractionDigits ?? 2) };
    moneyFormats.set(currency, money);
  }
  return money.format.format(amount / money.minorUnitCount);
}

/** Returns "1 pack" or "9 packs". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
