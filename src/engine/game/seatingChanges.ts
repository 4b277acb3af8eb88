import { MAX_PLAYERS } from '../../data/catalog';
import { phrase, type Phrase } from '../messages/phrase';
import { cleanText, freeSeatName, nameProblem } from '../names';
import type { SeatingChange } from './commands';
import type { GameContext, GameSnapshot } from './context';
import { undealt } from './players';
import { cardOf } from './state';

export function whyNoLatecomer(game: GameSnapshot): Phrase | null {
  if (game.state.players.length >= MAX_PLAYERS) return phrase('refusal.tableFull', { count: MAX_PLAYERS });
  return undealt(game).length > 0 ? phrase('refusal.rollCall') : null;
}

function join(game: GameContext, { seat, after }: Extract<SeatingChange, { type: 'join' }>): Phrase | null {
  const { players } = game.state;
  const { roleId, photoId, cardCode, personId = null } = seat;
  const role = game.roles.get(roleId);
  if (!role) return phrase('refusal.unknownRole');
  const otherNames = players.map((player) => player.name);
  const name = cleanText(seat.name) || freeSeatName(players.length, otherNames);
  const problem = whyNoLatecomer(game) ?? nameProblem(name, otherNames);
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
