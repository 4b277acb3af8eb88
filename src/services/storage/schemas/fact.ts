import * as v from 'valibot';
import type { RoleIndex } from '../../../data/catalog';
import { TEAMS } from '../../../data/types';
import {
  ASKED_ALOUD,
  ATTACK_KINDS,
  callNamed,
  OPENING_CARDS,
  PROMPT_KINDS,
  questionOf,
  RULEBOOK,
  STAGES,
  type AnswerTopic,
  type Card,
  type CardCause,
  type Fact,
  type FactOf,
  type LogKey,
  type LogMessage,
  type Mark,
  type PointingTopic,
  type Signal,
  type Speech,
  type StepId,
  type Use,
} from '../../../engine/savedFormat';
import { optionalText, whole, type Schema } from './common';
import { declaredName, messageSchema, type References } from './message';

const team = v.picklist(TEAMS);
const count = v.pipe(whole, v.minValue(0));
const use = declaredName<Use>((name) => `${name}.used`);

function ofKind<const Kind extends string, const Entries extends v.ObjectEntries>(
  kind: Kind,
  entries: Entries,
): v.ObjectSchema<{ kind: v.LiteralSchema<Kind, undefined> } & Entries, undefined> {
  return v.object({ kind: v.literal(kind), ...entries });
}

export function cardSchema({ roleId }: Pick<References, 'roleId'>): Schema<Card> {
  return v.object({ roleId, team, wolf: v.boolean() });
}

function signalSchema({ player, roleId }: References): Schema<Signal> {
  const players = v.array(player);
  return v.variant('kind', [
    ofKind('yesOrNo', {
      topic: declaredName<AnswerTopic>((name) => `answer.${name}.yes`),
      about: players,
      yes: v.boolean(),
    }),
    ofKind('role', { about: player, roleId }),
    ofKind('everyRole', { cards: v.array(v.object({ player, roleId })) }),
    ofKind('players', { topic: declaredName<PointingTopic>((name) => `pointed.${name}`), players }),
    ofKind('numbers', { left: count, right: count, lastOnLeft: player }),
    ofKind('side', { side: v.picklist(['left', 'right']) }),
    ofKind('noAnswer', {}),
    ofKind('youAre', { identity: v.object({ roleId, team, wolf: v.boolean(), gained: v.array(roleId) }) }),
    ofKind('follow', { leader: player }),
    ofKind('noise', { made: v.boolean(), victim: player }),
  ]);
}

function markSchema({ player, roleId }: References, cause: Schema<CardCause>): Schema<Mark> {
  function fitsItsKind({ kind, value }: Mark): boolean {
    const rule = RULEBOOK.marks.get(kind);
    if (!rule?.value) return rule !== undefined && v.is(v.nullable(count), value);
    return typeof rule.value === 'string'
      ? v.is({ player, role: roleId, use }[rule.value], value)
      : rule.value.includes(value);
  }
  const value = v.nullable(v.union([v.number(), v.string(), v.boolean()]));
  return v.pipe(
    v.object({
      id: count,
      kind: v.string(),
      bearer: player,
      cause,
      made: count,
      until: v.nullable(count),
      value,
    }),
    v.check(fitsItsKind),
  );
}

function stepSchema({ player, roleId }: References, roles: RoleIndex): Schema<StepId> {
  function isKnown({ kind, roleId: id, name }: StepId): boolean {
    if (kind === 'opening') return OPENING_CARDS.some((card) => card === name);
    if (kind !== 'call') return name === null || (kind === 'trigger' && name === ASKED_ALOUD);
    const role = roles.get(id ?? '');
    return role !== undefined && callNamed(RULEBOOK, role, name) !== undefined;
  }
  return v.pipe(
    v.object({
      kind: v.picklist(PROMPT_KINDS),
      roleId: v.nullable(roleId),
      name: optionalText,
      chooser: v.nullable(player),
    }),
    v.check(isKnown),
  );
}

