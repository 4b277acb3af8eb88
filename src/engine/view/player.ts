import { roleOf } from '../../data/catalog';
import type { Card } from '../game/facts';
import type { Game } from '../game/history';
import type { PlayerId } from '../game/record';
import { cardOf } from '../game/state';
import type { PlayerView } from './types';

export function playerView({ setup, roles, events }: Game, id: PlayerId): PlayerView {
  const view: PlayerView = { id, identity: null, wakings: [], told: [] };
  const hold = (card: Card): void => void (view.identity = { ...card, gained: [] });
  const dealt = setup.seats[id]?.roleId;
  if (dealt) hold(cardOf(roleOf(roles, dealt)));

  for (const { fact, round } of events) {
    if (fact.kind === 'answered' && fact.step.roleId !== null && fact.awake.includes(id)) {
      const others = fact.awake.filter((other) => other !== id);
      view.wakings.push({ round, roleId: fact.step.roleId, call: fact.step.name, others });
    }
    if (!('player' in fact) || fact.player !== id) continue;
    if ('card' in fact) hold(fact.card);
    if (fact.kind === 'converted' && fact.told) view.identity &&= { ...view.identity, ...fact.conversion.to };
    if (fact.kind === 'told') {
      view.told.push({ round, roleId: fact.roleId, signal: fact.signal });
      if (fact.signal.kind === 'youAre') view.identity = fact.signal.identity;
    }
  }
  return view;
}
