import { who } from '../game/phrases';
import type { Turn } from '../game/powers';
import { LEFT, livingAround, livingWolves, RIGHT } from '../game/seats';
import { innate, role } from '../mechanisms/calls';
import { instruct } from '../mechanisms/learn';
import { hunts } from '../mechanisms/pack';

function scrape(turn: Turn, victim: number): void {
  const { table, self } = turn;
  const distance = (wolf: number): number =>
    Math.min(...[LEFT, RIGHT].map((side) => livingAround(table, victim, side).indexOf(wolf)));
  const nearest = livingWolves(table).every((wolf) => wolf === victim || distance(wolf) >= distance(self));
  const meaning = `${who(self)} is ${nearest ? '' : 'not '}the nearest wolf to ${who(victim)}.`;
  instruct(turn, {
    value: nearest,
    icon: nearest ? 'volume-high' : 'volume-off',
    gesture: nearest ? 'Make a metal noise' : 'Make no noise',
    meaning,
  });
}

export const wolverine = role('wolverine', hunts, innate({ hunted: scrape }));
