import { ROLES, WEREWOLF_ID } from '../../src/data/catalog';
import { play, startGame, type Command, type Game } from '../../src/engine';
import { openPrompt, promptId } from '../../src/engine/game/flow';
import type { Table } from '../../src/engine/game/powers';
import type { Offer, Prompt } from '../../src/engine/game/prompts/prompt';
import { living } from '../../src/engine/game/seats';
import { openTable } from '../../src/engine/game/table';
import { drawOne, seededRandom, type Random } from '../../src/engine/random';
import { PLAYED_AT } from '../tableSetup';
import { dealt } from './deal';

function dayOffer({ kind, offers }: Prompt, random: Random): Offer | undefined {
  const open = (id: string): Offer | undefined => offers.find((offer) => offer.id === id && !offer.barred);
  const power =
    random(6) === 0
      ? drawOne(
          offers.filter((offer) => offer.role),
          random,
        )
      : undefined;
  if (power) return power;
  if (kind === 'defense') return open(random(3) === 0 ? 'eliminate' : 'spare');
  return open(random(3) === 0 ? 'eliminate' : 'accuse');
}

function anyOffer(prompt: Prompt, random: Random): Offer | undefined {
  const mayPass = !prompt.demand && prompt.role?.id !== WEREWOLF_ID;
  return mayPass && random(5) === 0
    ? undefined
    : drawOne(
        prompt.offers.filter((offer) => !offer.barred),
        random,
      );
}

function anySeats(table: Table, prompt: Prompt, { pick }: Offer, random: Random): number[] {
  const sparesWolves = prompt.kind === 'call' && prompt.role?.id === WEREWOLF_ID;
  const seats: number[] = [];
  while (pick && seats.length < pick.count) {
    const legal = living(
      table,
      ({ wolf }, seat) => !(wolf && sparesWolves) && !seats.includes(seat) && !pick.barred(seat, seats),
    );
    const seat = drawOne(legal, random);
    if (seat === undefined) break;
    seats.push(seat);
  }
  return seats;
}

/** The pack attacks a non-wolf, each day eliminates someone, and the rest is left to chance. */
export function botAnswer(game: Game, random: Random): Command {
  const table = openTable(game);
  const prompt = openPrompt(table);
  if (!prompt) throw new Error('the game is not over, yet has no prompt');
  const offer =
    prompt.kind === 'day' || prompt.kind === 'defense' ? dayOffer(prompt, random) : anyOffer(prompt, random);
  return {
    type: 'answer',
    promptId: promptId(table, prompt),
    optionId: offer?.id,
    seats: offer && anySeats(table, prompt, offer, random),
  };
}

/** Something that a moderator might do besides answering. It may be refused. */
export function botMeddling({ state, events }: Game, random: Random): Command {
  const seat = random(state.seats.length);
  const quietly = random(2) === 0;
  const commands: Command[] = [
    { type: 'rename', seat, name: `Guest ${random(100)}` },
    { type: 'changeRole', seat, roleId: drawOne(ROLES, random)?.id ?? WEREWOLF_ID },
    { type: 'swapRoles', seat, other: random(state.seats.length) },
    { type: 'eliminate', seat, quietly },
    { type: 'sendHome', seat, quietly },
    { type: 'revive', seat },
    { type: 'note', seat, text: 'Looks nervous' },
    { type: 'dayClockRanOut' },
    { type: 'undo' },
    { type: 'rewind', actionId: drawOne(events.slice(-60), random)?.actionId ?? 0 },
  ];
  return drawOne(commands, random) ?? { type: 'undo' };
}

/** One whole game of this deck, freshly shuffled. */
export function playBotGame({ roleIds, seed }: { roleIds: readonly string[]; seed: number }): Game {
  const random = seededRandom(seed);
  let game = startGame(dealt(roleIds, seed, random));
  while (game.state.stage !== 'over') {
    const played = play(game, botAnswer(game, random), PLAYED_AT);
    if (played.refusal) throw new Error(played.refusal);
    game = played.game;
  }
  return game;
}
