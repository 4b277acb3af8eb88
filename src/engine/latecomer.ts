// Which card to hand a player who joins a game that is under way.
import type { Role } from '../data/types';
import { boxStanding, deckBalance, isPlain, rolesOf, type Collection } from './deck';
import { unmetNeeds } from './deck/cards';
import { isWildCard } from './deck/collection';
import { openContext, type GameSnapshot } from './game/context';
import type { Game } from './game/history';
import { tonightsCalls, wakeOrder, type RoleCall } from './game/night';
import { living, livingWolves } from './game/players';
import { nextCall } from './game/prompts/call';
import { castHas, mayWeighVotes } from './game/publicKnowledge';
import { countOf } from './lists';

const MOST_SUGGESTED = 3;
const TOLERATED_DRIFT = 2;

export type CardFlaw = 'showsItself' | 'missesCall';

export function cardsAtTable({ state }: GameSnapshot): string[] {
  return state.players.flatMap(({ dealtRoleId }) => dealtRoleId ?? []);
}

function isStillToCome(game: GameSnapshot, { role, call }: RoleCall): boolean {
  const { round, stage, answered } = game.state;
  if (!call.nights || call.nights.some((night) => night > round)) return true;
  if (stage !== 'calls' || !call.nights.includes(round)) return false;
  const open = answered.some(({ step }) => step.kind === 'nightfall') && nextCall(openContext(game));
  return !open || Number(role.nightOrder) > Number(open.role.nightOrder);
}

/** Whether the table would hear a call, a pause or a line that only this card explains. */
function showsItself(game: GameSnapshot, role: Role, calls: readonly RoleCall[]): boolean {
  const { state, rulebook } = game;
  const nextNight = { ...state, round: state.round + 1, answered: [], heldCall: null };
  const expected = tonightsCalls(openContext({ ...game, state: nextNight }));
  const isNew = !state.cast.includes(role.id);
  const isUnexpected = (own: RoleCall): boolean =>
    own.call.nights
      ? isNew
      : !expected.some((called) => called.call === own.call && called.role === own.role);
  const converts = ({ mechanisms }: Role): boolean => mechanisms.includes('convert');
  const pauses = rulebook.powersOf(role).some(({ question, death }) => question && !death);
  return (
    calls.some(isUnexpected) ||
    (isNew && pauses) ||
    (converts(role) && !castHas(game, converts)) ||
    mayWeighVotes(game) !== mayWeighVotes({ ...game, state: { ...state, cast: [...state.cast, role.id] } })
  );
}

/** What speaks against giving a latecomer this card. */
export function flawOf(game: Game, role: Role): CardFlaw | null {
  const calls = wakeOrder([role], game.roles, game.rulebook, game.setup.rules);
  const ahead = calls.filter((called) => isStillToCome(game, called));
  if (showsItself(game, role, ahead)) return 'showsItself';
  return ahead.length < calls.length ? 'missesCall' : null;
}

/** Spare cards with no flaw that keep the table nearest to the balance that it began with. The best is first. */
export function suggestedCards(game: Game, collection: Collection): Role[] {
  const { roles, setup } = game;
  const cards = cardsAtTable(game);
  const drift = deckBalance(cards.slice(setup.seats.length), roles);
  const driftWith = ({ weight }: Role): number => Math.max(TOLERATED_DRIFT, Math.abs(drift + weight));
  const wolfWouldWin = (livingWolves(game).length + 1) * 2 > living(game).length;
  const strangeness = (role: Role): number =>
    isPlain(role) ? 0 : cards.includes(role.id) ? 1 : 2 + Number(role.difficulty !== 'easy');
  const fitting = collection.offered
    .filter((role) => roles.has(role.id) && !isWildCard(role) && !(role.wolf && wolfWouldWin))
    .filter((role) => boxStanding(role, countOf(cards, role.id) + 1, collection) === 'available')
    .filter((role) => unmetNeeds(role, [...rolesOf(cards, roles), role]).length === 0 && !flawOf(game, role));
  const least = Math.min(...fitting.map(driftWith));
  return fitting
    .filter((role) => driftWith(role) === least)
    .sort(
      (a, b) => strangeness(a) - strangeness(b) || Math.abs(drift + a.weight) - Math.abs(drift + b.weight),
    )
    .slice(0, MOST_SUGGESTED);
}
