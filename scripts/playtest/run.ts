import { startGame, summarize, viewFor, type Game } from '../../src/engine';
import type { Rulebook } from '../../src/engine/game/powers';
import { seededRandom } from '../../src/engine/random';
import { messageOf } from '../commandLine';
import { botAnswer, botMeddling } from './bot';
import { CheckedGame } from './checkedGame';
import { dealt, randomSetup } from './deal';
import { checkStored } from './invariants';
import { insist } from './referee';
import { tableAnswer } from './tableBot';

const MOST_STEPS = 20_000;
const STEPS_PER_MEDDLING = 16;
const ENDINGS_PER_MEDDLING = 3;
const STEPS_PER_DRAWING = 10;

export interface Batch {
  games: number;
  seed: number;
  /** Plain games of this deck: the usual house rules, random votes and no corrections. */
  deck?: readonly string[];
  /** Games in which anything may happen, with these cards in place of random ones. */
  cards?: readonly string[];
  /** The app's own when left out. */
  rulebook?: Rulebook;
}

export interface BatchResult {
  violations: string[];
  rolesSeen: string[];
  /** One for each game that ended. */
  winners: string[];
}

function playChecked(seed: number, { deck, cards, rulebook }: Batch): Game {
  const random = seededRandom(seed);
  const table = new CheckedGame(
    startGame(deck ? dealt(deck, seed, random) : randomSetup(seed, random, cards), rulebook),
  );
  for (let step = 0; ; step++) {
    insist(step < MOST_STEPS, 'the game does not end');
    const { game, prompt } = table;
    const meddles = !deck && random(prompt ? STEPS_PER_MEDDLING : ENDINGS_PER_MEDDLING) === 0;
    if (meddles) table.send(botMeddling(game, random));
    else if (!prompt) break;
    else {
      for (const command of deck ? [botAnswer(game, random)] : tableAnswer(game, prompt, random)) {
        const refusal = table.send(command);
        insist(!refusal, `a legal answer was refused: ${refusal?.key}`);
      }
    }
    if (meddles || step % STEPS_PER_DRAWING === 0) {
      const board = viewFor(table.game, 'moderator');
      insist(!board.prompt !== !board.ending, 'the board has nothing to show');
    }
  }
  checkStored(table.game);
  return table.game;
}

/** Game N is played from `seed + N`, so `--games 1` with a printed seed repeats it. */
export function playBatch(batch: Batch): BatchResult {
  const { games, seed } = batch;
  const seen = new Set<string>();
  const winners: string[] = [];
  const violations: string[] = [];
  for (let own = seed; own < seed + games; own++) {
    try {
      const game = playChecked(own, batch);
      winners.push(String(summarize(game).winner));
      for (const id of game.setup.roleIds) seen.add(id);
    } catch (error) {
      violations.push(`seed ${own}: ${messageOf(error)}`);
    }
  }
  return { violations, rolesSeen: [...seen], winners };
}
