// What a language lacks, has too many of, or words in a way that can't come out right.
import { BUNDLED_ROLES, ROLES } from '../../src/data/catalog';
import { ENGLISH, type MessageKey } from '../../src/data/messages/en';
import type { Language } from '../../src/data/messages/language';
import type { Role } from '../../src/data/types';
import { BLANK_ROLE_FORM, buildCustomRole } from '../../src/engine/catalog';
import { roleKey } from '../../src/engine/catalog/search';
import { renderer } from '../../src/engine/messages/render';
import { readPattern, type Placeholder } from './pattern';

export interface Fault {
  /** A message's key, or a role's id. */
  where: string;
  problem: string;
  english?: string;
}

export const MISSING = 'missing';

const BUILT_IN_FORMS = ['name', 'bare', 'printed', 'description', 'count', 'sentences', 'quoted'];
/** These add something to a message, where other forms only bend a name. Each may stand for those beside it. */
const KEPT_FORMS = [['aside', 'printed'], ['description'], ['sentences'], ['quoted']];
/** English gives these cases a meaning of their own. */
const KEPT_COUNTS = ['=0', '=1'];

const OWN_ROLE = buildCustomRole('own', { ...BLANK_ROLE_FORM, name: 'Owl' });
const THREE_WORDS = /(?<![\p{L}’])(?=([A-Za-z’]{2,} [a-z’]+ [a-z’]{2,}))/gu;

/** Three words in a row that a text shares with the English, if any. */
export function leftInEnglish(text: string, english: string): string | undefined {
  return [...english.matchAll(THREE_WORDS)].map(([, run = '']) => run).find((run) => text.includes(run));
}

function hasForm({ roleForms }: Language, form: string): boolean {
  const plain = form.charAt(0).toLowerCase() + form.slice(1);
  return BUILT_IN_FORMS.includes(plain) || plain in roleForms;
}

function* argumentProblems(own: Placeholder[], english: Placeholder[]): Generator<string> {
  for (const { name } of own) if (!english.some((it) => it.name === name)) yield `there is no {${name}}`;
  for (const { name, form, kind, cases } of english) {
    const uses = own.filter((it) => it.name === name);
    if (uses.length === 0) yield `leaves out {${name}}`;
    const alike = KEPT_FORMS.find((forms) => forms.includes(form ?? ''));
    if (alike && !uses.some((it) => alike.includes(it.form ?? ''))) yield `leaves out {${name}_${form}}`;
    for (const wanted of cases.filter((it) => kind === 'select' || KEPT_COUNTS.includes(it)))
      if (!uses.some((it) => it.cases.includes(wanted))) yield `leaves out the case ${wanted} of {${name}}`;
  }
}

function* grammarProblems(language: Language, placeholders: Placeholder[]): Generator<string> {
  const plurals: string[] = new Intl.PluralRules(language.locale).resolvedOptions().pluralCategories;
  for (const { form, kind, cases } of placeholders) {
    if (form && !hasForm(language, form)) yield `there is no form "${form}"`;
    for (const plural of kind === 'plural' ? cases : [])
      if (!plural.startsWith('=') && !plurals.includes(plural))
        yield `the plural "${plural}" is never chosen in this language; "=1" is`;
  }
}

function* messageProblems(language: Language, key: MessageKey): Generator<string> {
  const pattern = language.messages[key];
  if (!pattern) return yield MISSING;
  if (pattern.includes("'")) yield "has ', which ICU takes for an escape; write ’";
  const english = readPattern(ENGLISH[key]);
  try {
    const { placeholders, texts } = readPattern(pattern);
    yield* argumentProblems(placeholders, english.placeholders);
    yield* grammarProblems(language, placeholders);
    const left = language.messages !== ENGLISH && leftInEnglish(texts.join('|'), english.texts.join('|'));
    if (left) yield `"${left}" is still English`;
  } catch (error) {
    yield `does not parse: ${error}`;
  }
}

function* roleProblems(language: Language, role: Role): Generator<string> {
  const own = language.roles[role.id] ?? {};
  const nameOf = ({ id, name }: Role): string => roleKey(language.roles[id]?.name ?? name);
  if (language.messages !== ENGLISH && !role.custom) {
    if (!own.name || !own.description) return yield MISSING;
    if (leftInEnglish(own.description, role.description)) yield 'its description is still English';
    const name = nameOf(role);
    const namesake = ROLES.find((other) => nameOf(other) === name);
    if (namesake !== role) yield `has the name of ${namesake?.id}`;
  }
  for (const form of Object.keys(own)) if (!hasForm(language, form)) yield `there is no form "${form}"`;
  const everyForm = Object.keys(language.roleForms).map((form) => `{role_${form}}`);
  try {
    renderer({ ...language, messages: { 'grammar.role': everyForm.join() } })({
      key: 'grammar.role',
      args: { role },
    });
  } catch (error) {
    yield `its forms can’t be made: ${error}`;
  }
}

export function faultsOf(language: Language): Fault[] {
  const listed = (where: string, english: string, problems: Iterable<string>): Fault[] =>
    [...new Set(problems)].map((problem) => ({ where, problem, english }));
  const needless = [
    ...Object.keys(language.messages).filter((key) => !(key in ENGLISH)),
    ...Object.keys(language.roles).filter((id) => !BUNDLED_ROLES.has(id)),
  ];
  return [
    ...(Object.keys(ENGLISH) as MessageKey[]).flatMap((key) =>
      listed(key, ENGLISH[key], messageProblems(language, key)),
    ),
    ...[...ROLES, OWN_ROLE].flatMap((role) =>
      listed(role.id, `${role.name}: ${role.description}`, roleProblems(language, role)),
    ),
    ...needless.map((where) => ({ where, problem: 'not in English, so delete it' })),
  ];
}
