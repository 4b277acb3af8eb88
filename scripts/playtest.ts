import { parseArgs } from 'node:util';
import { BUNDLED_ROLES, MAX_PLAYERS, roleOf } from '../src/data/catalog';
import { startProblem } from '../src/engine/deck';
import { inEnglish } from '../src/engine/messages/render';
import { messageOf, wholeNumber } from './commandLine';
import { playOnAllCores } from './playtest/parallel';

/** Reads `werewolf*2,seer,villager*7`. */
function readDeck(text: string): string[] {
  const deck = text.split(',').flatMap((part) => {
    const [id = '', copies = '1'] = part.split('*').map((piece) => piece.trim());
    return Array<string>(wholeNumber(copies, id, MAX_PLAYERS)).fill(roleOf(BUNDLED_ROLES, id).id);
  });
  const problem = startProblem(deck, BUNDLED_ROLES);
  if (problem) throw new Error(inEnglish(problem));
  return deck;
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      games: { type: 'string', default: '1000' },
      seed: { type: 'string', default: '1' },
      deck: { type: 'string' },
    },
  });
  const games = wholeNumber(values.games, '--games', 10_000_000);
  const results = await playOnAllCores({
    games,
    seed: wholeNumber(values.seed, '--seed', Number.MAX_SAFE_INTEGER - games),
    deck: values.deck === undefined ? undefined : readDeck(values.deck),
  });
  const violations = results.flatMap((result) => result.violations);
  const rolesSeen = new Set(results.flatMap((result) => result.rolesSeen)).size;
  const wins: Record<string, number> = { village: 0, werewolf: 0 };
  for (const winner of results.flatMap((result) => result.winners)) wins[winner] = (wins[winner] ?? 0) + 1;

  for (const violation of violations) console.log(violation);
  console.log(JSON.stringify({ games, violations: violations.length, rolesSeen, wins }));
  process.exitCode = violations.length > 0 ? 1 : 0;
}

main().catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
