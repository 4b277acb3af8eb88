// One simulated player. It has its own view and what the table knows, and nothing here can reach the game.
import { roleOf } from '../../data/catalog';
import type { Role } from '../../data/types';
import type { Choice } from '../game/powers';
import type { PlayerId } from '../game/record';
import type { PlayerView } from '../view/types';
import { hasPower, isBurden, threatOf } from './cards';
import { beliefsOf, CERTAIN, cluesIn, group, type Beliefs, type Clue, type CommonKnowledge } from './clues';

export interface Bot {
  view: PlayerView;
  /** How many of the view's signals have become clues. */
  signalsRead: number;
  /** What it knows and has not told the table. */
  secrets: Clue[];
  /** Those whom it would never harm. */
  friends: Set<PlayerId>;
  picked: PlayerId[];
  /** It has claimed its card, or will learn no more, so it loses nothing by talking. */
  talksFreely: boolean;
}

export function newBot(view: PlayerView): Bot {
  return { view, signalsRead: 0, secrets: [], friends: new Set([view.id]), picked: [], talksFreely: false };
}

export function readSignals(bot: Bot, table: CommonKnowledge): void {
  const { id, told } = bot.view;
  while (bot.signalsRead < told.length) bot.secrets.push(...cluesIn(table, id, told[bot.signalsRead++]!));
}

function cardOf({ view }: Bot, { roles }: CommonKnowledge): Role {
  return roleOf(roles, view.identity?.roleId ?? '');
}

function isVillager({ view }: Bot): boolean {
  return view.identity?.team === 'village';
}

/** It also knows that it is no wolf itself. */
function suspicionsOf(bot: Bot, table: CommonKnowledge): Beliefs {
  return beliefsOf(table, [...bot.secrets, group([bot.view.id], 0)]);
}

/** Another villager's power is theirs to claim: naming it would only show the wolves where to go. */
function isForTheTable(clue: Clue): boolean {
  return clue.kind !== 'card' || clue.role.team !== 'village' || !hasPower(clue.role);
}

function comeOut(bot: Bot, table: CommonKnowledge): void {
  table.said.push(...bot.secrets.filter(isForTheTable));
  table.said.push({ kind: 'card', players: [bot.view.id], role: cardOf(bot, table) });
  bot.secrets = bot.secrets.filter((clue) => !isForTheTable(clue));
  bot.talksFreely = true;
}

function hasFoundWolf(bot: Bot, table: CommonKnowledge): boolean {
  const { suspicion } = suspicionsOf(bot, table);
  const wolves = table.living.filter((player) => suspicion[player]! >= CERTAIN);
  return wolves.some((player) => beliefsOf(table).suspicion[player]! < CERTAIN);
}

function isLastWolfLeft(table: CommonKnowledge): boolean {
  const buried = beliefsOf(table).suspicion.filter(
    (chance, player) => chance === 1 && !table.living.includes(player),
  );
  return table.hunters - buried.length <= 1;
}

/** In the morning. */
export function speakUp(bot: Bot, table: CommonKnowledge): void {
  if (!isVillager(bot)) return;
  if (isBurden(cardOf(bot, table)) && isLastWolfLeft(table)) return comeOut(bot, table);
  if (!bot.secrets.some(isForTheTable)) return;
  if (bot.talksFreely || cardOf(bot, table).firstNightOnly || hasFoundWolf(bot, table)) comeOut(bot, table);
}

/** A suspect's defense. False when it has no power to claim, or the table has heard the claim and still suspects it. */
export function claimPower(bot: Bot, table: CommonKnowledge): boolean {
  const { id, identity } = bot.view;
  const isNews = table.said.findLast(({ players }) => players.includes(id))?.kind !== 'card';
  const able = isNews && isVillager(bot) && (hasPower(cardOf(bot, table)) || identity?.gained.length !== 0);
  if (able) comeOut(bot, table);
  return able;
}

/** Whom a pick is meant for. */
type Aim = 'enemy' | 'suspect' | 'stranger' | 'likelyVictim' | 'partner' | 'anyone';

/** By a choice's id, the aim of its first pick and of those after it. Any other goes to `anyone`. */
const AIMS: Partial<Record<string, readonly Aim[]>> = {
  kill: ['enemy'],
  bitten: ['enemy'],
  check: ['stranger'],
  exposed: ['stranger'],
  'half-exposed': ['stranger'],
  guard: ['likelyVictim'],
  save: ['likelyVictim'],
  shielded: ['likelyVictim'],
  divert: ['suspect'],
  trade: ['likelyVictim', 'suspect'],
  bound: ['likelyVictim', 'suspect'],
  companion: ['partner'],
};

