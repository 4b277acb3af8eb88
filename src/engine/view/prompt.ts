import { answer, chosenOffer, pickingOffers, takenOffer, unfinished } from '../game/drafting';
import type { Fact } from '../game/facts';
import { openPrompt, promptId } from '../game/flow';
import type { Game } from '../game/history';
import { reminders } from '../game/listeners';
import { withNames } from '../game/phrases';
import type { Table } from '../game/powers';
import type { Offer, Prompt } from '../game/prompts/prompt';
import { EMPTY_DRAFT, type Draft } from '../game/record';
import { seatAt, voters } from '../game/seats';
import { openTable } from '../game/table';
import { countVotes, watchedVoters } from '../game/votes';
import { hasWords, lineView } from './lines';
import type { OptionView, PromptView, TallyView } from './types';

/** What answering with this draft would record, before anything follows from it. */
function rehearse(game: Game, draft: Draft): Fact[] {
  const table = openTable(game);
  const prompt = openPrompt(table);
  if (prompt) answer(table, prompt, draft);
  return table.recorded.map(({ fact }) => fact).filter((fact) => fact.kind !== 'answered');
}

function tallyView(table: Table, { hands, seats }: Draft): TallyView {
  return {
    hands,
    maxHands: voters(table).length,
    watched: watchedVoters(table).map((seat) => ({
      seat,
      question: `Is ${seatAt(table, seat).name}’s hand up?`,
      raised: seats.includes(seat),
    })),
    ...countVotes(table, hands, seats),
  };
}

function optionViews({ state }: Game, prompt: Prompt, chosen: Offer | undefined): OptionView[] {
  if (prompt.offers.length === 1 && prompt.offers[0]?.pick) return [];
  return prompt.offers.map((offer) => ({
    id: offer.id,
    label: withNames(state, offer.label),
    icon: offer.icon ?? null,
    needsInput: offer.pick !== undefined,
    chosen: offer === chosen,
    barred: offer.barred ? withNames(state, offer.barred) : null,
    secret: (offer.role ?? prompt.role) !== undefined,
  }));
}

export function promptView(game: Game, table: Table, prompt: Prompt): PromptView {
  const { state, draft } = game;
  const named = (text: string): string => withNames(state, text);
  const chosen = chosenOffer(prompt, draft);
  const missing = unfinished(table, prompt, draft);
  const facts =
    (prompt.role ?? (chosen?.role && !missing)) ? rehearse(game, missing ? EMPTY_DRAFT : draft) : [];
  const effects = facts.filter(hasWords).filter((fact) => fact.kind !== 'told');
  // Eliminate without Accuse is a vote all the same.
  const voting = prompt.kind === 'day' && chosen?.id === 'eliminate' ? reminders(table, 'vote') : [];
  const pick = chosen?.countsHands ? undefined : (chosen ?? pickingOffers(prompt, draft)[0])?.pick;
  return {
    id: promptId(table, prompt),
    kind: prompt.kind,
    role: prompt.role ?? null,
    title: named(prompt.title),
    icon: prompt.icon,
    progress: prompt.progress ?? null,
    say: prompt.say.map(named),
    sayAfter: prompt.sayAfter ? named(prompt.sayAfter) : null,
    secrets: [...prompt.notes, ...voting, ...effects].map((line) => lineView(game, line)),
    signals: facts.flatMap((fact) =>
      fact.kind === 'told'
        ? { ...fact.signal, gesture: named(fact.signal.gesture), meaning: named(fact.signal.meaning) }
        : [],
    ),
    options: optionViews(game, prompt, chosen),
    pick: pick ? { count: pick.count, picked: draft.seats.length } : null,
    tally: chosen?.countsHands ? tallyView(table, draft) : null,
    pretend: prompt.pretend === true,
    decoy: prompt.decoy === true,
    confirmLabel: named(
      chosen?.confirmLabel?.(draft.seats, draft.hands) ??
        (takenOffer(prompt, draft) ? 'Next' : prompt.passLabel),
    ),
    unfinished: missing,
  };
}
