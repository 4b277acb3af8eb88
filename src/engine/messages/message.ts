// What a game has to say: whole sentences by key, about players and roles by id, each for an audience.
import type { GetICUArgs } from '@schummar/icu-type-parser';
import type { GAME_MESSAGES } from '../../data/messages/en';
import type { Team } from '../../data/types';
import type { PlayerId } from '../game/record';
import type { ArgumentName } from './phrase';

/** The moderator may know everything. `aloud` is for the table too, and is read out. */
export type Audience = 'moderator' | 'table' | 'aloud' | readonly PlayerId[];

/** An argument's name says what it holds: to the compiler, to the schema, and to a translator. */
export const ARGUMENT_KINDS = {
  actor: 'player',
  target: 'player',
  player: 'player',
  other: 'player',
  players: 'players',
  targets: 'players',
  role: 'role',
  otherRole: 'role',
  roles: 'roles',
  team: 'team',
  count: 'number',
  left: 'number',
  right: 'number',
  seconds: 'number',
  votesFor: 'number',
  votesAgainst: 'number',
  text: 'text',
  otherText: 'text',
  label: 'message',
  parts: 'messages',
  literal: 'literal',
} as const;

export interface ArgumentValues {
  player: PlayerId;
  players: readonly PlayerId[];
  role: string;
  roles: readonly string[];
  team: Team;
  number: number;
  /** Typed by the moderator. */
  text: string;
  message: Message;
  messages: readonly Message[];
  /** A line of format 1: its English, with players in between. */
  literal: readonly (string | PlayerId)[];
}

type Kinds = typeof ARGUMENT_KINDS;
export type Arguments = { [Name in keyof Kinds]: ArgumentValues[Kinds[Name]] };

type Catalog = typeof GAME_MESSAGES;
export type GameKey = keyof Catalog;

/** The only keys that a fact may hold. They are part of the saved format, and so are their arguments. */
export type LogKey = Extract<GameKey, `log.${string}`>;

type Placeholders<Branch> = Branch extends unknown ? keyof Branch : never;
type NamesIn = { [Key in GameKey]: ArgumentName<Placeholders<GetICUArgs<Catalog[Key]>>> };

/** The keys whose messages take exactly these arguments. */
export type KeyWith<Name extends keyof Arguments, Among extends GameKey = GameKey> = {
  [Key in Among]: [NamesIn[Key], Name] extends [Name, NamesIn[Key]] ? Key : never;
}[Among];

export type PlainKey = KeyWith<never>;

/** The names that stand between `Before` and `After` in keys, so that a thing is declared by giving it words. */
export type NamedBy<
  Before extends string,
  After extends string,
  Key = GameKey,
> = Key extends `${Before}${infer Name}${After}` ? Name : never;

export interface Message<Key extends GameKey = GameKey> {
  key: Key;
  args: Readonly<Partial<Arguments>>;
  audience: Audience;
}

export type Speech<Key extends GameKey = GameKey> = Message<Key> & { audience: 'aloud' };
export type LogMessage = Message<LogKey>;

type ArgumentsFor<Key extends GameKey> = [NamesIn[Key]] extends [never]
  ? []
  : [args: { [Name in NamesIn[Key] & string]: Name extends keyof Arguments ? Arguments[Name] : never }];

type Maker<For extends Audience> = <Key extends GameKey>(
  key: Key,
  ...args: ArgumentsFor<NoInfer<Key>>
) => Message<NoInfer<Key>> & { audience: For };

const NO_ARGUMENTS = {};

function makerFor<For extends Audience>(audience: For): Maker<For> {
  return (key, ...[args]) => ({ key, args: args ?? NO_ARGUMENTS, audience });
}

export const privately = makerFor('moderator');
export const publicly = makerFor('table');
export const aloud = makerFor('aloud');

export function mentions({ args }: Message, player: PlayerId): boolean {
  return (Object.keys(args) as (keyof Arguments)[]).some((name) => {
    const values: unknown[] = [args[name]].flat();
    const kind = ARGUMENT_KINDS[name];
    if (kind === 'message' || kind === 'messages')
      return values.some((part) => mentions(part as Message, player));
    return kind !== 'number' && values.includes(player);
  });
}
