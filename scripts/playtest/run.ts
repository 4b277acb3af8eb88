import { play, startGame, summarize, viewFor, type Game } from '../../src/engine';
import { seededRandom } from '../../src/engine/random';
import { messageOf } from '../scenario/run';
import { PLAYED_AT } from '../tableSetup';
import { botAnswer, botMeddling } from './bot';
import { dealt, randomSetup } from './deal';
import { checkStep, checkStored, insist } from './invariants';

const MOST_STEPS = 20_000;
const STEPS_PER_MEDDLING = 40;
const STEPS_PER_DRAWING = 10;

export interface Batch {
  games: number;
  seed: number;
  deck?: readonly string[];
}

export interface BatchResult {
  violations: string[];
  rolesSeen: string[];
  /** One for each game that ended. */
  winners: string[];
}

function playChecked(seed: number, deck: readonly string[] | undefined): Game {
  const random = seededRandom(seed);
  let game = startGame(deck ? dealt(deck, seed, random) : randomSetup(seed, random));
  for (let step = 0; game.state.stage !== 'over'; step++) {
    insist(step < MOST_STEPS, 'the game does not end');
    const meddles = !deck && random(STEPS_PER_MEDDLING) === 0;
    const played = play(game, (meddles ? botMeddling : botAnswer)(game, random), PLAYED_AT);
    insist(meddles || !played.refusal, `a legal answer was refused: ${played.refusal?.key}`);
    checkStep(game, played.game);
    game = played.game;
    if (meddles || step % STEPS_PER_DRAWING === 0) {
      const { prompt, ending } = viewFor(game, 'moderator');
      insist(!prompt !== !ending, 'the board has nothing to show');
    }
  }
  checkStored(game);
  return game;
}

/** Game N is played from `seed + N`, so `--games 1` with a printed seed repeats it. */
export function playBatch({ games, seed, deck }: Batch): BatchResult {
  const seen = new Set<string>();
  const winners: string[] = [];
  const violations: string[] = [];
  for (let own = seed; own < seed + games; own++) {
    try {
      const game = playChecked(own, deck);
      winners.push(String(summarize(game).winner));
      for (const id of game.setup.roleIds) seen.add(id);
    } catch (error) {
      violations.push(`seed ${own}: ${messageOf(error)}`);
    }
  }
  return { violations, rolesSeen: [...seen], winners };
}
