import type { RoleContext } from '../game/context';
import { living, playerOf } from '../game/players';
import type { Power } from '../game/powers';
import type { PlayerId } from '../game/record';
import type { AnswerTopic, PointingTopic, Signal } from '../game/signals';
import { identityOf, type Player } from '../game/state';
import type { PlainKey } from '../messages/message';
import { underAttack } from './attack';
import { firstNight } from './calls';
import { isVillager } from './cards';

/** Shows something to the role's holder, or to a player who is tapped awake for it. */
export function tell({ game, self, role }: RoleContext, signal: Signal, player = self): void {
  game.record({ kind: 'told', player, roleId: role.id, signal, misleading: false });
}

export function tellNewRole(actor: RoleContext, player: PlayerId): void {
  tell(actor, { kind: 'youAre', identity: identityOf(playerOf(actor.game, player)) }, player);
}

export function tellYesOrNo(
  actor: RoleContext,
  topic: AnswerTopic,
  yes: boolean,
  about: readonly PlayerId[] = [],
): void {
  tell(actor, { kind: 'yesOrNo', topic, about: [...about], yes });
}

export function tellRole(actor: RoleContext, about: PlayerId): void {
  tell(actor, { kind: 'role', about, roleId: playerOf(actor.game, about).roleId });
}

export function pointOut(actor: RoleContext, topic: PointingTopic, found: PlayerId[]): void {
  const players = found.filter((id) => playerOf(actor.game, id).life !== 'left');
  tell(actor, { kind: 'players', topic, players });
}

function othersWho({ game, self }: RoleContext, fits: (player: Player) => boolean): PlayerId[] {
  return living(game, (player) => player.id !== self && fits(player));
}

/** Points out the other living players who fit. */
export function shows(topic: PointingTopic, fits: (player: Player) => boolean): (actor: RoleContext) => void {
  return (actor) => pointOut(actor, topic, othersWho(actor, fits));
}

export function showVictims(actor: RoleContext): void {
  pointOut(actor, 'attacked', underAttack(actor.game));
}

export function meets(hint: PlainKey, ...signs: PlainKey[]): Power {
  return firstNight({ together: true, say: 'call.meet', signs, hint });
}

export const seesEveryRole: Power = firstNight({
  say: 'call.everyRole',
  hint: 'hint.everyRole',
  show(actor) {
    const cards = othersWho(actor, (player) => !isVillager(player)).map((player) => ({
      player,
      roleId: playerOf(actor.game, player).roleId,
    }));
    tell(actor, { kind: 'everyRole', cards });
  },
});
