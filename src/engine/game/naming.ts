import { roleOf, type RoleIndex } from '../../data/catalog';
import { ARGUMENT_KINDS, type Arguments, type ArgumentValues, type Message } from '../messages/message';
import type { Argument, Phrase } from '../messages/phrase';
import type { PlayerId } from './record';
import { playerIn, type GameState } from './state';

interface Names {
  roles: RoleIndex;
  state: Pick<GameState, 'players'>;
}

/** The message with today's names in place of its ids. It is still in no language. */
export function phraseOf(game: Names, { key, args, audience }: Message): Phrase {
  const named: Record<string, Argument> = {};
  for (const name of Object.keys(args) as (keyof Arguments)[]) {
    named[name] = NAMERS[ARGUMENT_KINDS[name]](game, args[name] as never);
  }
  return audience === 'aloud' ? { key, args: named, aloud: true } : { key, args: named };
}

function nameOf(game: Names, id: PlayerId): string {
  return playerIn(game.state, id).name;
}

const NAMERS: { [Kind in keyof ArgumentValues]: (game: Names, value: ArgumentValues[Kind]) => Argument } = {
  player: nameOf,
  players: (game, ids) => ids.map((id) => nameOf(game, id)),
  role: ({ roles }, id) => roleOf(roles, id),
  roles: ({ roles }, ids) => ids.map((id) => roleOf(roles, id)),
  team: (_, team) => team,
  number: (_, count) => count,
  text: (_, text) => text,
  message: phraseOf,
  messages: (game, parts) => parts.map((part) => phraseOf(game, part)),
  literal: (game, parts) =>
    parts.map((part) => (typeof part === 'string' ? part : nameOf(game, part))).join(''),
};
