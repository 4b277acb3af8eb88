import { createInterface } from 'node:readline';
import * as v from 'valibot';

/** Turns a function of checked requests into one of JSON lines. A line that fails the check gets an error. */
export function lineReader<Schema extends v.GenericSchema, Answer>(
  schema: Schema,
  answer: (request: v.InferOutput<Schema>) => Answer,
): (line: string) => Answer | { error: string } {
  const Line = v.pipe(v.string(), v.parseJson(), schema);
  return (line) => {
    const parsed = v.safeParse(Line, line, { abortEarly: true });
    if (parsed.success) return answer(parsed.output);
    const [issue] = parsed.issues;
    return { error: `${v.getDotPath(issue) ?? 'request'}: ${issue.message}` };
  };
}

/** Writes one JSON answer for each line of standard input. */
export function answerEachLine(answerLine: (line: string) => unknown): void {
  // A reader such as `head` may stop listening before the last answer.
  process.stdout.on('error', () => process.exit(1));

  createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (line) => {
    // Trimming also drops the byte order mark that Windows editors write.
    const request = line.trim();
    if (request) process.stdout.write(`${JSON.stringify(answerLine(request))}\n`);
  });
}

/** Reads a command-line argument. */
export function wholeNumber(text: string, what: string, most: number): number {
  if (!/^\d+$/.test(text) || Number(text) > most)
    throw new Error(`${what} takes a whole number up to ${most}, not “${text}”.`);
  return Number(text);
}

export function messageOf(error: unknown): string {
  return (error instanceof Error ? error.message : String(error)).replace(/\s+/g, ' ');
}
