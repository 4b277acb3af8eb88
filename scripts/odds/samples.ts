// Decks such as the generator builds, or nearly, with the results of their simulated games.
import { BUNDLED_ROLES, MAX_PLAYERS, MIN_PLAYERS } from '../../src/data/catalog';
import { DIFFICULTIES, GAME_LENGTHS, INFORMATION_LEVELS } from '../../src/data/types';
import { simulateGames } from '../../src/engine/bots';
import { offeredRoles } from '../../src/engine/catalog';
import { generateDeck, startProblem } from '../../src/engine/deck';
import { CLOSELY_FITTED } from '../../src/engine/deck/fairness';
import { DEFAULT_HOUSE_RULES, type Winner } from '../../src/engine/game/record';
import { countOf } from '../../src/engine/lists';
import { drawOne, seededRandom, type Random } from '../../src/engine/random';
import type { Sample } from './regression';

const GAMES_A_DECK = 12;
const COLLECTIONS = ['base', 'extreme', 'extreme', 'crowdfunded', 'crowdfunded', 'crowdfunded'].map(
  (setId) => ({
    index: BUNDLED_ROLES,
    offered: offeredRoles([setId], []),
    box: {},
  }),
);

function drawDeck(random: Random): string[] {
  const collection = drawOne(COLLECTIONS, random)!;
  // A game at a large table takes ten times as long.
  const largest = random(25) === 0 ? MAX_PLAYERS : drawOne([12, CLOSELY_FITTED, CLOSELY_FITTED], random)!;
  const request = {
    playerCount: MIN_PLAYERS + random(largest - MIN_PLAYERS + 1),
    targetBalance: random(3) > 0 ? 0 : random(13) - 6,
    length: drawOne(GAME_LENGTHS, random)!,
    difficulty: drawOne(DIFFICULTIES, random)!,
    information: drawOne(INFORMATION_LEVELS, random)!,
    requiredRoleIds: [],
    wildCards: false,
  };
  const answer = generateDeck(request, collection, random);
  if ('error' in answer) return drawDeck(random);
  const { roleIds } = answer;
  // A stray card brings in wild cards, and whatever the last fit made the generator shun.
  if (random(3) === 0) roleIds[random(roleIds.length)] = drawOne(collection.offered, random)!.id;
  const isLegal = roleIds.every((id) => countOf(roleIds, id) <= BUNDLED_ROLES.get(id)!.maxCopies);
  return isLegal && !startProblem(roleIds, BUNDLED_ROLES) ? roleIds : drawDeck(random);
}

export function playSamples(decks: number, seed: number): Sample[] {
  const random = seededRandom(seed);
  return Array.from({ length: decks }, () => {
    const roleIds = drawDeck(random);
    const games = simulateGames(
      { roleIds, index: BUNDLED_ROLES, rules: DEFAULT_HOUSE_RULES },
      GAMES_A_DECK,
      random(2 ** 31),
    );
    const winsOf = (...sides: Winner[]): number =>
      games.filter(({ winner }) => sides.includes(winner)).length;
    return { roleIds, won: winsOf('village'), lost: winsOf('werewolf', 'vampire') };
  });
}
