import type { Library } from './types';

export function emptyShelves(): Library['shelves'] {
  return {
    box: new Map(),
    customRoles: new Map(),
    taughtCards: new Map(),
    pastNames: new Map(),
    seating: new Map(),
    reported: new Map(),
  };
}
