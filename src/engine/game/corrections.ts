import { phrase, type Phrase } from '../messages/phrase';
import { characterCount, cleanText, freeSeatName, isNameless, nameProblem } from '../names';
import { attacksOn } from './attacks';
import type { Correction, Mending } from './commands';
import { openContext, type GameContext, type GameSnapshot } from './context';
import { NO_CARD, type Harm } from './facts';
import { advance } from './flow';
import { mend } from './mending/mend';
import { spareRevived } from './mending/spareRevived';
import { diedTonight, playerOf, undealt } from './players';
import type { GameEvent, PlayerId } from './record';
import { settleAttacks, takeOut } from './resolver';
import { endInDraw } from './winning';

type CorrectionOf<Type> = Extract<Correction, { type: Type }>;

const MAX_NOTE_LENGTH = 280;

const BY_MODERATOR: Harm = { kind: 'fate', cause: NO_CARD, blame: null };

function rename(
  game: GameContext,
  { player, name: raw, personId = null }: CorrectionOf<'rename'>,
): Phrase | null {
  const { players, chairs } = game.state;
  const otherNames = players.filter(({ id }) => id !== player).map((other) => other.name);
  const oldName = playerOf(game, player).name;
  // The table knows a nameless player by their number, wherever they now sit.
  const name =
    cleanText(raw) || (isNameless(oldName) ? oldName : freeSeatName(chairs.indexOf(player), otherNames));
  const problem = nameProblem(name, otherNames);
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

function remove(
  game: GameContext,
  { type, player, quietly }: CorrectionOf<'eliminate' | 'sendHome'>,
): Phrase | null {
  const { name, life } = playerOf(game, player);
  // What a departure sets off depends on every card.
  if (undealt(game).length > 0) return phrase('refusal.rollCall');
  if (life !== 'alive') return phrase('refusal.alreadyOut', { player: name });
  takeOut(game, player, BY_MODERATOR, { life: type === 'sendHome' ? 'left' : 'dead', deed: null, quietly });
  // Nobody is to be shown an empty chair, or to spend a potion on it.
  for (const { id } of attacksOn(game, player)) game.record({ kind: 'settled', id });
  return null;
}

/** A victim whose chair turns out to be empty at dawn was never there to be killed. */
export function isUnannouncedVictim(game: GameSnapshot, player: PlayerId): boolean {
  return game.state.stage === 'dawn' && diedTonight(game, playerOf(game, player));
}

function whyNeedless(game: GameSnapshot, correction: Mending): Phrase | null {
  const { name, life, roleId, dealtRoleId, team } = playerOf(game, correction.player);
  switch (correction.type) {
    case 'changeRole': {
      const role = game.roles.get(correction.roleId);
      if (!role) return phrase('refusal.unknownRole');
      const isSo = role.id === roleId && role.id === dealtRoleId && role.team === team;
      return isSo ? phrase('barred.hasRole', { player: name, role }) : null;
    }
    case 'swapRoles':
      if (playerOf(game, correction.other).dealtRoleId !== dealtRoleId) return null;
      return phrase(dealtRoleId ? 'refusal.sameRole' : 'corrections.noCardYet');
    case 'revive':
      return life === 'alive' ? phrase('refusal.stillIn', { player: name }) : null;
  }
}

/** Who is in, on which side, and what today's rules make of that. */
function judgementOf(game: GameSnapshot): string {
  const scratch = openContext(game);
  advance(scratch);
  const { players, tasks, banked, wins } = scratch.state;
  return JSON.stringify([players.map(({ life, team, wolf }) => [life, team, wolf]), tasks, banked, wins]);
}

/**
 * A game that the moderator ended stays so. One that the rules ended is judged again, but only if the mistake bears
 * on its ending, since the rules may have changed.
 */
function mendPast(game: GameContext, events: readonly GameEvent[], correction: Mending): void {
  const ending = events.at(-1)?.fact;
  if (ending?.kind !== 'ended') return mend(game, events, correction);
  const stage = events.flatMap(({ fact }) => (fact.kind === 'stage' ? fact.stage : [])).at(-1) ?? 'calls';
  const drawn = ending.reason?.key === 'log.drawn';
  game.record({ kind: 'reopened', stage });
  const asRecorded = judgementOf(game);
  mend(game, events, drawn || !ending.wins ? { ...correction, quietly: true } : correction);
  if (drawn) endInDraw(game);
  else if (!ending.wins) game.record({ kind: 'ended', wins: null });
  else if (judgementOf(game) === asRecorded && settleAttacks(game)) game.record(ending);
}

/** Makes the correction to the game that these events led to, or says why not. */
export function correct(
  game: GameContext,
  events: readonly GameEvent[],
  correction: Correction,
): Phrase | null {
  switch (correction.type) {
    case 'rename':
      return rename(game, correction);
    case 'note':
      return note(game, correction.player, correction.text);
    case 'endEarly':
      game.record({ kind: 'ended', wins: null });
      return null;
    case 'eliminate':
      return remove(game, correction);
    case 'sendHome':
      if (isUnannouncedVictim(game, correction.player))
        mend(game, events, { type: 'revive', player: correction.player });
      return remove(game, correction);
    default: {
      const refusal = whyNeedless(game, correction);
      if (refusal) return refusal;
      const before: GameSnapshot = { ...game };
      mendPast(game, events, correction);
      if (correction.type === 'revive') spareRevived(game, before);
      return null;
    }
  }
}
