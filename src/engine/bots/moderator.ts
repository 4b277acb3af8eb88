// Runs the real engine for a table of bots. Only this file sees the game: like any moderator, it shows each
// player their own part of it, and refuses a pick that the rules forbid.
import { roleOf } from '../../data/catalog';
import type { Role } from '../../data/types';
import type { GameContext } from '../game/context';
import { answer } from '../game/drafting';
import { advance, openPrompt } from '../game/flow';
import { notices } from '../game/listeners';
import { revealedCard } from '../game/narration/news';
import { callNamed } from '../game/night';
import { isKnownOut, playersWhere } from '../game/players';
import type { Choice } from '../game/powers';
import type { DayOption } from '../game/prompts/day';
import type { Offer, PlayerPick, Prompt } from '../game/prompts/prompt';
import { EMPTY_DRAFT, type Draft, type PlayerId } from '../game/record';
import { accusationsIn } from '../game/state';
import { isThreat } from '../game/winning';
import { drawOne, type Random } from '../random';
import { viewAtDeal, witness, witnessesOf } from '../view/player';
import {
  claimPower,
  mayTake,
  newBot,
  ratingFor,
  readSignals,
  rememberChoice,
  speakUp,
  type Bot,
  type Rating,
} from './bot';
import { choicesOf, feedsOnAccusations } from './cards';
import { beliefsOf, group, TRUSTED, type Clue, type CommonKnowledge } from './clues';

export interface BotGame {
  game: GameContext;
  /** By player. */
  bots: Bot[];
  table: CommonKnowledge;
  factsShown: number;
}

export function seatBots(game: GameContext): BotGame {
  const { roles, setup, state } = game;
  // Sorted, since the order of the cards can follow the seats.
  const deck = [...setup.roleIds].sort().map((id) => roleOf(roles, id));
  return {
    game,
    bots: state.players.map(({ id }) => newBot(viewAtDeal(game, id))),
    table: { roles, deck, hunters: deck.filter(isThreat).length, living: state.chairs, said: [], graves: [] },
    factsShown: 0,
  };
}

function showPlayers(played: BotGame): void {
  const { game, bots, table } = played;
  while (played.factsShown < game.recorded.length) {
    const { fact, state } = game.recorded[played.factsShown++]!;
    for (const player of witnessesOf(fact)) {
      witness(bots[player]!.view, fact, state.round);
      readSignals(bots[player]!, table);
    }
  }
}

function graveOf(game: GameContext, player: PlayerId): Clue[] {
  const { roleId, team } = revealedCard(game, player);
  if (roleId) return [{ kind: 'card', players: [player], role: roleOf(game.roles, roleId) }];
  return team ? [group([player], Number(team === 'werewolf' || team === 'vampire'))] : [];
}

function tellOfDeaths({ game, table }: BotGame): void {
  const living = playersWhere(game, (player) => !isKnownOut(game, player));
  if (living.length === table.living.length) return;
  for (const player of table.living) {
    if (!living.includes(player)) table.graves = table.graves.concat(graveOf(game, player));
  }
  table.living = living;
}

function tellOfExposures({ game, table }: BotGame): void {
  for (const { args } of notices(game)) {
    if (args.player !== undefined && args.role !== undefined)
      table.said.push({ kind: 'card', players: [args.player], role: roleOf(game.roles, args.role) });
  }
}

/** One of the best rated, drawn evenly. A bot whose pick is refused points at another. */
function bestAllowed(
  players: readonly PlayerId[],
  rate: Rating,
  isBarred: (player: PlayerId) => unknown,
  random: Random,
): PlayerId | undefined {
  let best: PlayerId[] = [];
  let top = Number.MIN_VALUE;
  for (const player of players) {
    const rating = rate(player);
    if (rating > top) best = [];
    if (rating >= top) best.push(player);
    top = Math.max(top, rating);
  }
  const rest = (): PlayerId[] => players.filter((player) => rate(player) < top);
  if (best.length === 0) return undefined;
  while (best.length > 0) {
    const [player] = best.splice(random(best.length), 1);
    if (!isBarred(player!)) return player;
  }
  return bestAllowed(rest(), rate, isBarred, random);
}

/** Those who choose together follow the keenest, unless one of them refuses. */
function agreed(ratings: readonly Rating[]): Rating {
  return (player) => {
    let keenest = 0;
    for (const rate of ratings) {
      const rating = rate(player);
      if (rating <= 0) return 0;
      keenest = Math.max(keenest, rating);
    }
    return keenest;
  };
}

function picksOf(
  choosers: readonly Bot[],
  table: CommonKnowledge,
  choice: Choice,
  pick: PlayerPick,
  random: Random,
): PlayerId[] {
  const players: PlayerId[] = [];
  while (players.length < pick.count) {
    const rate = agreed(choosers.map((bot) => ratingFor(bot, table, choice, players.length)));
    const isBarred = (player: PlayerId): unknown => players.includes(player) || pick.barred(player, players);
    const player = bestAllowed(table.living, rate, isBarred, random);
    if (player === undefined) return pick.exact ? [] : players;
    players.push(player);
  }
  return players;
}

