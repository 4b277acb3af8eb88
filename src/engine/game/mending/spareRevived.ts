import type { GameContext, GameSnapshot } from '../context';
import type { Attack } from '../facts';
import { isAlive } from '../players';
import { resolveDeath } from '../resolver';
import { rehearse } from './timeline';

/** A revival is the moderator's last word: no attack or death that waited behind a question undoes it. */
export function spareRevived(game: GameContext, before: GameSnapshot): void {
  if (game.state.stage === 'calls' || game.state.stage === 'over') return;
  const isOnRevived = ({ target }: Attack): boolean => isAlive(game, target) && !isAlive(before, target);
  const waiting = before.state.attacks.filter(isOnRevived);
  for (const dead of game.state.pendingDeaths) {
    const setOff = rehearse(game, (scratch) => resolveDeath(scratch, dead)).flatMap((fact) =>
      fact.kind === 'attacked' && isOnRevived(fact.attack) ? fact.attack : [],
    );
    if (setOff.length > 0) resolveDeath(game, dead);
    waiting.push(...setOff);
  }
  for (const { id } of waiting) game.record({ kind: 'settled', id });
}
