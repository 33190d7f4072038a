// Creating an Intl.DateTimeFormat is slow, so each one is kept for reuse.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** Formats an ISO timestamp as a local date, with its year unless that equals omittedYear. */
export function formatDate(timestamp: string, languageTag: string, omittedYear?: number): string {
  const date = new Date(timestamp);
  const year = date.getFullYear() === omittedYear ? undefined : 'numeric';
  const cacheKey = `${languageTag} ${year}`;
  const dateFormat =
    dateFormats.get(cacheKey) ??
    new Intl.DateTimeFormat(languageTag, { year, month: 'short', day: 'numeric' });
  dateFormats.set(cacheKey, dateFormat);
  return dateFormat.format(date);
}
