import { roleOf } from '../../data/catalog';
import type { Role } from '../../data/types';
import { phrase, type Phrase } from '../messages/phrase';
import { characterCount, cleanText, nameProblem, seatName } from '../names';
import type { Correction } from './commands';
import type { GameContext } from './context';
import { NO_CARD, type Harm } from './facts';
import { removeMarks } from './marking';
import { isKnownOut, playerOf, undealt } from './players';
import type { PlayerId } from './record';
import { takeOut } from './resolver';
import { cardOf, type Player } from './state';

const MAX_NOTE_LENGTH = 280;

const BY_MODERATOR: Harm = { kind: 'fate', cause: NO_CARD, blame: null };

function rename(
  game: GameContext,
  player: PlayerId,
  raw: string,
  personId: string | null = null,
): Phrase | null {
  const { players, chairs } = game.state;
  const name = seatName(raw, chairs.indexOf(player));
  const problem = nameProblem(
    name,
    players.filter(({ id }) => id !== player).map((other) => other.name),
  );
  const oldName = playerOf(game, player).name;
  if (!problem && name !== oldName) game.record({ kind: 'renamed', player, name, oldName, personId });
  return problem;
}

function note(game: GameContext, player: PlayerId | null, raw: string): Phrase | null {
  const text = cleanText(raw);
  if (text === '') return phrase('refusal.emptyNote');
  if (characterCount(text) > MAX_NOTE_LENGTH) return phrase('refusal.longNote', { count: MAX_NOTE_LENGTH });
  game.record({ kind: 'note', player, text });
  return null;
}

/** Withdraws the questions and banked wins that rested on a mistake. A win that still holds is claimed again. */
function withdraw(game: GameContext, player: PlayerId): void {
  const { tasks, banked } = game.state;
  for (const task of tasks) if (task.cause.by === player) game.record({ kind: 'dismissed', id: task.id });
  if (banked.some((win) => win.players.includes(player))) game.record({ kind: 'unbanked', player });
}

function recast(game: GameContext, { id, roleId }: Player, role: Role): void {
  withdraw(game, id);
  game.record({ kind: 'corrected', player: id, card: cardOf(role), wrongRoleId: roleId });
}

function revive(game: GameContext, player: Player): void {
  const { id } = player;
  withdraw(game, id);
  removeMarks(game, ({ cause }) => cause.by === id && cause.death === id);
  game.record({ kind: 'revived', player: id, announced: isKnownOut(game, player) });
}

function alterPlayer(
  game: GameContext,
  correction: Exclude<Correction, { type: 'rename' | 'note' | 'endEarly' }>,
): Phrase | null {
  const player = playerOf(game, correction.player);
  const { name, life, roleId } = player;
  switch (correction.type) {
    case 'changeRole': {
      const role = game.roles.get(correction.roleId);
      if (!role) return phrase('refusal.unknownRole');
      if (role.id === roleId) return phrase('barred.hasRole', { player: name, role });
      recast(game, player, role);
      return null;
    }
    case 'swapRoles': {
      const other = playerOf(game, correction.other);
      if (other.roleId === roleId) return phrase('refusal.sameRole');
      recast(game, player, roleOf(game.roles, other.roleId));
      recast(game, other, roleOf(game.roles, roleId));
      return null;
    }
    case 'revive':
      if (life === 'alive') return phrase('refusal.stillIn', { player: name });
      revive(game, player);
      return null;
    default:
      if (life !== 'alive') return phrase('refusal.alreadyOut', { player: name });
      takeOut(game, player.id, BY_MODERATOR, {
        life: correction.type === 'sendHome' ? 'left' : 'dead',
        deed: null,
        quietly: correction.quietly,
      });
      return null;
  }
}

/** Makes the correction, or says why not. */
export function correct(game: GameContext, correction: Correction): Phrase | null {
  switch (correction.type) {
    case 'rename':
      return rename(game, correction.player, correction.name, correction.personId);
    case 'note':
      return note(game, correction.player, correction.text);
    case 'endEarly':
      game.record({ kind: 'ended', wins: null });
      return null;
    default:
      return undealt(game).length > 0 ? phrase('refusal.rollCall') : alterPlayer(game, correction);
  }
}
