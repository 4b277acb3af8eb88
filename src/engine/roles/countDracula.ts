import { marksOf } from '../game/marking';
import { isAlive } from '../game/players';
import { dayTick } from '../game/time';
import { bride } from '../marks/claims';
import { everyNight, innate, role } from '../mechanisms/calls';
import { marks, notYet } from '../mechanisms/mark';
import { winsAlone } from '../mechanisms/win';

const BRIDES_TO_WIN = 3;

export const countDracula = role(
  'count-dracula',
  innate(
    everyNight({
      say: 'countDracula.call',
      signs: ['signs.nobodyTwice'],
      hint: 'hint.pick',
      choice: marks(bride, 'log.countDracula.courted', { bar: notYet(bride) }),
    }),
  ),
  winsAlone('log.countDracula.won', ({ game }) => {
    const kept = marksOf(game, bride).filter(
      ({ bearer, made }) => isAlive(game, bearer) && made < dayTick(game.state.round - 1),
    );
    return game.state.stage === 'morning' && kept.length >= BRIDES_TO_WIN;
  }),
);
