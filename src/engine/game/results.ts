import type { Death } from './facts';
import type { PlayerResult } from './record';
import type { GameState } from './state';
import { isNightStage } from './time';

/** The table learns of a night's deaths at once, so they all come first. */
function diedTogether(death: Death, first: Death): boolean {
  return death === first || (isNightStage(first.stage) && death.tick === first.tick);
}

/** By player. Null while the game runs, and when it was ended early: such a game counts for nobody. */
export function resultsOf({ players, wins, banked }: GameState): PlayerResult[] | null {
  if (!wins) return null;
  const winners = new Set([...wins, ...banked].flatMap((win) => win.players));
  const deaths = players.map(({ life, death }) => (life === 'dead' ? death : null));
  const [first] = deaths.filter((death) => death !== null).sort((a, b) => a.id - b.id);
  return players.map(({ id, team, dealtRoleId }) => {
    const death = deaths[id];
    return {
      team,
      dealtRoleId,
      won: winners.has(id),
      diedFirst: Boolean(death && first && diedTogether(death, first)),
    };
  });
}
