// Turns each fact of format 1 into one of format 2. Its English is kept as it was; what served as state becomes ids.
import type { RecordedSetup } from '../../../../../engine';
import {
  NO_CARD,
  type CardCause,
  type Fact,
  type FactOf,
  type Harm,
  type Identity,
  type Mark,
  type StepId,
  type Win,
} from '../../../../../engine/savedFormat';
import {
  literal,
  required,
  type OldEvent,
  type OldFact,
  type OldFactOf,
  type OldHarm,
  type OldMark,
  type OldWin,
} from './format1Facts';
import { convertTold } from './gameSignals';

/** What a fact of format 1 left unsaid, gathered from those around it. */
interface Surroundings {
  seq: number;
  phase: string;
  /** The later facts of the same action. */
  rest: OldFact[];
  /** The facts converted so far. */
  earlier: Fact[];
  /** The prompt that this action answered. */
  step: StepId | null;
  held: Identity[];
  names: string[];
  out: Set<number>;
  accused: number | null;
}

function latest<Kind extends Fact['kind']>(
  { earlier }: Surroundings,
  kind: Kind,
  fits: (fact: FactOf<Kind>) => boolean = () => true,
): FactOf<Kind> | undefined {
  return earlier.findLast((fact): fact is FactOf<Kind> => fact.kind === kind && fits(fact as FactOf<Kind>));
}

/** What a death set off was recorded just before that death was mourned. */
function causeAt(
  { rest, out }: Surroundings,
  by: number,
  roleId: string | null | undefined,
  fromGrave = out.has(by),
): CardCause {
  const next = rest.find(({ kind }) => kind === 'mourned' || kind === 'settled' || kind === 'died');
  return {
    by,
    roleId: required(roleId),
    death: next?.kind === 'mourned' ? next.seat : fromGrave ? by : null,
  };
}

function harmOf({ kind, by, roleId, blame }: OldHarm, around: Surroundings): Harm {
  const cause =
    by === null ? NO_CARD : causeAt(around, by, roleId, around.out.has(by) && around.step?.chooser === by);
  return { kind, cause, blame };
}

/** A call went by its place among its role's powers. */
const CALL_NAMES: Record<string, string> = {
  werewolf: 'pack',
  'cupid.1': 'lovers',
  'savant.1': 'kill',
  'witch.2': 'cure',
  'witch.3': 'poison',
};

function stepOf({ steps: [first, call], roleId }: OldFactOf<'answered'>, around: Surroundings): StepId {
  const step = { roleId: null, name: null, chooser: null };
  const [next] = around.rest;
  if (call)
    return {
      kind: 'call',
      roleId: required(roleId),
      name: CALL_NAMES[call] ?? null,
      chooser: Number(first?.split('@').at(-1)),
    };
  if (next?.kind === 'dismissed') {
    const { cause } = required(latest(around, 'asked', ({ task }) => task.id === next.id)).task;
    return { kind: 'trigger', roleId: cause.roleId, name: first ? 'aloud' : null, chooser: cause.by };
  }
  if (first === 'nightfall') return { ...step, kind: 'nightfall' };
  if (first?.startsWith('roll:')) return { ...step, kind: 'rollCall', roleId: first.slice('roll:'.length) };
  if (first) return { ...step, kind: 'opening', name: first };
  if (around.phase === 'dawn') return { ...step, kind: 'dawn' };
  const dayPower = next?.kind === 'marked' ? next.mark.roleId : null;
  return { ...step, kind: around.accused === null ? 'day' : 'defense', roleId: dayPower };
}

/** A use went by its word: "potion" is now `witch.potion`, and "check trick" `magician.check`. */
function nameOfUse({ roleId, value }: OldMark): string {
  const owner = roleId
    .replace('apprentice-', '')
    .replace(/-(.)/g, (_, letter: string) => letter.toUpperCase());
  return `${owner}.${String(value).replace(' trick', '')}`;
}

function markOf(old: OldMark, around: Surroundings): Mark {
  const { id, kind, seat, by, roleId, made, until, value, posthumous } = old;
  const mark = { id, kind, bearer: seat, cause: causeAt(around, by, roleId, posthumous), made, until, value };
  if (kind === 'spent') return { ...mark, value: nameOfUse(old) };
  if (kind === 'untold')
    return {
      ...mark,
      kind: 'pending-role-notice',
      value: required(latest(around, 'converted')).conversion.kind,
    };
  return kind === 'mourned' ? { ...mark, kind: 'outraged' } : mark;
}

