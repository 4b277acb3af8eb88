import { MAX_PLAYERS } from '../../data/catalog';
import { phrase, type Phrase } from '../messages/phrase';
import { nameProblem, seatName } from '../names';
import type { SeatingChange } from './commands';
import type { GameContext } from './context';
import { undealt } from './players';
import { cardOf } from './state';

function join(game: GameContext, { seat, after }: Extract<SeatingChange, { type: 'join' }>): Phrase | null {
  const { players } = game.state;
  const { roleId, photoId, cardCode, personId = null } = seat;
  const role = game.roles.get(roleId);
  if (!role) return phrase('refusal.unknownRole');
  if (players.length >= MAX_PLAYERS) return phrase('refusal.tableFull', { count: MAX_PLAYERS });
  if (undealt(game).length > 0) return phrase('refusal.rollCall');
  const name = seatName(seat.name, players.length);
  const problem = nameProblem(
    name,
    players.map((player) => player.name),
  );
  if (problem) return problem;
  const newcomer = { name, photoId, cardCode, personId };
  game.record({ kind: 'joined', player: players.length, newcomer, card: cardOf(role), after });
  return null;
}

/** Makes the change, or says why not. */
export function changeSeating(game: GameContext, change: SeatingChange): Phrase | null {
  if (change.type === 'join') return join(game, change);
  const { player, other } = change;
  if (player !== other) game.record({ kind: 'changedChairs', player, other });
  return null;
}
