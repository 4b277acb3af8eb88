import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { startGame } from '../../src/engine';
import type { Rulebook } from '../../src/engine/game/powers';
import { DEFAULT_HOUSE_RULES } from '../../src/engine/game/record';
import { messageOf } from '../commandLine';
import { tableSetup } from '../tableSetup';
import { unmet } from './expectations';
import { readScenario, type Scenario } from './format';
import { Moderator } from './moderator';
import { playPhase } from './phase';

/** The games in a file, each still to be checked against the format. */
export function loadScenarios(file: string): ({ name?: unknown } | null)[] {
  const games: unknown = parse(readFileSync(file, 'utf8'));
  if (!Array.isArray(games)) throw new Error('expected a list of games');
  return games;
}

export function seatScenario(
  { seats, rules, spare }: Pick<Scenario, 'seats' | 'rules' | 'spare'>,
  rulebook?: Rulebook,
): Moderator {
  const changes = { rules: { ...DEFAULT_HOUSE_RULES, ...rules }, spareRoleId: spare ?? null };
  const setup = tableSetup(Object.values(seats), changes, Object.keys(seats));
  return new Moderator(startGame(setup, rulebook));
}

/** Plays one game, and gives its first failure, or null. */
export function runScenario(input: unknown, rulebook?: Rulebook): string | null {
  let place = 'set-up';
  try {
    const scenario = readScenario(input);
    const moderator = seatScenario(scenario, rulebook);
    for (const plan of scenario.play) {
      const { events, state } = moderator.game;
      place = `${plan.day ? 'day' : 'night'} ${state.round}`;
      moderator.seen.length = 0;
      playPhase(moderator, plan);
      const failures = unmet(
        moderator,
        plan.expect,
        moderator.seen,
        moderator.game.events.slice(events.length),
      );
      if (failures.length > 0) return `${place}: ${failures.join('; ')}`;
    }
    return null;
  } catch (error) {
    return `${place}: ${messageOf(error)}`;
  }
}
