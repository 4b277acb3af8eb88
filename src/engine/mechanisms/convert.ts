import { roleOf } from '../../data/catalog';
import type { Team } from '../../data/types';
import { DEFENSE_RANK } from '../game/attacks';
import { causeOf, type GameSnapshot, type RoleContext } from '../game/context';
import type { Card, Conversion } from '../game/facts';
import { addMark, ownMarks, pendingRoleNotice, removeMarks } from '../game/marking';
import { holderOf, playerOf } from '../game/players';
import type { Choice, Power } from '../game/powers';
import type { PlayerId } from '../game/record';
import { cardOf, type Player } from '../game/state';
import { bequest } from '../game/succession';
import { nextNight, now } from '../game/time';
import { chosen } from '../marks/links';
import { privately } from '../messages/message';
import { innate } from './calls';
import { onOwnDeath, opposedTo } from './death';

/** A player who changes during their own call is told there; any other, at the next nightfall. */
export function convert(actor: RoleContext, player: PlayerId, conversion: Conversion): void {
  const { game } = actor;
  const { stage, answered } = game.state;
  const told = stage === 'calls' && answered.length > 0 && actor.setOffBy === null;
  game.record({ kind: 'converted', player, conversion, cause: causeOf(actor), told });
  if (told) return;
  removeMarks(game, ({ kind, bearer }) => kind === pendingRoleNotice.kind && bearer === player);
  addMark(actor, pendingRoleNotice, player, { value: conversion.kind, until: nextNight(game) });
}

export function freshCard(game: GameSnapshot, roleId: string): Card {
  return cardOf(roleOf(game.roles, roleId));
}

/** The role and side that a player holds, or held at the moment of death. */
export function cardHeldBy(game: GameSnapshot, player: PlayerId): Card {
  const { roleId, team, wolf, death } = playerOf(game, player);
  return { roleId, team: death?.team ?? team, wolf };
}

export function become(actor: RoleContext, card: Card, player = actor.self): void {
  convert(actor, player, { kind: 'card', to: card });
}

export function turnWolf(actor: RoleContext): void {
  if (!holderOf(actor).wolf)
    convert(actor, actor.self, { kind: 'wolf', to: { team: 'werewolf', wolf: true } });
}

export function joinTeam(actor: RoleContext, team: Team): void {
  convert(actor, actor.self, { kind: 'team', to: { team } });
}

/** The night's attacks land together, so a second one finds its victim as the first did. */
function wasHumanTonight(actor: RoleContext): boolean {
  const turning = ownMarks(actor, pendingRoleNotice).some(
    ({ made, value }) => value === 'wolf' && made === now(actor.game),
  );
  return turning || !holderOf(actor).wolf;
}

export const turnsWhenAttacked: Power = {
  innate: true,
  defense: {
    rank: DEFENSE_RANK.transform,
    applies: (actor, { target, kind }) => target === actor.self && kind === 'pack' && wasHumanTonight(actor),
    stop(actor) {
      turnWolf(actor);
      return privately('log.biteTurns', { role: actor.role.id });
    },
  },
};

export const turnsOnKillers = innate(
  onOwnDeath((actor, { blame }) => {
    const team = opposedTo(blame);
    if (team && team !== holderOf(actor).team) joinTeam(actor, team);
  }),
);

type Succession = NonNullable<Power['succeed']>;

/** Changes at a death that `concerns` the holder, unless that death takes the holder too. */
export function heir(concerns: (actor: RoleContext, dead: Player) => boolean, succeed: Succession): Power {
  return {
    innate: true,
    death(actor, dead) {
      if (concerns(actor, playerOf(actor.game, dead))) addMark(actor, bequest, dead);
    },
    succeed,
  };
}

export function hasChosen(actor: RoleContext, player: PlayerId): boolean {
  return ownMarks(actor, chosen).some((mark) => mark.bearer === player);
}

/** Takes the card of the player whom the holder named, at that player's death. */
export function inheritsFromChosen(when?: (actor: RoleContext) => boolean): Power {
  return {
    ...heir(
      (actor, { id }) => hasChosen(actor, id) && when?.(actor) !== false,
      (actor, dead) => become(actor, cardHeldBy(actor.game, dead)),
    ),
    inherits: true,
  };
}

/** Only the sides that the deck has are offered. */
export function namesTeam(
  teams: readonly Exclude<Team, 'neutral'>[],
  act: (actor: RoleContext, team: Team) => void,
): Choice[] {
  return teams.map((team) => ({
    id: team,
    label: `team.${team}`,
    sign: `signs.side.${team}`,
    needs: (card) => card.team === team,
    act: (actor) => act(actor, team),
  }));
}
