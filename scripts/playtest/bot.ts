import { ROLES, WEREWOLF_ID } from '../../src/data/catalog';
import { play, startGame, type Command, type Game } from '../../src/engine';
import { openContext, type GameContext } from '../../src/engine/game/context';
import { openPrompt, promptId } from '../../src/engine/game/flow';
import { living } from '../../src/engine/game/players';
import type { Offer, Prompt } from '../../src/engine/game/prompts/prompt';
import { inEnglish } from '../../src/engine/messages/render';
import { drawOne, seededRandom, type Random } from '../../src/engine/random';
import { PLAYED_AT } from '../tableSetup';
import { dealt } from './deal';

function dayOffer({ step, offers }: Prompt, random: Random): Offer | undefined {
  const open = (id: string): Offer | undefined => offers.find((offer) => offer.id === id && !offer.barred);
  const power =
    random(6) === 0
      ? drawOne(
          offers.filter((offer) => offer.role),
          random,
        )
      : undefined;
  if (power) return power;
  if (step.kind === 'defense') return open(random(3) === 0 ? 'eliminate' : 'spare');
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

function anyPlayers(context: GameContext, prompt: Prompt, { pick }: Offer, random: Random): number[] {
  const sparesWolves = prompt.step.kind === 'call' && prompt.role?.id === WEREWOLF_ID;
  const players: number[] = [];
  while (pick && players.length < pick.count) {
    const legal = living(
      context,
      ({ id, wolf }) => !(wolf && sparesWolves) && !players.includes(id) && !pick.barred(id, players),
    );
    const player = drawOne(legal, random);
    if (player === undefined) break;
    players.push(player);
  }
  return players;
}

/** The pack attacks a non-wolf, each day eliminates someone, and the rest is left to chance. */
export function botAnswer(game: Game, random: Random): Command {
  const context = openContext(game);
  const prompt = openPrompt(context);
  if (!prompt) throw new Error('the game is not over, yet has no prompt');
  const offer =
    prompt.step.kind === 'day' || prompt.step.kind === 'defense'
      ? dayOffer(prompt, random)
      : anyOffer(prompt, random);
  return {
    type: 'answer',
    promptId: promptId(context, prompt),
    optionId: offer?.id,
    players: offer && anyPlayers(context, prompt, offer, random),
  };
}

/** Something that a moderator might do besides answering. It may be refused. */
export function botMeddling({ state, events }: Game, random: Random): Command {
  const player = random(state.players.length);
  const other = random(state.players.length);
  const quietly = random(2) === 0;
  const roleId = drawOne(ROLES, random)?.id ?? WEREWOLF_ID;
  const name = `Guest ${random(100)}`;
  const commands: Command[] = [
    { type: 'rename', player, name },
    { type: 'changeRole', player, roleId },
    { type: 'swapRoles', player, other },
    { type: 'eliminate', player, quietly },
    { type: 'sendHome', player, quietly },
    { type: 'revive', player },
    { type: 'note', player, text: 'Looks nervous' },
    { type: 'join', seat: { name, roleId, photoId: null, cardCode: null }, after: player },
    { type: 'changeChairs', player, other },
    { type: 'nameAccuser', player },
    { type: 'setPace', doubleUntil: quietly ? null : other },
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
    if (played.refusal) throw new Error(inEnglish(played.refusal));
    game = played.game;
  }
  return game;
}
