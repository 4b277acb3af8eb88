// A signal as the moderator reads it: what it means, and how to give it by hand.
import { roleOf } from '../../../data/catalog';
import { privately, type Message } from '../../messages/message';
import type { GameSnapshot } from '../context';
import type { FactOf } from '../facts';
import type { Signal } from '../signals';

export interface Gesture {
  icon: string;
  gesture: Message;
}

/** Something for the moderator to do, which is no finding of the role that is awake. */
export function isInstruction({ kind }: Signal): boolean {
  return kind === 'youAre' || kind === 'follow' || kind === 'noise';
}

export function meaningOf({ player, signal, misleading }: FactOf<'told'>): Message[] {
  switch (signal.kind) {
    case 'yesOrNo': {
      const answer = signal.yes ? 'yes' : 'no';
      return [
        privately(misleading ? `signal.misleading.${answer}` : `answer.${signal.topic}.${answer}`, {
          players: signal.about,
        }),
      ];
    }
    case 'role':
      return [privately('event.holds', { player: signal.about, role: signal.roleId })];
    case 'everyRole':
      return [
        ...signal.cards.map((card) => privately('event.holds', { player: card.player, role: card.roleId })),
        privately('signal.theRest'),
      ];
    case 'players':
      return [privately(`pointed.${signal.topic}`, { players: signal.players })];
    case 'numbers':
      return [
        privately('signal.numbers', { left: signal.left, right: signal.right, player: signal.lastOnLeft }),
      ];
    case 'side':
      return [privately(`signal.side.${signal.side}`)];
    case 'noAnswer':
      return [privately('signal.noAnswer')];
    case 'youAre':
      return [privately('signal.youAre', { role: signal.identity.roleId })];
    case 'follow':
      return [privately('signal.follow', { player: signal.leader })];
    case 'noise':
      return [
        privately(signal.made ? 'signal.nearest' : 'signal.notNearest', { player, target: signal.victim }),
      ];
  }
}

export function gestureOf({ roles }: GameSnapshot, { player, signal }: FactOf<'told'>): Gesture {
  switch (signal.kind) {
    case 'yesOrNo':
      return signal.yes
        ? { icon: 'thumb-up', gesture: privately('gesture.yes') }
        : { icon: 'thumb-down', gesture: privately('gesture.no') };
    case 'role':
      return {
        icon: roleOf(roles, signal.roleId).icon,
        gesture: privately('gesture.role', { role: signal.roleId }),
      };
    case 'everyRole':
      return { icon: 'cards', gesture: privately('gesture.everyRole') };
    case 'players': {
      const { players } = signal;
      return {
        icon: players.length > 0 ? 'hand-pointing-right' : 'cancel',
        gesture: privately('gesture.players', { players }),
      };
    }
    case 'numbers':
      return {
        icon: 'hand-front-right',
        gesture: privately('gesture.numbers', { left: signal.left, right: signal.right }),
      };
    case 'side':
      return { icon: 'eye', gesture: privately(`gesture.side.${signal.side}`) };
    case 'noAnswer':
      return { icon: 'close-thick', gesture: privately('gesture.noAnswer') };
    case 'youAre':
    case 'follow':
      return { icon: 'gesture-tap', gesture: privately('gesture.tap', { player }) };
    case 'noise':
      return signal.made
        ? { icon: 'volume-high', gesture: privately('gesture.noise') }
        : { icon: 'volume-off', gesture: privately('gesture.noNoise') };
  }
}