/** The draft that takes an offer, or null when the choosers would rather not. */
function takeUp(
  choosers: readonly Bot[],
  table: CommonKnowledge,
  { id, pick, barred }: Offer,
  choice: Choice | undefined,
  random: Random,
): Draft | null {
  if (barred || !choice || !mayTake(choice)) return null;
  const players = pick ? picksOf(choosers, table, choice, pick, random) : [];
  if (pick && players.length === 0) return null;
  for (const bot of choosers) rememberChoice(bot, choice, players);
  return { optionId: id, players, hands: 0 };
}

function askRole({ game, bots, table }: BotGame, prompt: Prompt, role: Role, random: Random): Draft {
  const { step, awake = [], offers, decoy } = prompt;
  const together = step.kind === 'call' && callNamed(game.rulebook, role, step.name)?.together;
  const choosers = (together ? awake : [step.chooser ?? 0]).map((player) => bots[player]!);
  if (together) for (const bot of choosers) for (const player of awake) bot.friends.add(player);
  if (decoy || offers.length === 0) return EMPTY_DRAFT;
  // A side or a direction is a toss-up. Of other choices, the first that has a target is taken.
  for (const offer of offers.some(({ pick }) => pick) ? offers : [drawOne(offers, random)!]) {
    const choice = choicesOf(role).find(({ id }) => id === offer.id);
    const draft = takeUp(choosers, table, offer, choice, random);
    if (draft) return draft;
  }
  return EMPTY_DRAFT;
}

function dayAnswer(optionId: DayOption, ...players: PlayerId[]): Draft {
  return { optionId, players, hands: 0 };
}

/** The likeliest wolf, by what the table knows, who has no power to claim. */
function findSuspect({ bots, table }: BotGame, pick: PlayerPick, random: Random): PlayerId | undefined {
  for (;;) {
    const { suspicion } = beliefsOf(table);
    const rate = (player: PlayerId): number => suspicion[player]! - TRUSTED + 1;
    const suspect = bestAllowed(table.living, rate, (player) => pick.barred(player, []), random);
    if (suspect === undefined || suspicion[suspect] === TRUSTED || !claimPower(bots[suspect]!, table))
      return suspect;
  }
}

/** Whoever has bitten a player sees to it that a suspect is accused twice. */
function needsSecondAccusation({ game, table }: BotGame): boolean {
  return accusationsIn(game.state).length === 1 && table.deck.some(feedsOnAccusations);
}

function discuss(played: BotGame, { offers }: Prompt, random: Random): Draft {
  const { game, bots, table } = played;
  for (const player of table.living) speakUp(bots[player]!, table);
  for (const offer of offers) {
    const holder = offer.role && bots[offer.label.args.actor ?? -1];
    const choice = offer.role && game.rulebook.powersOf(offer.role).find((it) => it.dayChoice)?.dayChoice;
    const draft = holder && takeUp([holder], table, offer, choice, random);
    if (draft) return draft;
  }
  const vote = offers.find(({ id, barred }) => id === 'eliminate' && !barred)?.pick;
  if (!vote) return dayAnswer('end-day');
  const accusations = accusationsIn(game.state);
  if (needsSecondAccusation(played) && !vote.barred(accusations[0]!, []))
    return dayAnswer('accuse', accusations[0]!);
  const suspect = findSuspect(played, vote, random);
  if (suspect === undefined) return dayAnswer('end-day');
  const opens = accusations.length === 0 && table.deck.some(feedsOnAccusations);
  return dayAnswer(opens ? 'accuse' : 'eliminate', suspect);
}

function draftFor(played: BotGame, prompt: Prompt, random: Random): Draft {
  const { step, role } = prompt;
  if (step.kind !== 'call') tellOfDeaths(played);
  if (step.kind === 'dawn') tellOfExposures(played);
  if (step.kind === 'day') return discuss(played, prompt, random);
  if (step.kind === 'defense') return dayAnswer(needsSecondAccusation(played) ? 'spare' : 'eliminate');
  return role ? askRole(played, prompt, role, random) : EMPTY_DRAFT;
}

/** Has the bots answer the open prompt, and gives their answer. */
export function playStep(played: BotGame, random: Random): Draft {
  const { game } = played;
  const prompt = openPrompt(game);
  if (!prompt) throw new Error('The game has no prompt to answer');
  // Players are shown a call's signal before they choose.
  if (prompt.step.kind === 'call') {
    prompt.open?.();
    prompt.open = undefined;
    showPlayers(played);
  }
  const draft = draftFor(played, prompt, random);
  answer(game, prompt, draft);
  advance(game);
  showPlayers(played);
  return draft;
}
