import type { Role } from '../../../data/types';
import { privately, type Message } from '../../messages/message';
import type { GameSnapshot } from '../context';
import type { Win } from '../facts';
import type { Winner } from '../record';
import { soloRoleOf } from '../winning';

/** "The village wins". A null `winner` is a game that was ended early. */
export function headlineOf(winner: Winner | null, soloRole: Role | undefined): Message {
  if (winner !== 'solo') return privately(`win.${winner ?? 'endedEarly'}`);
  if (!soloRole) return privately('win.loner');
  return privately(soloRole.maxCopies > 1 ? 'win.soloGroup' : 'win.solo', { role: soloRole.id });
}

export function winnerOf(wins: readonly Win[] | null): Winner | null {
  return wins && (wins[0]?.winner ?? 'nobody');
}

/** The headline of the first of these wins. */
export function titleOf({ roles }: GameSnapshot, wins: readonly Win[] | null): Message {
  return headlineOf(winnerOf(wins), roles.get(soloRoleOf(wins?.[0]) ?? ''));
}

/** The headline as a sentence. */
export function resultOf(game: GameSnapshot, wins: readonly Win[] | null): Message {
  return privately('win.result', { label: titleOf(game, wins) });
}