/** Slips of the tongue, and going against a vote that the bot went along with. */
const NEVER_TAKEN = ['mention', 'forgot', 'overturn', 'volunteer'];
/** A living villager attacks no one who is less likely than this to be a wolf. */
const WORTH_A_SHOT = 1 / 3;
const STRANGERS_WORTH = 20;
const CLEARED_WORTH = 2;

/** How much a bot wants a player as its next pick. At 0 it would rather pass. */
export type Rating = (player: PlayerId) => number;

function worthToWolves({ suspicion, cards }: Beliefs, player: PlayerId): number {
  const card = cards[player];
  if (suspicion[player] === 1) return 1;
  return STRANGERS_WORTH + (suspicion[player]! <= 0 ? CLEARED_WORTH : 0) + (card ? threatOf(card) : 0);
}

function suspectRating(bot: Bot, table: CommonKnowledge, least: number): Rating {
  const { suspicion } = suspicionsOf(bot, table);
  return (player) => (bot.friends.has(player) || suspicion[player]! < least ? 0 : suspicion[player]!);
}

function anyoneRating({ friends, picked }: Bot): Rating {
  return (player) => (friends.has(player) ? 0 : 2 - Number(picked.includes(player)));
}

function enemyRating(bot: Bot, table: CommonKnowledge): Rating {
  const { id, identity } = bot.view;
  const alive = table.living.includes(id);
  if (isVillager(bot)) return suspectRating(bot, table, alive ? WORTH_A_SHOT : 0);
  const beliefs = beliefsOf(table, bot.secrets);
  if (identity?.team === 'neutral' && !identity.wolf) {
    // A loner whose card counts for the village preys on wolves.
    const [fresh, huntsWolves] = [anyoneRating(bot), cardOf(bot, table).weight > 0];
    return (player) => fresh(player) * (huntsWolves && beliefs.suspicion[player]! > 0 ? 1.5 : 1);
  }
  // An ally who doesn't know the pack waits for a card to be claimed.
  const waits = alive && identity?.team === 'werewolf' && !identity.wolf;
  return (player) =>
    bot.friends.has(player) || (waits && !beliefs.cards[player]) ? 0 : worthToWolves(beliefs, player);
}

function strangerRating(bot: Bot, table: CommonKnowledge, wantsYardstick: boolean): Rating {
  const { suspicion, cards } = suspicionsOf(bot, table);
  const fresh = anyoneRating(bot);
  if (!isVillager(bot)) return (player) => (cards[player] ? 0.5 : fresh(player));
  return (player) => {
    const chance = suspicion[player]!;
    const isOpen = chance > 0 && chance < 1;
    return isOpen === wantsYardstick ? 0.5 : 1 + fresh(player) + Math.max(0, chance);
  };
}

export function mayTake({ id }: Choice): boolean {
  return !NEVER_TAKEN.includes(id);
}

function aimOf({ id }: Choice, place: number): Aim {
  return AIMS[id]?.[place] ?? AIMS[id]?.at(-1) ?? 'anyone';
}

/** For the pick at this `place` of a choice. */
export function ratingFor(bot: Bot, table: CommonKnowledge, choice: Choice, place: number): Rating {
  switch (aimOf(choice, place)) {
    case 'enemy':
      return enemyRating(bot, table);
    case 'suspect':
      return suspectRating(bot, table, 0);
    case 'stranger':
      // A comparison tells most when the second player's side is known.
      return strangerRating(bot, table, place > 0 && choice.targets?.exact === true);
    case 'likelyVictim': {
      const beliefs = beliefsOf(table, bot.secrets);
      const spared = (player: PlayerId): boolean =>
        choice.once ? beliefs.suspicion[player]! > 0 : player === bot.view.id && !isVillager(bot);
      return (player) => (spared(player) ? 0 : worthToWolves(beliefs, player));
    }
    default:
      return anyoneRating(bot);
  }
}

export function rememberChoice(bot: Bot, choice: Choice, players: readonly PlayerId[]): void {
  bot.picked.push(...players);
  if (aimOf(choice, 0) === 'partner') for (const player of players) bot.friends.add(player);
  if (choice.once) bot.talksFreely = true;
}
