import type { GetICUArgs } from '@schummar/icu-type-parser';
import type { ENGLISH, MessageKey } from '../../data/messages/en';
import type { Role } from '../../data/types';

/** A role stands for its name, and a list is joined with "and". */
export type Argument = string | number | Role | Phrase | readonly Argument[];

/** A whole sentence or label, not yet in any language. */
export interface Phrase {
  key: MessageKey;
  args?: Readonly<Record<string, Argument>>;
}

type ArgumentsIn<Text extends string> = GetICUArgs<
  Text,
  { ICUArgument: Argument; ICUNumberArgument: number; ICUDateArgument: number }
>;

/** A key, followed by exactly the arguments that its message takes. */
export type KeyAndArguments<Key extends MessageKey> = (typeof ENGLISH)[Key] extends `${string}{${string}`
  ? [key: Key, args: ArgumentsIn<(typeof ENGLISH)[Key]>]
  : [key: Key];

export function phrase<Key extends MessageKey>(...[key, args]: KeyAndArguments<Key>): Phrase {
  return args ? { key, args: args as Phrase['args'] } : { key };
}
