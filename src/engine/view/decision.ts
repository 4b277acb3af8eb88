// What the moderator has still to tap at a step, and what confirming it would record.
import type { GameContext } from '../game/context';
import { chosenOffer, pickingOffers, takenOffer } from '../game/drafting';
import { phraseOf } from '../game/naming';
import { playerOf, voters } from '../game/players';
import { hasTarget } from '../game/prompts/offers';
import type { Offer, Prompt } from '../game/prompts/prompt';
import type { Draft } from '../game/record';
import { standingCounts } from '../game/votes';
import type { Message } from '../messages/message';
import { phrase, type Phrase } from '../messages/phrase';

function askForPlayers({ id, label }: Offer, count: number, picked: number): Phrase {
  if (picked > 0) return phrase('board.ask.more', { count: count - picked });
  if (id === 'accuse') return phrase('board.ask.accused');
  if (label.key === 'choice.attack') return phrase('board.ask.victims', { count });
  return phrase('board.ask.players', { count });
}

/** While everyone points: whether those who are not yet counted could change the result. */
function mayBeOvertaken(game: GameContext): boolean {
  const { pointing } = game.state.today;
  if (!pointing) return false;
  const counts = standingCounts(game).map(({ hands }) => hands);
  const uncounted = counts.reduce((left, hands) => left - hands, voters(game).length);
  return (
    counts.length === 0 || (counts.length !== pointing.runoff.length && uncounted >= Math.max(...counts))
  );
}

/** The label of answering all the same. */
export function passLabel(game: GameContext, prompt: Prompt, draft: Draft, usual: Message): Phrase {
  const own = chosenOffer(prompt, draft)?.confirmLabel?.(draft);
  if (draft.players.length > 0) return own ? phraseOf(game, own) : phrase('board.noMore');
  return prompt.role ? phraseOf(game, usual) : phrase('pointing.close');
}

/** Null when answering as things stand would pass up no choice. */
export function whatToTap(game: GameContext, prompt: Prompt, draft: Draft): Phrase | null {
  const chosen = chosenOffer(prompt, draft);
  if (chosen?.countsHands) return draft.hands === 0 ? phrase('board.ask.hands') : null;
  if (!chosen && !prompt.role && mayBeOvertaken(game)) return phrase('board.ask.players', { count: 1 });
  const offer = chosen ?? pickingOffers(prompt, draft)[0];
  if (!offer)
    return prompt.role && prompt.offers.some(({ barred }) => !barred) ? phrase('board.ask.choose') : null;
  const picked = draft.players.length;
  // One player has the most votes, unless there is a tie.
  const count = offer.id === 'most' ? 1 : (offer.pick?.count ?? 0);
  const open = offer.pick && picked < count && hasTarget(game, offer.pick, draft.players);
  return open ? askForPlayers(offer, count, picked) : null;
}

export function whatIsRecorded(game: GameContext, prompt: Prompt, draft: Draft): Phrase | null {
  const offer = takenOffer(prompt, draft);
  if (!offer || !prompt.role) return null;
  if (prompt.decoy) return phrase('board.records.nothing');
  const choice = phraseOf(game, offer.label);
  const names = draft.players.map((id) => playerOf(game, id).name);
  return names.length > 0 ? phrase('board.records.players', { choice, names }) : choice;
}
