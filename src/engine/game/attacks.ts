// Making and stopping attacks. `resolver.ts` lands them.
import type { LogMessage } from '../messages/message';
import { causeOf, type GameContext, type GameSnapshot, type RoleContext } from './context';
import type { Attack, Harm } from './facts';
import { holderOf } from './players';
import type { PlayerId } from './record';

/** The order in which things that could save a player are tried. */
export const DEFENSE_RANK = {
  overrule: 0,
  guard: 1,
  rescue: 2,
  immunity: 3,
  shield: 4,
  exchange: 5,
  transform: 6,
  volunteer: 7,
  // From here on they can cheat fate too.
  substitute: 8,
  restore: 9,
} as const;

export function isWolfAttack({ kind }: Pick<Harm, 'kind'>): boolean {
  return kind === 'pack' || kind === 'wolf';
}

export function queueAttack(
  game: GameContext,
  { target, kind, deed, night, blame, cause }: Omit<Attack, 'id' | 'asked'>,
): void {
  const id = game.state.count;
  game.record({ kind: 'attacked', attack: { target, kind, deed, night, blame, cause, id, asked: [] } });
}

/** An attack made during the night's calls waits for dawn; any other lands at once. */
export function attack(
  actor: RoleContext,
  target: PlayerId,
  deed: LogMessage,
  details: Partial<Pick<Attack, 'kind' | 'blame' | 'night'>> = {},
): void {
  const { stage, pendingDeaths } = actor.game.state;
  const {
    kind = 'strike',
    blame = isWolfAttack({ kind }) ? 'werewolf' : holderOf(actor).team,
    night = stage === 'calls' && pendingDeaths.length === 0,
  } = details;
  queueAttack(actor.game, { target, kind, deed, night, blame, cause: causeOf(actor) });
}

/** Puts the role's question to the moderator. */
export function ask(actor: RoleContext, subject: PlayerId, attackId: number | null = null): void {
  const { game } = actor;
  game.record({ kind: 'asked', task: { id: game.state.count, cause: causeOf(actor), subject, attackId } });
}

export function attacksOn(game: GameSnapshot, player: PlayerId): Attack[] {
  return game.state.attacks.filter(({ target }) => target === player);
}

export function stopAttack(defender: RoleContext, stopped: Attack, reason: LogMessage): void {
  const survives = attacksOn(defender.game, stopped.target).length === 1;
  defender.game.record({ kind: 'stopped', attack: stopped, cause: causeOf(defender), reason, survives });
}
