import * as v from 'valibot';
import { MAX_PLAYERS, MIN_PLAYERS } from '../../../data/catalog';
import { DEAL_MODES } from '../../../engine';
import { without } from '../../../engine/lists';
import { SCAN_STEPS, type ScanProgress } from '../../../engine/scan';
import { heldCards, type Seating } from '../../../engine/seating';
import { optionalText, strings, whole, wholeBetween, type Schema } from './common';
import { TimePlanSchema } from './game';
import { RoleSchema } from './role';

const step = v.picklist(SCAN_STEPS);
const seatIndex = v.pipe(v.number(), v.integer(), v.minValue(0));

const ScanProgressSchema: v.GenericSchema<ScanProgress> = v.object({
  turns: v.array(v.object({ seat: seatIndex, step, steps: v.array(step), formerName: v.string() })),
  substitutions: v.array(v.object({ stray: v.string(), displaced: v.string() })),
  returning: v.array(seatIndex),
});

const ModeSchema = v.picklist(DEAL_MODES);
const heldCard = { roleId: optionalText, cardCode: optionalText };

const SeatSchema = v.object({
  name: v.string(),
  photoId: optionalText,
  ...heldCard,
  otherDeals: v.optional(v.record(ModeSchema, v.object(heldCard))),
  seen: v.optional(v.boolean()),
});

function dealMatchesDeck({ mode, seats, roleIds }: Seating): boolean {
  const held = heldCards(seats);
  const expected = { quick: seats.length, noCards: seats.length, rollCall: 0, scan: held.length }[mode];
  return seats.length === roleIds.length && held.length === expected && without(held, roleIds).length === 0;
}

export const SeatingSchema: Schema<Seating> = v.pipe(
  v.object({
    deckId: optionalText,
    deckName: optionalText,
    roleIds: v.pipe(strings, v.minLength(MIN_PLAYERS), v.maxLength(MAX_PLAYERS)),
    firstRoleIds: v.pipe(strings, v.minLength(MIN_PLAYERS), v.maxLength(MAX_PLAYERS)),
    requiredRoleIds: strings,
    customRoles: v.array(RoleSchema),
    spareRoleId: optionalText,
    mode: ModeSchema,
    seats: v.array(SeatSchema),
    seed: whole,
    rematch: v.boolean(),
    pulled: strings,
    scan: ScanProgressSchema,
    walkAt: v.nullable(whole),
    timing: v.nullable(
      v.object({
        plan: TimePlanSchema,
        doubleUntil: v.nullable(wholeBetween(0, MAX_PLAYERS)),
        players: whole,
      }),
    ),
  }),
  v.check((seating) => dealMatchesDeck(seating)),
  v.check(({ scan, seats }) => scan.turns.every(({ seat }) => seat < seats.length)),
  v.check(({ walkAt, mode, seats }) => walkAt === null || (mode === 'noCards' && walkAt in seats)),
);

/** The roles that must be in the app's catalog for the set-up to be drawn. */
export function roleIdsOfSeating(seating: Seating): string[] {
  const { roleIds, firstRoleIds, requiredRoleIds, customRoles, spareRoleId, scan } = seating;
  return [
    ...roleIds,
    ...firstRoleIds,
    ...requiredRoleIds,
    ...(spareRoleId === null ? [] : [spareRoleId]),
    ...scan.substitutions.flatMap(({ stray, displaced }) => [stray, displaced]),
    ...customRoles.flatMap(({ needs }) => needs.flatMap(({ roleId }) => roleId ?? [])),
  ].filter((id) => !customRoles.some((copy) => copy.id === id));
}