function winOf({ winner, roleId, reason, seats }: OldWin, around: Surroundings): Win {
  const cause = roleId === null ? NO_CARD : causeAt(around, required(seats[0]), roleId);
  return { winner, cause, reason: literal(reason), players: seats };
}

function remarkOf({ seat, roleId, text, say }: OldFactOf<'remark'>, around: Surroundings): Fact {
  if (seat === null) {
    const count = required(text).match(/ was (-?\d+) to (-?\d+)\.$/);
    if (!count) return { kind: 'nobodyDied' };
    const [votesFor, votesAgainst] = [Number(count[1]), Number(count[2])];
    return {
      kind: 'ballot',
      ballot: {
        accused: required(around.accused),
        hands: Math.max(0, votesFor),
        voters: [],
        votesFor,
        votesAgainst,
      },
    };
  }
  // Only the Prince's pardon named no role.
  const by = roleId && roleId === around.step?.roleId ? (around.step.chooser ?? seat) : seat;
  const cause = causeAt(around, by, roleId ?? 'prince');
  if (!say) return { kind: 'explained', cause, text: [literal(required(text))] };
  return {
    kind: 'announced',
    cause,
    speech: { ...literal(say), audience: 'aloud' },
    deed: text ? literal(text) : null,
  };
}

function settlementOf({ id, text, outcome, roleId }: OldFactOf<'settled'>, around: Surroundings): Fact {
  if (text === undefined) return { kind: 'settled', id };
  const { attack } = required(latest(around, 'attacked', (fact) => fact.attack.id === id));
  const deed = required(attack.deed.args.literal);
  const whole = required(literal(text).args.literal);
  const tail = String(whole[deed.length - 1]).slice(String(deed.at(-1)).length + 1);
  const reason = [tail, ...whole.slice(deed.length)].filter((part) => part !== '');
  if (reason.length === 0) return { kind: 'wasted', attack };
  const guard = latest(
    around,
    'marked',
    ({ mark }) => mark.bearer === attack.target && mark.cause.roleId === roleId,
  );
  const asked = around.step?.kind === 'trigger' && around.step.roleId === roleId ? around.step.chooser : null;
  const cause = causeAt(around, asked ?? guard?.mark.cause.by ?? attack.target, roleId, false);
  return {
    kind: 'stopped',
    attack,
    cause: { ...cause, death: null },
    reason: { ...literal(''), args: { literal: reason } },
    survives: outcome !== undefined,
  };
}

function changeOf({ seat: player, to, roleId }: OldFactOf<'changed'>, around: Surroundings): Fact {
  const was = required(around.held[player]);
  if (to.name !== undefined)
    return {
      kind: 'renamed',
      player,
      name: to.name,
      oldName: required(around.names[player]),
      personId: null,
    };
  const card = { roleId: to.roleId ?? was.roleId, team: to.team ?? was.team, wolf: to.wolf ?? was.wolf };
  if (to.dealtRoleId)
    return to.gained
      ? { kind: 'corrected', player, card, wrongRoleId: was.roleId }
      : { kind: 'dealt', player, card };

  const told = !around.rest.some(
    (fact) => fact.kind === 'marked' && fact.mark.kind === 'untold' && fact.mark.seat === player,
  );
  const converted = {
    kind: 'converted',
    player,
    told,
    cause: causeAt(around, player, to.roleId ? was.roleId : roleId),
  } as const;
  if (to.gained) return { ...converted, conversion: { kind: 'abilities', to: { gained: to.gained } } };
  if (to.roleId) {
    const { chooser = null, roleId: called } = (told && around.step) || {};
    const cause = chooser === null ? converted.cause : causeAt(around, chooser, called);
    return { ...converted, cause, conversion: { kind: 'card', to: card } };
  }
  return {
    ...converted,
    conversion: to.wolf
      ? { kind: 'wolf', to: { team: 'werewolf', wolf: true } }
      : { kind: 'team', to: { team: card.team } },
  };
}

function deathOf({ seat, life, death, quietly, text, open }: OldFactOf<'died'>, around: Surroundings): Fact {
  const { kind, blame, tick, stage, team } = death;
  const landed = around.earlier.at(-1);
  const blow =
    landed?.kind === 'settled' &&
    (kind === 'vote' || death.by !== null) &&
    latest(around, 'attacked', ({ attack }) => attack.id === landed.id);
  const cause = blow ? blow.attack.cause : NO_CARD;
  return {
    kind: 'died',
    player: seat,
    life,
    quietly,
    deed: blow ? literal(text, open) : null,
    death: { id: around.seq, kind, cause, blame, tick, stage, team },
  };
}

