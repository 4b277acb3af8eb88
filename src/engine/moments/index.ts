// A few true things worth telling about a finished game. They are found in its facts, and name no role.
import type { Game } from '../game/history';
import { memoized } from '../memo';
import { chronicleOf, type Moment } from './chronicle';
import { OF_LIFE_AND_DEATH } from './lifeAndDeath';
import { OF_VERDICTS } from './verdicts';
import { OF_WOLVES } from './wolves';

export type { Moment };

const MOST_TOLD = 3;
/** What a moment loses for each of its players who is in one already told. */
const REPEAT_COST = 30;

export function allMomentsOf(game: Game): Moment[] {
  const chronicle = chronicleOf(game);
  return [...OF_LIFE_AND_DEATH, ...OF_WOLVES, ...OF_VERDICTS]
    .flatMap((find) => find(chronicle))
    .filter(({ about }) => about.every(chronicle.isSure));
}

function repeats(moment: Moment, told: Moment): boolean {
  // Two tellings of one death or one check have the same players, and name the same time.
  const timeOf = ({ detail }: Moment): string => JSON.stringify(detail.args?.time ?? detail);
  const sameEvent = moment.about.some((id) => told.about.includes(id)) && timeOf(moment) === timeOf(told);
  return sameEvent || moment.icon === told.icon || moment.title.key === told.title.key;
}

/** The best few: no two of a kind, and about as many players as can be. */
function bestMomentsOf(game: Game): Moment[] {
  const told: Moment[] = [];
  const worth = ({ appeal, about }: Moment): number =>
    appeal - REPEAT_COST * about.filter((id) => told.some((moment) => moment.about.includes(id))).length;
  let left = allMomentsOf(game);
  while (left.length > 0 && told.length < MOST_TOLD) {
    const best = left.reduce((one, other) => (worth(other) > worth(one) ? other : one));
    told.push(best);
    left = left.filter((moment) => !repeats(moment, best));
  }
  return told;
}

const bestMoments = new WeakMap<Game, Moment[]>();

export function momentsOf(game: Game): Moment[] {
  return memoized(bestMoments, game, () => bestMomentsOf(game));
}
