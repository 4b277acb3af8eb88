import * as v from 'valibot';
import { MAX_PLAYERS } from '../../../data/catalog';
import { MOST_OWNED } from '../../../engine/deck';
import type { KeyValueRecords, RecordKind, RecordsByKind } from '../types';
import { strings, typedName, wholeBetween, type Schema } from './common';
import { CustomRoleSchema } from './role';
import { SeatingSchema } from './seating';

export const RECORD_SCHEMAS: { [Kind in RecordKind]: Schema<KeyValueRecords[Kind]> } = {
  box: v.object({ suggest: v.boolean(), owned: v.nullable(wholeBetween(0, MOST_OWNED)) }),
  customRoles: v.object({ role: CustomRoleSchema, retired: v.boolean() }),
  taughtCards: v.string(),
  people: v.object({ name: typedName, mergedIds: strings }),
  groups: v.object({ name: typedName, memberIds: strings }),
  seating: SeatingSchema,
  viewpoints: v.object({
    // In doubt, secrets stay hidden.
    hidden: v.fallback(v.boolean(), true),
    standingAt: v.fallback(wholeBetween(0, MAX_PLAYERS - 1), 0),
    clockwise: v.fallback(v.boolean(), true),
  }),
  reported: v.literal(true),
};

export function noRecords(): RecordsByKind {
  return Object.fromEntries(Object.keys(RECORD_SCHEMAS).map((kind) => [kind, new Map()])) as RecordsByKind;
}
