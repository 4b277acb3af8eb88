import type { Call, Choice, Power } from '../game/powers';
import { aloud, type PlainKey } from '../messages/message';

export interface RoleFile {
  id: string;
  powers: Power[];
}

/** Ties powers to the catalog entry with this id. */
export function role(id: string, ...powers: Power[]): RoleFile {
  return { id, powers };
}

interface CallRules extends Omit<Call, 'choices' | 'say'> {
  say: PlainKey | Call['say'];
  choice?: Choice | Choice[];
}

export function everyNight({ choice, say, ...call }: CallRules): Power {
  return {
    call: {
      ...call,
      say: typeof say === 'string' ? aloud(say) : say,
      ...(choice && { choices: [choice].flat() }),
    },
  };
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
