import { roleOf } from '../../data/catalog';
import type { GameSnapshot } from '../game/context';
import type { Card, Fact, Identity } from '../game/facts';
import type { Game } from '../game/history';
import type { PlayerId } from '../game/record';
import { cardOf } from '../game/state';
import type { PlayerView } from './types';

function holding({ roleId, team, wolf }: Card): Identity {
  return { roleId, team, wolf, gained: [] };
}

export function viewAtDeal({ setup, roles }: GameSnapshot, id: PlayerId): PlayerView {
  const dealt = setup.seats[id]?.roleId;
  return { id, identity: dealt ? holding(cardOf(roleOf(roles, dealt))) : null, wakings: [], told: [] };
}

/** The players who may notice something of a fact. */
export function witnessesOf(fact: Fact): readonly PlayerId[] {
  if (fact.kind === 'answered') return fact.awake;
  return 'player' in fact && fact.player !== null ? [fact.player] : [];
}

/** Adds a fact to the view of one of its witnesses, as far as they notice it. */
export function witness(view: PlayerView, fact: Fact, round: number): void {
  if (fact.kind === 'answered') {
    const { roleId, name: call } = fact.step;
    const others = fact.awake.filter((other) => other !== view.id);
    if (roleId !== null) view.wakings.push({ round, roleId, call, others });
  } else if (fact.kind === 'told') {
    view.told.push({ round, roleId: fact.roleId, signal: fact.signal });
    if (fact.signal.kind === 'youAre') view.identity = fact.signal.identity;
  } else if (fact.kind === 'converted') {
    if (fact.told) view.identity &&= { ...view.identity, ...fact.conversion.to };
  } else if ('card' in fact) {
    view.identity = holding(fact.card);
  }
}

export function playerView(game: Game, id: PlayerId): PlayerView {
  const view = viewAtDeal(game, id);
  for (const { fact, round } of game.events) if (witnessesOf(fact).includes(id)) witness(view, fact, round);
  return view;
}
