import { createInterface } from 'node:readline';
import { answerLine } from './decks/answer';

// A reader such as `head` may stop listening before the last answer.
process.stdout.on('error', () => process.exit(1));

createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (line) => {
  // Trimming also drops the byte order mark that Windows editors write.
  const request = line.trim();
  if (request) process.stdout.write(`${JSON.stringify(answerLine(request))}\n`);
});
