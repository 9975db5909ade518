const LOCALE = 'en-GB';

const dateTimeFormat = new Intl.DateTimeFormat(LOCALE, { dateStyle: 'medium', timeStyle: 'short' });
const dayFormat = new Intl.DateTimeFormat(LOCALE, {
  day: 'numeric',
  month: 'short',
  timeZone: 'UTC',
});

export function formatDateTime(instant: string): string {
  return dateTimeFormat.format(new Date(instant));
}

/** `isoDate` is `YYYY-MM-DD`. */
export function formatDay(isoDate: string): string {
  return dayFormat.format(new Date(isoDate));
}

export function formatMoney(amount: string | number, currency: string): string {
  return Number(amount).toLocaleString(LOCALE, {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
    minimumFractionDigits: 2,
  });
}

export function formatNumber(value: number, options?: Intl.NumberFormatOptions): string {
  return value.toLocaleString(LOCALE, options);
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function listOptions(
  labelByValue: Record<string, string>,
): { value: string; label: string }[] {
  return Object.entries(labelByValue).map(([value, label]) => ({ value, label }));
}
