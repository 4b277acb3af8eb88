// What each correction says was wrong with the record.
import { sumOf } from '../../lists';
import type { Mending } from '../commands';
import type { GameSnapshot } from '../context';
import type { CardMove } from '../facts';
import { isHearing } from '../history';
import { pendingRoleNotice } from '../marking';
import { playerOf } from '../players';
import type { GameEvent, PlayerId } from '../record';
import { subjectOf } from './effects';
import type { Entry } from './ledger';
import type { Deal } from './timeline';

/** What was wrong with the record, and how far to go in putting it right. */
export interface Mistake {
  trueDeal: Deal;
  moves: CardMove[];
  /** A player whose card was right, but who should never have become anything else. */
  reset?: PlayerId;
  /** The events that should never have been recorded. */
  undone: number[];
  /** The table has heard the results of all events before this one. */
  heardUpTo: number;
  /** A death that rested on the mistake is taken back if it came after this event. */
  revivesAfter: number;
  /** Nothing new is set off. */
  quietly: boolean;
}

type Finding = Partial<Pick<Mistake, 'moves' | 'reset' | 'undone'>>;

/** Whoever an earlier Change role gave a further copy of this card. Two such changes make a swap. */
function otherClaimant(
  game: GameSnapshot,
  events: readonly GameEvent[],
  roleId: string,
  loser: PlayerId,
): PlayerId | null {
  const given = events
    .flatMap(({ fact }) => (fact.kind === 'mended' ? fact.moves : []))
    .filter((move) => move.roleId === roleId);
  const surplus = sumOf(given, ({ from, to }) => Number(from === null) - Number(to === null));
  const to = given.findLast(({ from }) => from === null)?.to ?? loser;
  return surplus > 0 && to !== loser && playerOf(game, to).dealtRoleId === roleId ? to : null;
}

function wrongCard(
  game: GameSnapshot,
  events: readonly GameEvent[],
  player: PlayerId,
  roleId: string,
): Finding {
  const wrong = playerOf(game, player).dealtRoleId;
  const leaving = wrong
    ? [{ roleId: wrong, from: player, to: otherClaimant(game, events, wrong, player) }]
    : [];
  return { moves: [...leaving, { roleId, from: null, to: player }] };
}

function wrongChange(ledger: readonly Entry[], player: PlayerId): Finding {
  const changes = ledger.filter(
    ({ fact }) =>
      subjectOf(fact) === player &&
      (fact.kind === 'converted' || (fact.kind === 'marked' && fact.mark.kind === pendingRoleNotice.kind)),
  );
  return { reset: player, undone: changes.map(({ seq }) => seq) };
}

function mixedUpCards(game: GameSnapshot, one: PlayerId, other: PlayerId): Finding {
  const move = (from: PlayerId, to: PlayerId): CardMove[] => {
    const roleId = playerOf(game, from).dealtRoleId;
    return roleId ? [{ roleId, from, to }] : [];
  };
  return { moves: [...move(one, other), ...move(other, one)] };
}

function attackIn(ledger: readonly Entry[], id: number | undefined): Entry | undefined {
  return ledger.find(({ fact }) => fact.kind === 'attacked' && fact.attack.id === id);
}

/** For a death in the place of the condemned: the choice that made it so, and the vote that it stopped. */
function substitution(ledger: readonly Entry[], attack: Entry | undefined): (Entry | undefined)[] {
  const choice = ledger.filter(({ decision }) => decision && decision === attack?.decision);
  const votes = choice.flatMap(({ fact }) =>
    fact.kind === 'stopped' && fact.attack.kind === 'vote' ? attackIn(ledger, fact.attack.id) : [],
  );
  return votes.length > 0 ? [...choice, ...votes] : [];
}

/** The death, the attack that caused it, and the verdict behind that. */
function wrongDeath(ledger: readonly Entry[], player: PlayerId): Finding {
  const death = ledger.findLast(({ fact }) => fact.kind === 'died' && fact.player === player);
  const attack = attackIn(ledger, death?.outcomeOf);
  const undone = [death, attack, ...substitution(ledger, attack)].flatMap((entry) => entry?.seq ?? []);
  const verdict = ledger.find(
    ({ fact, follows = -1 }) => fact.kind === 'verdict' && undone.includes(follows),
  );
  return { undone: verdict ? [...undone, verdict.seq] : undone };
}

function findingOf(
  game: GameSnapshot,
  events: readonly GameEvent[],
  ledger: readonly Entry[],
  correction: Mending,
): Finding {
  const { player } = correction;
  if (correction.type === 'revive') return wrongDeath(ledger, player);
  if (correction.type === 'swapRoles') return mixedUpCards(game, player, correction.other);
  return correction.roleId === playerOf(game, player).dealtRoleId
    ? wrongChange(ledger, player)
    : wrongCard(game, events, player, correction.roleId);
}

export function mistakeOf(
  game: GameSnapshot,
  events: readonly GameEvent[],
  ledger: readonly Entry[],
  correction: Mending,
): Mistake {
  const { moves = [], undone = [], reset } = findingOf(game, events, ledger, correction);
  const { quietly = false, othersToo = correction.type === 'revive' } = correction;
  const heardUpTo = events.findLastIndex(isHearing);
  return {
    trueDeal: game.state.players.map(
      ({ id, dealtRoleId }) =>
        moves.findLast(({ to }) => to === id)?.roleId ??
        (moves.some(({ from }) => from === id) ? null : dealtRoleId),
    ),
    moves,
    reset,
    undone,
    heardUpTo,
    revivesAfter: othersToo ? 0 : correction.type === 'revive' ? Infinity : heardUpTo,
    quietly: quietly || reset !== undefined,
  };
}
