// What a role is taught at its first call. Only the deck and the house rules decide it, and the table knows both.
import type { Role } from '../../../data/types';
import { aloud, type Speech } from '../../messages/message';
import type { GameSnapshot } from '../context';
import { eyesLine, isStepOf, onlyKills, type RoleCall } from '../night';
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

function isTaughtTonight({ setup, state }: GameSnapshot, called: RoleCall): boolean {
  const { role, call } = called;
  const first = call.nights?.[0] ?? (onlyKills(call) && !setup.rules.firstNightKill ? 2 : 1);
  if (state.round <= first) return state.round === first;
  const cameLate = !call.sharedAs && !castOf(setup).includes(role.id);
  return cameLate && !state.answeredLastNight.some(({ step }) => isStepOf(called, step));
}

export function signsTonight(game: GameSnapshot, called: RoleCall): Speech[] {
  const { role, call } = called;
  const isTaught = isTaughtTonight(game, called);
  const added = announcedCards(game)
    .flatMap((card) => game.rulebook.powersOf(card.role))
    .flatMap(({ teaches }) => (teaches?.roleId === role.id ? teaches : []))
    .flatMap(({ sign, onMeeting }) => ((onMeeting ? game.state.round === 1 : isTaught) ? sign : []));
  if (isTaught && call.sharedAs && paceBonus(game)) added.push('signs.more');
  return [
    ...(isTaught ? signsOf(call, choicesInPlay(game, call)) : []),
    ...[...new Set(added)].map((sign) => aloud(sign)),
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
