import type { Call, Choice, Power } from '../game/powers';

export interface RoleFile {
  id: string;
  powers: Power[];
}

/** Ties powers to the catalog entry with this id. */
export function role(id: string, ...powers: Power[]): RoleFile {
  return { id, powers };
}

type CallRules = Omit<Call, 'choices'> & { choice?: Choice | Choice[] };

export function everyNight({ choice = [], ...call }: CallRules): Power {
  return { call: { ...call, ...([choice].flat().length > 0 && { choices: [choice].flat() }) } };
}

export function firstNight(call: CallRules): Power {
  return everyNight({ ...call, nights: [1] });
}

/** Part of what the role is, so it never passes to a player who only gains abilities. */
export function innate(power: Power): Power {
  return { ...power, innate: true };
}

export function deadOrAlive(power: Power): Power {
  return { ...power, posthumous: true };
}

export const TAP_PICK = 'Tap the player they point to.';
export const TAP_PICKS = 'Tap each player they point to.';
export const TAP_OR_PASS = 'Tap the player they point to. They may pass.';
