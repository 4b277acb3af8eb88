import * as v from 'valibot';
import type { Seating } from '../../../engine/seating/types';
import { optionalText, strings, whole, type Schema } from './common';

export const SeatingSchema: Schema<Seating> = v.pipe(
  v.object({
    deckId: optionalText,
    deckName: optionalText,
    mode: v.picklist(['quick', 'scan', 'rollCall']),
    roleIds: strings,
    seats: v.array(
      v.object({ name: v.string(), roleId: optionalText, photoId: optionalText, cardCode: optionalText }),
    ),
    seed: whole,
    rematch: v.boolean(),
    firstRoleIds: strings,
    pulled: strings,
  }),
  v.check((seating) => seating.seats.length === seating.roleIds.length),
);

/** The roles that must be in the app's catalog for the set-up to be drawn. */
export function roleIdsOfSeating({ roleIds, firstRoleIds, seats }: Seating): string[] {
  return [...roleIds, ...firstRoleIds, ...seats.flatMap((seat) => seat.roleId ?? [])];
}
