// A change of role or side: as the log has it, and as the moderator is asked to show it.
import { roleOf } from '../../../data/catalog';
import { privately, type Message } from '../../messages/message';
import type { GameSnapshot } from '../context';
import type { Card, FactOf, Mark } from '../facts';
import { playerOf } from '../players';
import type { Line } from './lines';

function isTurned({ roles }: GameSnapshot, { roleId, wolf }: Card): boolean {
  return wolf && !roleOf(roles, roleId).wolf;
}

function describe(game: GameSnapshot, { player, conversion, cause }: FactOf<'converted'>): Message {
  const holder = { actor: player, role: cause.roleId };
  switch (conversion.kind) {
    case 'card': {
      const card = isTurned(game, conversion.to) ? 'turnedCard' : 'card';
      return player === cause.by
        ? privately(`converted.${card}`, { ...holder, otherRole: conversion.to.roleId })
        : privately(`converted.byOther.${card}`, { player, role: conversion.to.roleId });
    }
    case 'wolf':
      return privately('converted.wolf', holder);
    case 'team':
      return privately('converted.team', { ...holder, team: conversion.to.team });
    case 'abilities':
      return privately('converted.abilities', { ...holder, roles: conversion.to.gained });
  }
}

export function conversionLine(game: GameSnapshot, fact: FactOf<'converted'>): Line {
  const { conversion, cause } = fact;
  return {
    text: [describe(game, fact)],
    roleId: conversion.kind === 'card' ? conversion.to.roleId : cause.roleId,
  };
}

function noticeOf(game: GameSnapshot, { bearer: player, value }: Mark): Message {
  const held = playerOf(game, player);
  if (value === 'wolf') return privately('roleNotice.wolf', { player });
  if (value === 'team') return privately('roleNotice.team', { player, team: held.team });
  if (value === 'abilities' && held.gained.length > 0)
    return privately('roleNotice.abilities', { player, roles: held.gained });
  return privately(isTurned(game, held) ? 'roleNotice.turnedCard' : 'roleNotice.card', {
    player,
    role: held.roleId,
  });
}

export function roleNotice(game: GameSnapshot, pending: Mark): Line {
  return { text: [noticeOf(game, pending)], roleId: pending.cause.roleId };
}
