import { attack } from '../game/attacks';
import { named, type GameSnapshot, type RoleContext } from '../game/context';
import type { AttackKind } from '../game/facts';
import { inSeatOrder } from '../game/players';
import type { Choice, Targets, Use } from '../game/powers';
import type { PlayerId } from '../game/record';
import { privately, type KeyWith, type LogKey, type LogMessage } from '../messages/message';
import { explain } from './remarks';

/** "Ann, the Hunter, shot Bo." */
export type DeedKey = KeyWith<'actor' | 'role' | 'target', LogKey>;

export function deedOf(actor: RoleContext, deed: DeedKey, target: PlayerId): LogMessage {
  return privately(deed, { ...named(actor), target });
}

export function strike(actor: RoleContext, target: PlayerId, deed: DeedKey, kind?: AttackKind): void {
  attack(actor, target, deedOf(actor, deed, target), { kind });
}

/** Everyone attacked so far tonight, in seat order. */
export function underAttack(game: GameSnapshot): PlayerId[] {
  return inSeatOrder(
    game,
    game.state.attacks.map(({ target }) => target),
  );
}

/** An effect on one player, as an effect on each who was picked. */
export function each(effect: (actor: RoleContext, target: PlayerId) => void): Choice['act'] {
  return (actor, targets) => targets.forEach((target) => effect(actor, target));
}

interface KillRules extends Targets {
  once?: Use;
  kind?: AttackKind;
  /** Whom it can kill. Anyone else can be picked, and is unharmed. */
  only?(actor: RoleContext, target: PlayerId): boolean;
  /** A pick that it can't kill costs the attacker's own life. */
  backfires?: boolean;
}

export function kills(deed: DeedKey, { once, kind, only, backfires, ...targets }: KillRules = {}): Choice {
  const act = each((actor, target) => {
    if (only?.(actor, target) !== false) strike(actor, target, deed, kind);
    else if (backfires) attack(actor, actor.self, deedOf(actor, 'log.wrongAbout', target));
    else explain(actor, deedOf(actor, 'log.noEffect', target));
  });
  return { id: 'kill', label: 'choice.kill', icon: 'skull', lethal: true, harms: only, once, targets, act };
}
