import * as v from 'valibot';
import { GAME_MESSAGES } from '../../../data/messages/en';
import { TEAMS } from '../../../data/types';
import { ARGUMENT_KINDS, type LogKey, type LogMessage } from '../../../engine/savedFormat';
import { whole, type Schema } from './common';

/** The players and roles that one game may name. */
export interface References {
  player: Schema<number>;
  roleId: Schema<string>;
}

function argumentsIn(pattern: string): string[] {
  const names = [...pattern.matchAll(/\{([a-zA-Z]+)[_,}]/g)].map(([, name = '']) => name);
  return [...new Set(names)].filter((name) => name in ARGUMENT_KINDS).sort();
}

/** Each key that a fact may hold, with the arguments that its message needs. */
export const STORED_KEYS: ReadonlyMap<string, string[]> = new Map(
  Object.entries(GAME_MESSAGES)
    .filter(([key]) => key.startsWith('log.'))
    .map(([key, pattern]) => [key, argumentsIn(pattern)]),
);

/** A name that is declared by having a message. */
export function declaredName<Name extends string>(keyOf: (name: string) => string): Schema<Name> {
  return v.custom<Name>((name) => typeof name === 'string' && keyOf(name) in GAME_MESSAGES);
}

export function messageSchema({ player, roleId }: References): Schema<LogMessage> {
  const byKind = {
    player,
    players: v.array(player),
    role: roleId,
    roles: v.array(roleId),
    team: v.picklist(TEAMS),
    number: whole,
    text: v.string(),
    literal: v.array(v.union([v.string(), player])),
    message: v.never(),
    messages: v.never(),
  };
  const byName = new Map(Object.entries(ARGUMENT_KINDS).map(([name, kind]) => [name, byKind[kind]]));
  return v.pipe(
    v.object({
      key: v.custom<LogKey>((key) => STORED_KEYS.has(key as string)),
      args: v.record(v.string(), v.any()),
      audience: v.picklist(['moderator', 'table', 'aloud']),
    }),
    v.check(({ key, args }) => STORED_KEYS.get(key)?.every((name) => name in args) === true),
    v.check(({ args }) =>
      Object.entries(args).every(([name, value]) => v.is(byName.get(name) ?? v.never(), value)),
    ),
  );
}
