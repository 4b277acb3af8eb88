// How taps build up an answer to the open prompt.
import { counted } from '../wording';
import type { Table } from './powers';
import { hasTarget } from './prompts/offers';
import type { Offer, Prompt, SeatPick } from './prompts/prompt';
import { EMPTY_DRAFT, type Draft } from './record';
import { voters } from './seats';

/** By day a tile opens its player, so an option has to be chosen before any pick. */
function picksFreely({ kind }: Prompt): boolean {
  return kind !== 'day' && kind !== 'defense';
}

/** The offers that a tap on a tile could go to. */
export function pickingOffers(prompt: Prompt, { optionId }: Draft): (Offer & { pick: SeatPick })[] {
  return prompt.offers.filter(
    (offer): offer is Offer & { pick: SeatPick } =>
      offer.pick !== undefined &&
      offer.pick.count > 0 &&
      !offer.barred &&
      (optionId === null ? picksFreely(prompt) : offer.id === optionId),
  );
}

/** The option that was chosen, or else the first that fits the first pick. */
export function chosenOffer(prompt: Prompt, draft: Draft): Offer | undefined {
  if (draft.optionId !== null) return prompt.offers.find((offer) => offer.id === draft.optionId);
  const [first] = draft.seats;
  return first === undefined
    ? undefined
    : pickingOffers(prompt, draft).find(({ pick }) => !pick.barred(first, []));
}

/** The picks that stay when one more is made: a full pick gives up its last. */
function kept(pick: SeatPick, draft: Draft): number[] {
  return draft.seats.slice(0, pick.count - 1);
}

function legalPart(pick: SeatPick | undefined, seats: readonly number[]): number[] {
  const picked: number[] = [];
  for (const seat of seats) {
    if (pick && picked.length < pick.count && !picked.includes(seat) && !pick.barred(seat, picked))
      picked.push(seat);
  }
  return picked;
}

/** The draft after a tap on a seat, or why that seat can't be picked. */
export function tapSeat(prompt: Prompt, draft: Draft, seat: number): Draft | string {
  if (draft.seats.includes(seat)) {
    const rest = draft.seats.filter((other) => other !== seat);
    return { ...draft, seats: legalPart(chosenOffer(prompt, draft)?.pick, rest) };
  }
  let refusal = 'Nobody needs picking now.';
  for (const { pick, countsHands } of pickingOffers(prompt, draft)) {
    const barred = pick.barred(seat, kept(pick, draft));
    if (barred) {
      refusal = barred;
      continue;
    }
    const seats = [...kept(pick, draft), seat];
    return { ...draft, seats, hands: countsHands ? Math.max(draft.hands, seats.length) : 0 };
  }
  return refusal;
}

export function chooseOption(prompt: Prompt, draft: Draft, optionId: string | null): Draft | string {
  if (optionId === null) return EMPTY_DRAFT;
  const offer = prompt.offers.find(({ id }) => id === optionId);
  if (!offer) return 'That choice is not open now.';
  if (optionId === draft.optionId) return draft;
  return (
    offer.barred ?? {
      optionId,
      seats: picksFreely(prompt) ? legalPart(offer.pick, draft.seats) : [],
      hands: 0,
    }
  );
}

export function countHands(table: Table, prompt: Prompt, draft: Draft, hands: number): Draft | string {
  if (!chosenOffer(prompt, draft)?.countsHands) return 'No vote is being counted.';
  const most = voters(table).length;
  if (!Number.isInteger(hands) || hands < 0 || hands > most) return `Count from 0 to ${most} hands.`;
  return { ...draft, hands, seats: draft.seats.slice(0, hands) };
}

/** Why the draft is not an answer yet, or null. */
export function unfinished(table: Table, prompt: Prompt, draft: Draft): string | null {
  const offer = chosenOffer(prompt, draft);
  if (!offer) return prompt.demand ?? null;
  const { pick } = offer;
  if (!pick || offer.countsHands) return null;
  if (draft.seats.length === 0) return picksFreely(prompt) ? (prompt.demand ?? null) : 'Tap a player.';
  const short = pick.exact && hasTarget(table, pick, draft.seats);
  return short ? `Pick ${counted(pick.count - draft.seats.length, 'more player')}.` : null;
}

/** The offer that the draft takes; undefined when it passes. */
export function takenOffer(prompt: Prompt, draft: Draft): Offer | undefined {
  const offer = chosenOffer(prompt, draft);
  return offer?.pick && !offer.countsHands && draft.seats.length === 0 ? undefined : offer;
}

export function answer(table: Table, prompt: Prompt, draft: Draft): void {
  const offer = takenOffer(prompt, draft);
  const { steps, text, role, kind, awake = [] } = prompt;
  table.record({
    kind: 'answered',
    steps,
    awake: kind === 'call' ? awake : [],
    heard: prompt.carriesNews === true,
    ...(text && role && { text, roleId: role.id }),
  });
  prompt.open?.();
  if (offer) offer.act(draft.seats, draft.hands);
  else prompt.pass?.();
}
