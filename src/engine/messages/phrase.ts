import type { GetICUArgs } from '@schummar/icu-type-parser';
import type { ENGLISH, MessageKey } from '../../data/messages/en';
import type { Role } from '../../data/types';

/** A role stands for its name, and a list is joined with "and". */
export type Argument = string | number | Role | Phrase | readonly Argument[];

/** A whole sentence or label, not yet in any language. */
export interface Phrase {
  key: MessageKey;
  args?: Readonly<Record<string, Argument>>;
  /** To be read out, and so in the table's language. */
  aloud?: true;
}

/** `{role_the}` asks for a form of the argument `role`. */
export type ArgumentName<Placeholder> = Placeholder extends `${infer Name}_${string}` ? Name : Placeholder;

type WithoutForms<Placeholders> = {
  [P in keyof Placeholders as ArgumentName<P>]: P extends `${string}_${string}` ? Argument : Placeholders[P];
};

type ArgumentsIn<Text extends string> = WithoutForms<
  GetICUArgs<Text, { ICUArgument: Argument; ICUNumberArgument: number; ICUDateArgument: number }>
>;

/** A key, followed by exactly the arguments that its message takes. */
export type KeyAndArguments<Key extends MessageKey> = (typeof ENGLISH)[Key] extends `${string}{${string}`
  ? [key: Key, args: ArgumentsIn<(typeof ENGLISH)[Key]>]
  : [key: Key];

export function phrase<Key extends MessageKey>(...[key, args]: KeyAndArguments<Key>): Phrase {
  return args ? { key, args: args as Phrase['args'] } : { key };
}

/** Whole sentences, one after another. */
export function paragraph(parts: readonly Phrase[]): Phrase {
  const [first] = parts;
  if (first && parts.length === 1) return first;
  return { ...phrase('grammar.paragraph', { parts }), ...(first?.aloud && { aloud: true }) };
}