const VERDICTS = { '-1': 'annulled', 0: 'spared', 1: 'eliminated' } as const;

function convert(old: OldFact, around: Surroundings): Fact {
  switch (old.kind) {
    case 'stage':
    case 'unmarked':
    case 'dismissed':
      return old;
    case 'clock':
      return { kind: 'clock' };
    case 'answered':
      return { kind: 'answered', step: stepOf(old, around), awake: old.awake, heard: old.heard };
    case 'remark':
      return remarkOf(old, around);
    case 'note':
      return {
        kind: 'note',
        player: old.seat,
        text: old.seat === null ? old.text : old.text.slice(old.text.indexOf(': ') + 2),
      };
    case 'told':
      return convertTold(old, around.held);
    case 'marked':
      return { kind: 'marked', mark: markOf(old.mark, around), deed: old.text ? literal(old.text) : null };
    case 'attacked': {
      const { id, target, night, text, kind } = old.attack;
      return {
        kind: 'attacked',
        attack: {
          ...harmOf(old.attack, around),
          id,
          target,
          night,
          deed: literal(text, kind === 'vote'),
          asked: [],
        },
      };
    }
    case 'settled':
      return settlementOf(old, around);
    case 'died':
      return deathOf(old, around);
    case 'mourned':
      return { kind: 'deathResolved', player: old.seat };
    case 'revived':
      return { kind: 'revived', player: old.seat, announced: old.open === true };
    case 'changed':
      return changeOf(old, around);
    case 'asked': {
      const { id, seat, roleId, subject, attackId } = old.task;
      return { kind: 'asked', task: { id, cause: causeAt(around, seat, roleId), subject, attackId } };
    }
    case 'accused':
      return { kind: 'accused', player: old.seat };
    case 'verdict':
      return { kind: 'verdict', player: old.seat, verdict: VERDICTS[old.eliminations as 0] };
    case 'banked':
      if (old.text) return { kind: 'banked', win: winOf(required(old.wins.at(-1)), around) };
      // With no words, it took back the wins of the player who was corrected next.
      return {
        kind: 'unbanked',
        player: required(around.rest.flatMap((fact) => ('seat' in fact ? fact.seat : []))[0]),
      };
    case 'ended':
      return { kind: 'ended', wins: old.wins && old.wins.map((win) => winOf(win, around)) };
  }
}

function keepUp(around: Surroundings, fact: Fact): void {
  const { held, names, out } = around;
  if (fact.kind === 'answered') around.step ??= fact.step;
  if (fact.kind === 'renamed') names[fact.player] = fact.name;
  if ('card' in fact) held[fact.player] = { ...fact.card, gained: [] };
  if (fact.kind === 'converted')
    held[fact.player] = { ...required(held[fact.player]), ...fact.conversion.to };
  if (fact.kind === 'died') out.add(fact.player);
  if (fact.kind === 'revived') out.delete(fact.player);
  if (fact.kind === 'accused') around.accused = fact.player;
  if (fact.kind === 'verdict' || fact.kind === 'stage' || out.has(around.accused ?? -1))
    around.accused = null;
}

/** These already hold their whole line, as a literal deed or text. */
const SELF_TELLING: readonly Fact['kind'][] = [
  'announced',
  'attacked',
  'explained',
  'marked',
  'note',
  'wasted',
];

export function convertFacts({ seats, deal }: RecordedSetup, events: readonly OldEvent[]): Fact[] {
  const around: Surroundings = {
    seq: 0,
    phase: 'night',
    rest: [],
    earlier: [],
    step: null,
    held: seats.map((seat) => ({
      ...required(deal.find(({ roleId }) => roleId === (seat.roleId ?? 'villager'))),
      gained: [],
    })),
    names: seats.map(({ name }) => name),
    out: new Set(),
    accused: null,
  };
  events.forEach(({ actionId, phase, fact: old }, seq) => {
    let end = seq + 1;
    while (events[end]?.actionId === actionId) end++;
    const rest = events.slice(seq + 1, end).map(({ fact }) => fact);
    Object.assign(around, { seq, phase, rest, step: seq === actionId ? null : around.step });
    const fact = convert(old, around);
    const { text, outcome, open } = old;
    const keepsLine = text !== undefined && !SELF_TELLING.includes(fact.kind);
    around.earlier.push(
      keepsLine
        ? {
            ...fact,
            literal: { text: literal(text, open), outcome: outcome ? literal(outcome, open) : null },
          }
        : fact,
    );
    keepUp(around, fact);
  });
  return around.earlier;
}
