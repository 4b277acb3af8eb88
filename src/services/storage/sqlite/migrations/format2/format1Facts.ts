// A game's facts as format 1 stored them: with finished English, in which a player's number stood between two fences.
import type { Team } from '../../../../../data/types';
import type {
  AttackKind,
  Death,
  FactOf,
  Identity,
  LogMessage,
  Mark,
  Task,
  Win,
} from '../../../../../engine/savedFormat';

export interface OldHarm {
  kind: AttackKind;
  by: number | null;
  roleId: string | null;
  blame: Team | null;
}

export interface OldMark extends Pick<Mark, 'id' | 'kind' | 'made' | 'until' | 'value'> {
  seat: number;
  by: number;
  roleId: string;
  posthumous: boolean;
}

export interface OldWin {
  winner: Win['winner'];
  roleId: string | null;
  reason: string;
  seats: number[];
}

export interface OldSignal {
  value: boolean | string | number[];
  icon: string;
  gesture: string;
  meaning: string;
}

type OldChange =
  | FactOf<'stage' | 'unmarked' | 'dismissed' | 'clock'>
  | { kind: 'answered'; steps: string[]; awake: number[]; heard: boolean }
  | { kind: 'remark'; seat: number | null }
  | { kind: 'note'; seat: number | null; text: string }
  | { kind: 'told'; seat: number; about: number | null; signal: OldSignal; roleId: string }
  | { kind: 'marked'; mark: OldMark }
  | { kind: 'attacked'; attack: OldHarm & { id: number; target: number; night: boolean; text: string } }
  | { kind: 'settled'; id: number }
  | {
      kind: 'died';
      seat: number;
      life: 'dead' | 'left';
      death: OldHarm & Pick<Death, 'tick' | 'stage' | 'team'>;
      quietly: boolean;
      text: string;
    }
  | { kind: 'mourned' | 'revived' | 'accused'; seat: number }
  | { kind: 'changed'; seat: number; to: Partial<Identity & { name: string; dealtRoleId: string }> }
  | { kind: 'asked'; task: Omit<Task, 'cause'> & { seat: number; roleId: string } }
  | { kind: 'verdict'; seat: number; eliminations: number }
  | { kind: 'banked'; wins: OldWin[] }
  | { kind: 'ended'; wins: OldWin[] | null };

export type OldFact = OldChange & {
  text?: string;
  outcome?: string;
  roleId?: string | null;
  say?: string;
  open?: boolean;
};
export type OldFactOf<Kind extends OldFact['kind']> = Extract<OldFact, { kind: Kind }>;

export interface OldEvent {
  actionId: number;
  phase: string;
  fact: OldFact;
}

const FENCE = '\u001f';

function partsOf(text: string): (string | number)[] {
  return text
    .split(FENCE)
    .map((part, at) => (at % 2 === 0 ? part : Number(part)))
    .filter((part) => part !== '');
}

export function playersIn(text: string): number[] {
  return partsOf(text).filter((part) => typeof part === 'number');
}

export function literal(text: string, open = false): LogMessage {
  return { key: 'log.literal', args: { literal: partsOf(text) }, audience: open ? 'table' : 'moderator' };
}

export function required<T>(value: T | null | undefined): T {
  if (value === null || value === undefined) throw new Error('The game is damaged');
  return value;
}
