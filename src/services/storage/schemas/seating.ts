import * as v from 'valibot';
import { MAX_PLAYERS, MIN_PLAYERS } from '../../../data/catalog';
import { without } from '../../../engine/deck';
import { heldCards } from '../../../engine/seating/seats';
import type { Seating } from '../../../engine/seating/types';
import { scanProgressSchema } from '../scanProgressSchema';
import { optionalText, strings, whole, type Schema } from './common';
import { RoleSchema } from './role';

const ModeSchema = v.picklist(['quick', 'scan', 'rollCall']);
const heldCard = { roleId: optionalText, cardCode: optionalText };

const SeatSchema = v.object({
  name: v.string(),
  photoId: optionalText,
  ...heldCard,
  otherDeals: v.optional(v.record(ModeSchema, v.object(heldCard))),
});

function dealMatchesDeck({ mode, seats, roleIds }: Seating): boolean {
  const held = heldCards(seats);
  const expected = { quick: seats.length, rollCall: 0, scan: held.length }[mode];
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
    scan: scanProgressSchema,
  }),
  v.check((seating) => dealMatchesDeck(seating)),
  v.check(({ scan, seats }) => scan.turns.every(({ seat }) => seat < seats.length)),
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
