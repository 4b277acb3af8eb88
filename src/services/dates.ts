import { memoized } from '../engine/memo';
import { useLanguages } from './words';

type Formats = Record<'time' | 'dateAndTime' | 'evening', Intl.DateTimeFormat>;

const DATE = { year: 'numeric', month: 'short', day: 'numeric' } as const;
const TIME = { hour: 'numeric', minute: '2-digit' } as const;

const formats = new WeakMap<object, Formats>();

/** The first call loads the locale's data, which is too slow to do as the app starts or a screen opens. */
export function dateFormats(): Formats {
  const languages = useLanguages.getState();
  const { dateLocale } = languages;
  return memoized(formats, languages, () => ({
    time: new Intl.DateTimeFormat(dateLocale, TIME),
    dateAndTime: new Intl.DateTimeFormat(dateLocale, { ...DATE, ...TIME }),
    evening: new Intl.DateTimeFormat(dateLocale, { ...DATE, weekday: 'long' }),
  }));
}

/** A game that begins before this hour, by the phone's clock, belongs to the evening before. */
const DAY_BEGINS_AT = 6;

/** The ISO time at which the evening of this one began. */
export function eveningOf(isoTime: string): string {
  const start = new Date(isoTime);
  if (start.getHours() < DAY_BEGINS_AT) start.setDate(start.getDate() - 1);
  start.setHours(DAY_BEGINS_AT, 0, 0, 0);
  return start.toISOString();
}

export function isTonight(isoTime: string): boolean {
  return eveningOf(isoTime) === eveningOf(new Date().toISOString());
}
