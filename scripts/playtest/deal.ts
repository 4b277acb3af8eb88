import {
  BUNDLED_ROLES,
  MAX_PLAYERS,
  MIN_PLAYERS,
  ROLES,
  VILLAGER_ID,
  WEREWOLF_ID,
} from '../../src/data/catalog';
import { drawSpareCard } from '../../src/engine';
import { startProblem } from '../../src/engine/deck';
import { rolesOf } from '../../src/engine/deck/cards';
import type { GameSetup, HouseRules } from '../../src/engine/game/record';
import { drawOne, shuffled, type Random } from '../../src/engine/random';
import { tableSetup } from '../tableSetup';

export function dealt(
  roleIds: readonly string[],
  seed: number,
  random: Random,
  changes: Partial<GameSetup> = {},
): GameSetup {
  const spareRoleId = drawSpareCard(rolesOf(roleIds, BUNDLED_ROLES), ROLES, random);
  return tableSetup(shuffled(roleIds, random), { id: `game-${seed}`, seed, spareRoleId, ...changes });
}

/** Any startable deck, from one special role to nothing else. */
function randomDeck(random: Random): string[] {
  for (;;) {
    const size = MIN_PLAYERS + random(MAX_PLAYERS - MIN_PLAYERS + 1);
    const specials = shuffled(ROLES, random)
      .flatMap((role) => Array<string>(1 + random(Math.min(role.maxCopies, 3))).fill(role.id))
      .slice(0, 1 + random(size));
    const plain = Array.from({ length: size - specials.length }, () =>
      random(6) === 0 ? WEREWOLF_ID : VILLAGER_ID,
    );
    const deck = [...specials, ...plain];
    if (!startProblem(deck, BUNDLED_ROLES)) return deck;
  }
}

export function randomRules(random: Random): HouseRules {
  const toss = (): boolean => random(2) === 0;
  return {
    firstNightKill: toss(),
    witchUses: toss() ? 'one' : 'one-each',
    guardSelf: toss(),
    tannerEndsGame: toss(),
    reveal: drawOne(['role', 'team', 'none'] as const, random) ?? 'role',
    callDeadRoles: toss(),
    doubleUntil: null,
    voting: 'majority',
    witchSeesVictim: true,
  };
}

export function randomSetup(seed: number, random: Random): GameSetup {
  return dealt(randomDeck(random), seed, random, {
    rules: randomRules(random),
    mode: random(8) === 0 ? 'rollCall' : 'quick',
  });
}
