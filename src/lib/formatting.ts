const DAY_MS = 24 * 60 * 60 * 1000;

export function isSameDay(first: Date, second: Date): boolean {
  return first.toDateString() === second.toDateString();
}

export function addDays(date: Date, dayCount: number): Date {
  return new Date(date.getTime() + dayCount * DAY_MS);
}

/** Formats as "15 January", adding the year when it differs from that of now. */
export function formatDay(
  date: Date,
  now: Date,
  locale: string,
  month: "long" | "short" = "long",
): string {
  const year = date.getFullYear() === now.getFullYear() ? undefined : "numeric";
  return date.toLocaleDateString(locale, { day: "numeric", month, year });
}

/** Formats as "9:38" on the day of now, otherwise as "6 Jan". */
export function formatCheckTime(date: Date, now: Date, locale: string): string {
  return isSameDay(date, now)
    ? date.toLocaleTimeString(locale, { hour: "numeric", minute: "2-digit" })
    : formatDay(date, now, locale, "short");
}

export function formatPrice(amount: number, currencyCode: string, locale: string): string {
  return amount.toLocaleString(locale, {
    style: "currency",
    currency: currencyCode,
    currencyDisplay: "narrowSymbol",
  });
}
