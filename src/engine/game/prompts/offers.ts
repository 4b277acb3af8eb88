import { privately, type Message } from '../../messages/message';
import type { GameContext, GameSnapshot, RoleContext } from '../context';
import { hasSpent, spend } from '../marking';
import { isAlive } from '../players';
import type { Choice, Targets } from '../powers';
import type { PlayerId } from '../record';
import type { Offer, PlayerPick } from './prompt';

/** A pick among the living. */
export function livingPick(
  game: GameContext,
  count: number,
  exact: boolean,
  bar?: PlayerPick['barred'],
): PlayerPick {
  return {
    count,
    exact,
    barred: (player, picked) =>
      isAlive(game, player) ? (bar?.(player, picked) ?? null) : privately('barred.out', { player }),
  };
}

export function hasTarget(game: GameSnapshot, pick: PlayerPick, picked: readonly PlayerId[]): boolean {
  return (
    picked.length < pick.count &&
    game.state.chairs.some((id) => !picked.includes(id) && !pick.barred(id, picked))
  );
}

/** The house rule that keeps the first night free of attacks. */
export function isTruce({ state, setup }: GameSnapshot): boolean {
  return !setup.rules.firstNightKill && state.round === 1 && state.stage === 'calls';
}

function pickOf(actor: RoleContext, targets: Targets, bar?: PlayerPick['barred']): PlayerPick {
  return livingPick(actor.game, targets.count?.(actor) ?? 1, targets.exact === true, bar);
}

function whyBarred(actor: RoleContext, choice: Choice, pick: PlayerPick | undefined): Message | null {
  if (choice.once && hasSpent(actor, choice.once)) return privately(`${choice.once}.spent`);
  if (choice.lethal && isTruce(actor.game)) return privately('barred.truce');
  return (
    choice.barred?.(actor) ?? (pick && !hasTarget(actor.game, pick, []) ? privately('barred.nobody') : null)
  );
}

function labelOf({ self }: RoleContext, { label }: Choice): Message {
  return privately(label, { actor: self });
}

export function offerOf(actor: RoleContext, choice: Choice): Offer {
  const { id, icon, targets, once } = choice;
  const pick =
    targets &&
    pickOf(actor, targets, (player, picked) =>
      player === actor.self && !targets.self
        ? privately('barred.self', { player })
        : (targets.bar?.(actor, player, picked) ?? null),
    );
  return {
    id,
    label: labelOf(actor, choice),
    icon,
    pick,
    barred: whyBarred(actor, choice, pick),
    act({ players }) {
      if (once) spend(actor, once);
      choice.act(actor, players);
    },
  };
}

/** Takes the same taps as the real choice, and does nothing. */
export function decoyOf(actor: RoleContext, choice: Choice): Offer {
  const { id, icon, targets } = choice;
  return { id, label: labelOf(actor, choice), icon, pick: targets && pickOf(actor, targets), act() {} };
}
