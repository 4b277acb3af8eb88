// How taps build up an answer to the open prompt.
import { privately, publicly, type Message } from '../messages/message';
import type { GameContext } from './context';
import { hasTarget } from './prompts/offers';
import type { Answer, Offer, PlayerPick, Prompt } from './prompts/prompt';
import { EMPTY_DRAFT, type Draft, type PlayerId } from './record';

export function isRefusal(result: Draft | Message): result is Message {
  return 'key' in result;
}

/** By day a tile opens its player, so an option has to be chosen before any pick. */
function picksFreely({ step }: Prompt): boolean {
  return step.kind !== 'day' && step.kind !== 'defense';
}

/** The offers that a tap on a tile could go to. */
export function pickingOffers(prompt: Prompt, { optionId }: Draft): (Offer & { pick: PlayerPick })[] {
  return prompt.offers.filter(
    (offer): offer is Offer & { pick: PlayerPick } =>
      offer.pick !== undefined &&
      offer.pick.count > 0 &&
      !offer.barred &&
      (optionId === null ? picksFreely(prompt) : offer.id === optionId),
  );
}

/** The option that was chosen, or else the first that fits the first pick. */
export function chosenOffer(prompt: Prompt, draft: Draft): Offer | undefined {
  if (draft.optionId !== null) return prompt.offers.find((offer) => offer.id === draft.optionId);
  const [first] = draft.players;
  return first === undefined
    ? undefined
    : pickingOffers(prompt, draft).find(({ pick }) => !pick.barred(first, []));
}

function legalPart(pick: PlayerPick | undefined, players: readonly PlayerId[]): PlayerId[] {
  const picked: PlayerId[] = [];
  for (const id of players) {
    if (pick && picked.length < pick.count && !picked.includes(id) && !pick.barred(id, picked))
      picked.push(id);
  }
  return picked;
}

/** The draft after a tap on a player, or why that player can't be picked. */
export function tapPlayer(prompt: Prompt, draft: Draft, player: PlayerId): Draft | Message {
  const own = draft.optionId === null && prompt.offers.find(({ tile }) => tile === player);
  if (own) return chooseOption(prompt, draft, own.id);
  if (draft.players.includes(player)) {
    const rest = draft.players.filter((other) => other !== player);
    // A hand that is lowered leaves a count by name, but not a bare number.
    const hands = draft.hands === draft.players.length ? rest.length : draft.hands;
    return { ...draft, hands, players: legalPart(chosenOffer(prompt, draft)?.pick, rest) };
  }
  let refusal: Message | null = null;
  for (const { pick, countsHands } of pickingOffers(prompt, draft)) {
    // A full pick gives up its last.
    const kept = draft.players.slice(0, pick.count - 1);
    refusal = pick.barred(player, kept);
    if (refusal) continue;
    const players = [...kept, player];
    return {
      optionId: draft.optionId,
      players,
      hands: countsHands ? Math.max(draft.hands, players.length) : 0,
    };
  }
  return refusal ?? privately('refusal.noPick');
}

export function chooseOption(prompt: Prompt, draft: Draft, optionId: string | null): Draft | Message {
  if (optionId === null) return EMPTY_DRAFT;
  const offer = prompt.offers.find(({ id }) => id === optionId);
  if (!offer) return privately('refusal.noSuchChoice');
  if (optionId === draft.optionId) return draft;
  return (
    offer.barred ?? {
      optionId,
      players: picksFreely(prompt) ? legalPart(offer.pick, draft.players) : [],
      hands: 0,
    }
  );
}

export function countHands(prompt: Prompt, draft: Draft, hands: number): Draft | Message {
  const count = chosenOffer(prompt, draft)?.countsHands?.most;
  if (count === undefined) return privately('refusal.noVote');
  if (!Number.isInteger(hands) || hands < 0 || hands > count) return privately('refusal.hands', { count });
  return { ...draft, hands, players: draft.players.slice(0, hands) };
}

/** The draft after an option and picks that are given all at once. They are refused for the same reasons as taps. */
export function draftAtOnce(
  prompt: Prompt,
  draft: Draft,
  { optionId, players }: Partial<Pick<Draft, 'optionId' | 'players'>>,
): Draft | Message {
  const start = players ? { ...draft, players: [] } : draft;
  let result = optionId === undefined ? start : chooseOption(prompt, start, optionId);
  for (const player of players ?? []) {
    if (isRefusal(result)) break;
    const picks = result.players.length;
    result = tapPlayer(prompt, result, player);
    if (!isRefusal(result) && result.players.length <= picks) return privately('refusal.tooMany');
  }
  return result;
}

/** Why the draft is not an answer yet, or null. */
export function unfinished(game: GameContext, prompt: Prompt, draft: Draft): Message | null {
  const offer = chosenOffer(prompt, draft);
  if (!offer) return prompt.demand ?? null;
  const { pick } = offer;
  if (!pick || offer.countsHands) return null;
  if (draft.players.length === 0)
    return picksFreely(prompt) ? (prompt.demand ?? null) : publicly('pick.tapOne');
  const short = pick.exact && hasTarget(game, pick, draft.players);
  return short ? publicly('pick.more', { count: pick.count - draft.players.length }) : null;
}

/** The offer that the draft takes; undefined when it passes. */
export function takenOffer(prompt: Prompt, draft: Draft): Offer | undefined {
  const offer = chosenOffer(prompt, draft);
  return offer?.pick && !offer.countsHands && draft.players.length === 0 ? undefined : offer;
}

export function answer(game: GameContext, prompt: Prompt, given: Answer): void {
  const offer = takenOffer(prompt, given);
  const { step, awake = [] } = prompt;
  game.record({
    kind: 'answered',
    step: offer?.role ? { ...step, roleId: offer.role.id } : step,
    awake: step.kind === 'call' ? awake : [],
    heard: prompt.carriesNews === true,
  });
  prompt.open?.();
  if (offer) offer.act(given);
  else prompt.pass?.();
}
