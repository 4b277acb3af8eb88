import type { Difficulty, GameLength, Information } from './types';

interface Recipe {
  /** What makes it this deck, most needed first. The first three roles are its picture. */
  cards: readonly [string, ...string[]];
  /** The special cards that suit it, to fill a table with. Null for the rulebook's starter, which takes none. */
  extras: readonly string[] | null;
  fewestPlayers: number;
  style: { length: GameLength; difficulty: Difficulty; information: Information };
}

const RECIPES = {
  firstHowl: {
    cards: ['werewolf', 'seer', 'villager'],
    extras: null,
    fewestPlayers: 5,
    style: { length: 'medium', difficulty: 'easy', information: 'normal' },
  },
  nightWatch: {
    cards: ['bodyguard', 'hunter', 'werewolf'],
    extras: ['insomniac', 'village-idiot', 'wolf-cub', 'priest', 'tough-guy', 'wolf-man', 'lycan'],
    fewestPlayers: 8,
    style: { length: 'long', difficulty: 'easy', information: 'normal' },
  },
  witchingHour: {
    cards: ['witch', 'wolf-cub', 'seer'],
    extras: ['hunter', 'bodyguard', 'village-idiot', 'spellcaster', 'cursed'],
    fewestPlayers: 8,
    style: { length: 'short', difficulty: 'medium', information: 'normal' },
  },
  lodge: {
    cards: ['mason', 'mason', 'sorceress', 'seer'],
    extras: ['insomniac', 'spellcaster', 'wolf-cub', 'hunter', 'beholder'],
    fewestPlayers: 9,
    style: { length: 'medium', difficulty: 'medium', information: 'high' },
  },
  lastLaugh: {
    cards: ['tanner', 'village-idiot', 'werewolf'],
    extras: ['hunter', 'bodyguard', 'witch', 'wolf-cub', 'pacifist', 'prince'],
    fewestPlayers: 8,
    style: { length: 'short', difficulty: 'easy', information: 'low' },
  },
  thingInTheWoods: {
    cards: ['chupacabra', 'wolf-cub', 'hunter'],
    extras: ['bodyguard', 'insomniac', 'village-idiot', 'wolf-man', 'cursed'],
    fewestPlayers: 12,
    style: { length: 'short', difficulty: 'medium', information: 'low' },
  },
  starCrossed: {
    cards: ['cupid', 'dire-wolf', 'hunter'],
    extras: ['bodyguard', 'witch', 'prince', 'doppelganger', 'virginia-woolf', 'wolf-cub', 'village-idiot'],
    fewestPlayers: 10,
    style: { length: 'short', difficulty: 'medium', information: 'normal' },
  },
  falseWitness: {
    cards: ['lycan', 'wolf-man', 'aura-seer'],
    extras: ['apprentice-seer', 'paranormal-investigator', 'cursed', 'beholder', 'village-idiot', 'pacifist'],
    fewestPlayers: 8,
    style: { length: 'medium', difficulty: 'medium', information: 'high' },
  },
  badBlood: {
    cards: ['cursed', 'diseased', 'doppelganger'],
    extras: ['tough-guy', 'priest', 'wolf-cub', 'lycan', 'hunter', 'village-idiot'],
    fewestPlayers: 9,
    style: { length: 'long', difficulty: 'medium', information: 'normal' },
  },
  succession: {
    cards: ['prince', 'apprentice-seer', 'minion'],
    extras: ['bodyguard', 'beholder', 'wolf-cub', 'pacifist', 'mayor', 'village-idiot'],
    fewestPlayers: 9,
    style: { length: 'long', difficulty: 'easy', information: 'high' },
  },
  fangAndClaw: {
    cards: ['vampire', 'werewolf', 'priest'],
    extras: ['hunter', 'bodyguard', 'huntress', 'apprentice-seer', 'prince', 'aura-seer', 'witch'],
    fewestPlayers: 15,
    style: { length: 'medium', difficulty: 'hard', information: 'normal' },
  },
  orderInCourt: {
    cards: ['mayor', 'magistrate', 'martyr'],
    extras: ['village-idiot', 'wolf-cub', 'fang-face', 'dreamwolf', 'sasquatch', 'pacifist', 'prairie-wolf'],
    fewestPlayers: 9,
    style: { length: 'long', difficulty: 'medium', information: 'low' },
  },
  powderKeg: {
    cards: ['mad-bomber', 'exploding-wolf', 'hunter'],
    extras: ['big-bad-wolf', 'hunter-wolf', 'witch', 'bodyguard', 'wolf-cub', 'village-idiot'],
    fewestPlayers: 12,
    style: { length: 'short', difficulty: 'hard', information: 'low' },
  },
  restlessDead: {
    cards: ['ghost', 'bloody-mary', 'mortician'],
    extras: ['hunter', 'bodyguard', 'witch', 'wolf-cub', 'dreamwolf', 'village-idiot'],
    fewestPlayers: 14,
    style: { length: 'short', difficulty: 'hard', information: 'normal' },
  },
  smokeAndMirrors: {
    cards: ['illusionist', 'mama-wolf', 'oracle'],
    extras: ['soothsayer', 'empath', 'reactive-seer', 'eye-of-the-seer', 'bodyguard', 'village-idiot'],
    fewestPlayers: 10,
    style: { length: 'medium', difficulty: 'medium', information: 'high' },
  },
  looksCanKill: {
    cards: ['cutthroat', 'assassin-wolf', 'gemini', 'gemini'],
    extras: ['tough-girl', 'hunter', 'pet-wolf', 'wolf-cub', 'village-idiot'],
    fewestPlayers: 10,
    style: { length: 'short', difficulty: 'hard', information: 'normal' },
  },
} satisfies Record<string, Recipe>;

/** Its name, pitch and reason to play are the messages `readyMade.ID.*`. */
export interface ReadyMadeDeck extends Recipe {
  id: keyof typeof RECIPES;
}

export const READY_MADE_DECKS = Object.entries<Recipe>(RECIPES).map(([id, recipe]) => ({
  id,
  ...recipe,
})) as readonly ReadyMadeDeck[];
