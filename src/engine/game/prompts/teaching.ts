// What a role is taught at its first call. Only the deck and the house rules decide it, and the table knows both.
import type { Role } from '../../../data/types';
import { aloud, type PlainKey, type Speech } from '../../messages/message';
import type { GameSnapshot } from '../context';
import { eyesLine, onlyKills, type RoleCall } from '../night';
import { paceBonus } from '../pace';
import type { Call, Choice } from '../powers';
import { castOf } from '../state';
import { announcedCards } from './opening';

/** A call's choices, less those that mean nothing with this deck. */
export function choicesInPlay(game: GameSnapshot, { choices = [] }: Call): Choice[] {
  return choices.filter(({ needs }) => !needs || announcedCards(game).some(({ role }) => needs(role)));
}

export function signsOf({ signs = [] }: Call, choices: readonly Choice[] = []): Speech[] {
  return [...signs, ...choices.flatMap(({ sign }) => sign ?? [])].map((sign) => aloud(sign));
}

function isTaughtTonight({ setup, state }: GameSnapshot, { role, call }: RoleCall): boolean {
  // The state doesn't say when a role came in by a correction, so such a role is taught each night.
  if (!call.sharedAs && !castOf(setup).includes(role.id)) return true;
  return state.round === (call.nights?.[0] ?? (onlyKills(call) && !setup.rules.firstNightKill ? 2 : 1));
}

/** The signs that other cards, or the pace, add to this call. */
function addedSigns(game: GameSnapshot, { role, call }: RoleCall): PlainKey[] {
  const taught = announcedCards(game)
    .flatMap((card) => game.rulebook.powersOf(card.role))
    .flatMap(({ teaches }) => (teaches?.roleId === role.id ? teaches.sign : []));
  return [...new Set([...taught, ...(call.sharedAs && paceBonus(game) ? (['signs.more'] as const) : [])])];
}

export function signsTonight(game: GameSnapshot, called: RoleCall): Speech[] {
  return [
    ...(isTaughtTonight(game, called) ? signsOf(called.call, choicesInPlay(game, called.call)) : []),
    ...(game.state.round === 1 ? addedSigns(game, called).map((sign) => aloud(sign)) : []),
  ];
}

/** For a card whose name is part of another's, so that the holder of that one doesn't answer too. */
export function namesakeWarning(game: GameSnapshot, role: Role): Speech[] {
  const name = ` ${role.name.replace(/^The /, '')} `;
  const isShared =
    game.state.round === 1 &&
    announcedCards(game).some((card) => card.role.id !== role.id && ` ${card.role.name} `.includes(name));
  return isShared ? [aloud('call.namesake', { role: role.id })] : [];
}

export function wakingWords(game: GameSnapshot, called: RoleCall): Speech[] {
  return [...(called.call.together ? [] : namesakeWarning(game, called.role)), eyesLine(called, 'open')];
}
