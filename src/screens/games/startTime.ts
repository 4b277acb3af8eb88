let format: Intl.DateTimeFormat | undefined;

/** The first call loads the locale's data, which is too slow to do as the app starts or a screen opens. */
export function startTimeFormat(): Intl.DateTimeFormat {
  format ??= new Intl.DateTimeFormat(undefined, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  return format;
}
