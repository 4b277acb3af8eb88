import { parseArgs } from 'node:util';
import { BUNDLED_ROLES, MAX_PLAYERS, roleOf } from '../src/data/catalog';
import { startProblem } from '../src/engine/deck';
import { playtest } from './playtest/run';
import { messageOf } from './scenario/run';

function wholeNumber(text: string, what: string, most: number): number {
  if (!/^\d+$/.test(text) || Number(text) > most)
    throw new Error(`${what} takes a whole number up to ${most}, not “${text}”.`);
  return Number(text);
}

/** Reads `werewolf*2,seer,villager*7`. */
function readDeck(text: string): string[] {
  const deck = text.split(',').flatMap((part) => {
    const [id = '', copies = '1'] = part.split('*').map((piece) => piece.trim());
    return Array<string>(wholeNumber(copies, id, MAX_PLAYERS)).fill(roleOf(BUNDLED_ROLES, id).id);
  });
  const problem = startProblem(deck, BUNDLED_ROLES);
  if (problem) throw new Error(problem);
  return deck;
}

try {
  const { values } = parseArgs({
    options: {
      games: { type: 'string', default: '1000' },
      seed: { type: 'string', default: '1' },
      deck: { type: 'string' },
    },
  });
  const report = playtest(
    wholeNumber(values.games, '--games', 10_000_000),
    wholeNumber(values.seed, '--seed', 2 ** 32),
    values.deck === undefined ? undefined : readDeck(values.deck),
    console.log,
  );
  console.log(JSON.stringify(report));
  process.exitCode = report.violations > 0 ? 1 : 0;
} catch (error) {
  console.error(messageOf(error));
  process.exitCode = 1;
}
