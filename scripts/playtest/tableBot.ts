// The rest of what happens at a real table, beside the plain answers of `bot.ts`.
import type { Command, Game, PlayerId } from '../../src/engine';
import { promptId } from '../../src/engine/game/flow';
import type { Offer, Prompt } from '../../src/engine/game/prompts/prompt';
import { drawOne, shuffled, type Random } from '../../src/engine/random';
import { botAnswer } from './bot';

/** One table in this many picks and votes for nobody in these rounds, so that games stall. */
const TABLES_PER_LULL = 9;
const LULL = [2, 3, 4];

function somePlayers({ state }: Game, { pick }: Offer, count: number, random: Random): PlayerId[] {
  const legal = state.chairs.filter((id) => pick && !pick.barred(id, []));
  return shuffled(legal, random).slice(0, Math.min(count, pick?.count ?? 0));
}

/** Named or not, the hands are near enough to a tie for one hidden vote to matter. */
function counting(game: Game, id: string, offer: Offer, random: Random): Command[] {
  const most = offer.countsHands?.most ?? 0;
  const near = game.state.today.pointing ? 2 : Math.floor(most / 2);
  const hands = Math.max(0, Math.min(most, near - 1 + random(4)));
  const answer = { type: 'answer', promptId: id, optionId: offer.id } as const;
  if (random(4) > 0) return [{ ...answer, players: somePlayers(game, offer, hands, random) }];
  return [{ ...answer, type: 'chooseOption' }, { type: 'countHands', promptId: id, hands }, answer];
}

/** The taps that answer the open prompt, with every way of voting among them. */
export function tableAnswer(game: Game, prompt: Prompt, random: Random): Command[] {
  const { state, setup } = game;
  const id = promptId(game, prompt);
  const open = prompt.offers.filter(({ barred }) => !barred);
  const offered = (wanted: string): Offer | undefined => open.find((offer) => offer.id === wanted);
  const answer = (optionId?: string, players?: PlayerId[]): Command[] => [
    { type: 'answer', promptId: id, optionId, players },
  ];
  if (offered('draw') && random(4) === 0) return answer('draw');
  if (setup.seed % TABLES_PER_LULL === 0 && LULL.includes(state.round) && !prompt.demand) return answer();

  const tally = drawOne(
    open.filter(({ countsHands }) => countsHands),
    random,
  );
  const most = offered('most');
  if (most && tally && random(10) === 0)
    return answer('most', somePlayers(game, most, 1 + random(2), random));
  if (most && !prompt.demand && random(3) === 0) return answer();
  if (tally && (most || random(3) > 0)) return counting(game, id, tally, random);
  if (most) return answer('end-day');
  return offered('point') && random(2) === 0 ? answer('point') : [botAnswer(game, random)];
}
