import { attacksOn, DEFENSE_RANK, isWolfAttack } from '../game/attacks';
import type { RoleContext } from '../game/context';
import type { Attack } from '../game/facts';
import { addMark, bearers } from '../game/marking';
import type { Bar, Choice, Power } from '../game/powers';
import { nextNight, now } from '../game/time';
import { wounded } from '../marks/fates';
import { guarded, rescued } from '../marks/protection';
import { privately, type KeyWith, type LogKey } from '../messages/message';
import { marks } from './mark';

const guardBar: Bar = ({ game, self }, player) =>
  player === self && !game.setup.rules.guardSelf ? privately('barred.guardSelf', { player }) : null;

export const guards: Choice = {
  ...marks(guarded, 'log.guarded', { self: true, bar: guardBar, until: now }),
  id: 'guard',
  label: 'choice.guard',
  icon: 'shield',
};

export const onlyVictims: Bar = ({ game }, player) =>
  attacksOn(game, player).length > 0 ? null : privately('barred.notAttacked', { player });

export const saves: Choice = {
  ...marks(rescued, 'log.choseToSave', { self: true, bar: onlyVictims, until: now }),
  id: 'save',
  label: 'choice.save',
  icon: 'heart-plus',
};

export function immune(
  why: KeyWith<never, LogKey>,
  against: (actor: RoleContext, attack: Attack) => boolean,
  then?: (actor: RoleContext) => void,
): Power {
  return {
    defense: {
      rank: DEFENSE_RANK.immunity,
      applies: (actor, attack) => attack.target === actor.self && against(actor, attack),
      stop(actor) {
        then?.(actor);
        return privately(why);
      },
    },
  };
}

export const diesANightLate: Power = {
  defense: {
    rank: DEFENSE_RANK.transform,
    applies: ({ self }, attack) => attack.target === self && isWolfAttack(attack),
    stop(actor) {
      const { game, self, role } = actor;
      if (!bearers(game, wounded).includes(self)) addMark(actor, wounded, self, { until: nextNight(game) });
      return privately('log.holdsOut', { role: role.id });
    },
  },
};
