import { IntlMessageFormat } from 'intl-messageformat';

export interface Placeholder {
  name: string;
  form: string | undefined;
  kind: 'plain' | 'number' | 'plural' | 'select';
  /** The cases of a plural or a select. */
  cases: string[];
}

type Elements = ReturnType<IntlMessageFormat['getAst']>;

const LITERAL = 0;

function partsOf(elements: Elements): (Placeholder | string)[] {
  return elements.flatMap((element) => {
    if (!('value' in element)) return [];
    if (element.type === LITERAL) return [element.value];
    const [name = '', form] = element.value.split('_');
    if (!('options' in element))
      return [{ name, form, kind: 'style' in element ? 'number' : 'plain', cases: [] }];
    return [
      {
        name,
        form,
        kind: 'pluralType' in element ? 'plural' : 'select',
        cases: Object.keys(element.options),
      },
      ...Object.values(element.options).flatMap(({ value }) => partsOf(value)),
    ];
  });
}

/** What an ICU message asks for, and the stretches of text between. It throws if the message doesn't parse. */
export function readPattern(pattern: string): { placeholders: Placeholder[]; texts: string[] } {
  const parts = partsOf(new IntlMessageFormat(pattern, 'en', {}, { ignoreTag: true }).getAst());
  return {
    placeholders: parts.filter((part) => typeof part !== 'string'),
    texts: parts.filter((part) => typeof part === 'string'),
  };
}
