import * as v from 'valibot';
import type { KeyValueRecords, RecordKind, RecordsByKind } from '../types';
import { strings, whole, type Schema } from './common';
import { RoleSchema } from './role';
import { SeatingSchema } from './seating';

export const RECORD_SCHEMAS: { [Kind in RecordKind]: Schema<KeyValueRecords[Kind]> } = {
  box: v.object({ suggest: v.boolean(), owned: v.nullable(v.pipe(whole, v.minValue(0))) }),
  customRoles: v.object({ role: RoleSchema, retired: v.boolean() }),
  taughtCards: v.string(),
  pastNames: strings,
  seating: SeatingSchema,
  reported: v.literal(true),
};

export function noRecords(): RecordsByKind {
  return Object.fromEntries(Object.keys(RECORD_SCHEMAS).map((kind) => [kind, new Map()])) as RecordsByKind;
}