export function factSchema(references: References, roles: RoleIndex): Schema<Fact> {
  const { player, roleId } = references;
  const players = v.array(player);
  const flag = v.boolean();
  const message = messageSchema(references);
  const deed = v.nullable(message);
  const speech = v.custom<Speech<LogKey>>(
    (input) => v.is(message, input) && (input as LogMessage).audience === 'aloud',
  );
  const card = cardSchema(references);
  const cardCause = v.object({ by: player, roleId, death: v.nullable(player) });
  const cause = v.union([cardCause, v.object({ by: v.null(), roleId: v.null(), death: v.null() })]);
  const harm = { kind: v.picklist(ATTACK_KINDS), cause, blame: v.nullable(team) };
  const attack = v.object({
    ...harm,
    id: count,
    target: player,
    night: flag,
    deed: message,
    asked: v.array(cardCause),
  });
  const death = v.object({ ...harm, id: count, tick: count, stage: v.picklist(STAGES), team });
  const hands = { accused: player, hands: count, voters: players };
  const winner = v.picklist(['village', 'werewolf', 'vampire', 'lovers', 'solo']);
  const win = v.object({ winner, cause, reason: message, players });
  const task = v.pipe(
    v.object({ id: count, cause: cardCause, subject: player, attackId: v.nullable(count) }),
    v.check((asked) => {
      const role = roles.get(asked.cause.roleId);
      return role !== undefined && questionOf(RULEBOOK, role) !== undefined;
    }),
  );
  const conversion = v.variant('kind', [
    ofKind('card', { to: card }),
    ofKind('wolf', { to: v.object({ team: v.literal('werewolf'), wolf: v.literal(true) }) }),
    ofKind('team', { to: v.object({ team }) }),
    ofKind('abilities', { to: v.object({ gained: v.array(roleId) }) }),
  ]);

  const stage = v.picklist(STAGES.filter((name) => name !== 'over'));
  const step = stepSchema(references, roles);
  const mark = markSchema(references, cardCause);
  const mendedState = v.object({
    players: v.array(
      v.object({
        id: player,
        dealtRoleId: v.nullable(roleId),
        death: v.nullable(death),
        roleId,
        team,
        wolf: flag,
        gained: v.array(roleId),
      }),
    ),
    cast: v.array(roleId),
    deck: v.array(roleId),
    marks: v.array(mark),
    attacks: v.array(attack),
    tasks: v.array(task),
    banked: v.array(win),
    today: v.object({
      accused: v.nullable(player),
      accusations: players,
      verdicts: count,
      eliminations: whole,
    }),
  });

  // The type makes a new kind of fact, or a new field, fail to compile until it is listed here.
  const fields: { [Kind in Fact['kind']]: FieldSchemas<FactOf<Kind>> } = {
    stage: { stage, round: count },
    answered: { step, awake: players, heard: flag },
    told: { player, roleId: v.nullable(roleId), signal: signalSchema(references), misleading: flag },
    marked: { mark, deed },
    unmarked: { ids: v.array(count) },
    converted: { player, conversion, cause: cardCause, told: flag },
    explained: { cause: cardCause, text: v.array(message) },
    announced: { cause: cardCause, speech, deed },
    asked: { task },
    dismissed: { id: count },
    attacked: { attack },
    settled: { id: count },
    stopped: { attack, cause: cardCause, reason: message, survives: flag },
    wasted: { attack },
    died: { player, life: v.picklist(['dead', 'left']), death, deed, quietly: flag },
    deathResolved: { player },
    nobodyDied: {},
    accused: { player },
    accuserNamed: { player, accuser: v.nullable(player) },
    pointing: { runoff: players },
    pointedAt: { count: v.object(hands) },
    ballot: { ballot: v.object({ ...hands, votesFor: whole, votesAgainst: whole }) },
    verdict: { player, verdict: v.picklist(['eliminated', 'spared', 'annulled']) },
    clock: {},
    paced: { doubleUntil: v.nullable(count) },
    banked: { win },
    unbanked: { player },
    ended: { wins: v.nullable(v.array(win)), reason: v.optional(message) },
    dealt: { player, card },
    corrected: { player, card, wrongRoleId: roleId },
    revived: { player, announced: flag },
    mended: {
      moves: v.array(v.object({ roleId, from: v.nullable(player), to: v.nullable(player) })),
      withdrawn: v.array(count),
      setAside: v.array(count),
      misnamed: players,
      state: mendedState,
    },
    reopened: { stage },
    callHeld: { step },
    renamed: { player, name: v.string(), oldName: v.string(), personId: optionalText },
    joined: {
      player,
      newcomer: v.object({
        name: v.string(),
        photoId: optionalText,
        cardCode: optionalText,
        personId: optionalText,
      }),
      card,
      after: player,
    },
    changedChairs: { player, other: player },
    note: { player: v.nullable(player), text: v.string() },
  };

  const literal = v.exactOptional(v.object({ text: message, outcome: deed }));
  const byKind = new Map(
    Object.entries(fields).map(([kind, own]) => [kind, ofKind(kind, { ...own, literal })]),
  );
  // A variant would try each kind in turn, for each of thousands of facts.
  return v.lazy((fact) => byKind.get((fact as Fact | undefined)?.kind ?? '') ?? v.never()) as Schema<Fact>;
}

type FieldSchemas<Shape> = { [Field in Exclude<keyof Shape, 'kind' | 'literal'>]: Schema<Shape[Field]> };
