import type { RoleContext } from '../game/context';
import { DISGUISE_LAYER, looksLikeWolf } from '../game/disguises';
import { neighbors, playerOf, shareTeam } from '../game/players';
import type { Choice, Power } from '../game/powers';
import type { PlayerId } from '../game/record';
import type { Signal } from '../game/signals';
import { each } from './attack';
import { everyNight } from './calls';
import { isSeer, livingSeers } from './cards';
import { tellRole, tellYesOrNo } from './learn';

export function readsAsWolf(wolf: boolean): Power {
  return {
    innate: true,
    disguise: {
      layer: DISGUISE_LAYER.nature,
      looksWolf: ({ self }, target, soFar) => (target === self ? wolf : soFar),
    },
  };
}

export function checks(act: Choice['act'], targets: Choice['targets'] = {}): Choice {
  return { id: 'check', label: 'choice.check', icon: 'eye', targets, act };
}

export function tellIfWolf({ game, self, role }: RoleContext, target: PlayerId, lastLayer?: number): boolean {
  const yes = looksLikeWolf(game, target, lastLayer);
  const signal: Signal = { kind: 'yesOrNo', topic: 'wolf', about: [target], yes };
  game.record({
    kind: 'told',
    player: self,
    roleId: role.id,
    signal,
    misleading: yes !== playerOf(game, target).wolf,
  });
  return yes;
}

export function tellIfWolfAmong(actor: RoleContext, targets: readonly PlayerId[]): boolean {
  const found = targets.some((target) => looksLikeWolf(actor.game, target));
  tellYesOrNo(actor, 'wolf', found, targets);
  return found;
}

export const checksForWolf = checks(each(tellIfWolf));

export const checksRole = checks(each(tellRole));

export const checksForSeer = checks((actor, targets) => {
  const found = targets.some((target) => isSeer(playerOf(actor.game, target)));
  tellYesOrNo(actor, 'seer', found, targets);
});

export const comparesTeams = checks(
  (actor, targets) => {
    const same = shareTeam(targets.map((target) => playerOf(actor.game, target)));
    tellYesOrNo(actor, 'sameTeam', same, targets);
  },
  { count: () => 2, exact: true },
);

export const sensesWolfBesideSeer: Power = everyNight({
  say: 'empath.call',
  signs: ['signs.yesOrNo'],
  hint: 'empath.hint',
  show(actor) {
    const { game } = actor;
    const near = livingSeers(game).some((seer) =>
      neighbors(game, seer).some((id) => playerOf(game, id).wolf),
    );
    tellYesOrNo(actor, 'wolfBesideSeer', near);
  },
});
