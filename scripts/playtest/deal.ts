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

/** Most tables are small, since that is where roles meet each other and games end in odd ways. */
const LARGEST_TABLES = [9, 12, 16, 24, MAX_PLAYERS];

/** Any startable deck, from one special role to nothing else. Each role takes its turn to be in it. */
function randomDeck(seed: number, random: Random): string[] {
  const featured = ROLES[seed % ROLES.length];
  for (;;) {
    const size = MIN_PLAYERS + random((drawOne(LARGEST_TABLES, random) ?? MAX_PLAYERS) - MIN_PLAYERS + 1);
    const specials = shuffled(ROLES, random)
      .sort((a, b) => Number(b === featured) - Number(a === featured))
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
    doubleUntil: toss() ? null : 4 + random(20),
    voting: toss() ? 'majority' : 'plurality',
    witchSeesVictim: toss(),
  };
}

export function randomSetup(seed: number, random: Random, cards?: readonly string[]): GameSetup {
  return dealt(cards ?? randomDeck(seed, random), seed, random, {
    rules: randomRules(random),
    mode: random(8) === 0 ? 'rollCall' : 'quick',
  });
}
