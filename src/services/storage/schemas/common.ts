// The files of this folder say what a stored value must look like to be let back into the app.
import * as v from 'valibot';

export type Schema<T> = v.GenericSchema<unknown, T>;

export function json<T>(schema: Schema<T>): Schema<T> {
  return v.pipe(v.string(), v.parseJson(), schema);
}

export const whole = v.pipe(v.number(), v.integer());
export const strings = v.array(v.string());
export const optionalText = v.nullable(v.string());
export const timestamp = v.pipe(v.string(), v.isoTimestamp());

export function wholeBetween(least: number, most: number): Schema<number> {
  return v.pipe(whole, v.minValue(least), v.maxValue(most));
}

/** Far more than any field takes. Format 1 took any run of joined emoji for one character. */
const MOST_TEXT_UNITS = 2000;

/** What somebody typed, cut off before its length can slow a screen. */
export const typedText = v.pipe(
  v.string(),
  v.transform((text) => text.slice(0, MOST_TEXT_UNITS)),
);
export const typedName = v.pipe(typedText, v.nonEmpty());
