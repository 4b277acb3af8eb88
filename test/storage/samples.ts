import { tableSetup } from '../../scripts/tableSetup';
import { BUNDLED_ROLES } from '../../src/data/catalog';
import type { Deck, Role } from '../../src/data/types';
import { summarize, type Game } from '../../src/engine';
import { buildCustomRole } from '../../src/engine/catalog';
import { deckBalance } from '../../src/engine/deck';
import {
  DEFAULT_HOUSE_RULES,
  type DealMode,
  type GameRecord,
  type GameSetup,
  type HouseRules,
} from '../../src/engine/game/record';
import type { Change, SavedGame } from '../../src/services/storage/types';

export const SEVEN_ROLES = ['werewolf', 'seer', 'bodyguard', 'villager', 'villager', 'villager', 'villager'];
export const SEVEN_NAMES = ['Ada', 'Ben', 'Cy', 'Di', 'Ed', 'Fay', 'Gus'];

export const OWL = buildCustomRole('custom-owl', {
  name: 'Night Owl',
  icon: 'owl',
  team: 'village',
  hunts: false,
  weight: 3,
  power: 'inspect',
  wakes: 'every-night',
  words: 'Point to one player.',
});

export interface SampleTable {
  /** Role ids, in seat order. */
  roles: string[];
  names?: string[];
  photoIds?: string[];
  rules?: Partial<HouseRules>;
  mode?: DealMode;
  spareRoleId?: string;
  customRoles?: Role[];
  deckName?: string;
  id?: string;
  startedAt?: string;
}

let gamesMade = 0;

export function setupFor({ roles, names, photoIds = [], rules, ...rest }: SampleTable): GameSetup {
  const own = { id: `game-${++gamesMade}`, startedAt: new Date().toISOString(), ...rest };
  const setup = tableSetup(roles, { ...own, rules: { ...DEFAULT_HOUSE_RULES, ...rules } }, names);
  return { ...setup, seats: setup.seats.map((seat, at) => ({ ...seat, photoId: photoIds[at] ?? null })) };
}

/** A Seer, a wolf for every five players, and Villagers. */
export function plainRoles(playerCount: number): string[] {
  return Array.from({ length: playerCount }, (_, seat) =>
    seat === 1 ? 'seer' : seat % 5 === 0 ? 'werewolf' : 'villager',
  );
}

export function sampleDeck(number: number, fields: Partial<Deck> = {}): Deck {
  const { roleIds = plainRoles(7 + (number % 20)) } = fields;
  const createdAt = new Date(Date.UTC(2026, 0, 1, 0, number)).toISOString();
  return {
    id: `sample-deck-${number}`,
    name: `Deck ${number}`,
    playerCount: roleIds.length,
    targetBalance: 0,
    length: 'medium',
    difficulty: 'easy',
    information: 'normal',
    showRoleInfo: false,
    requiredRoleIds: [],
    roleIds,
    balance: fields.balance ?? deckBalance(roleIds, BUNDLED_ROLES),
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
}

export const recordOf = ({ setup, events, draft }: GameRecord): GameRecord => ({ setup, events, draft });

export function savedGame(game: Game, playedAt = game.setup.startedAt): SavedGame {
  return { record: recordOf(game), summary: summarize(game), playedAt };
}

export const deckChange = (deck: Deck): Change => ({ place: 'decks', key: deck.id, value: deck });

export function gameChange(game: Game, playedAt?: string): Change {
  return { place: 'games', key: game.setup.id, value: savedGame(game, playedAt) };
}
