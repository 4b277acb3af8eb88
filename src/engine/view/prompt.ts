import { openContext, type GameContext, type GameSnapshot } from '../game/context';
import { answer, chosenOffer, pickingOffers, takenOffer, unfinished } from '../game/drafting';
import type { Fact, FactOf } from '../game/facts';
import { openPrompt, promptId } from '../game/flow';
import type { Game } from '../game/history';
import { reminders, warningsAbout } from '../game/listeners';
import { phraseOf } from '../game/naming';
import { lineOf } from '../game/narration/lines';
import { gestureOf, meaningOf } from '../game/narration/signals';
import { inStory } from '../game/narration/story';
import type { Offer, Prompt } from '../game/prompts/prompt';
import { isPublicStep, mayWeighVotes } from '../game/publicKnowledge';
import { EMPTY_DRAFT, type Draft } from '../game/record';
import { handsIn, standingCounts } from '../game/votes';
import { countVotes, watchedVoters, whySwung } from '../game/weighing';
import { privately, publicly } from '../messages/message';
import { paragraph, phrase } from '../messages/phrase';
import { linesFor, mayKnow, phrasesFor, type Viewer } from './audience';
import { passLabel, whatIsRecorded, whatToTap } from './decision';
import type { GestureView, OptionView, PromptView, TallyView } from './types';

/** The open prompt and the taps on it, as far as a viewer may see them. */
export interface ShownStep {
  prompt: Prompt;
  draft: Draft;
}

/** One card for every secret step, so that the table can't count them or tell them apart. */
export const WITHHELD: PromptView = {
  id: 'withheld',
  kind: 'withheld',
  role: null,
  title: phrase('withheld.title'),
  icon: 'lock',
  progress: null,
  say: [],
  story: [],
  seconds: null,
  sayAfter: null,
  notes: [],
  covered: false,
  dayAhead: [],
  signals: [],
  gestures: [],
  options: [],
  pick: null,
  lastPicked: null,
  tally: null,
  decision: null,
  records: null,
  pretend: false,
  decoy: false,
  confirmLabel: phrase('withheld.show'),
  unfinished: null,
};

/** Null when the viewer may not see the step at all. */
export function stepShownTo(game: Game, viewer: Viewer, prompt: Prompt): ShownStep | null {
  if (viewer === 'moderator') return { prompt, draft: game.draft };
  if (!isPublicStep(prompt.step)) return null;
  const shown = { ...prompt, offers: prompt.offers.filter(({ label }) => mayKnow(viewer, label)) };
  const chosen = chosenOffer(shown, game.draft);
  // The deck decides this, since the count itself would tell whether such a role is alive.
  if ((chosen?.countsHands || standingCounts(game).length > 0) && mayWeighVotes(game)) return null;
  return { prompt: shown, draft: chosen ? game.draft : EMPTY_DRAFT };
}

/** What answering with this draft would record, before anything follows from it. */
function rehearse(game: GameSnapshot, draft: Draft): Fact[] {
  const scratch = openContext(game);
  const prompt = openPrompt(scratch);
  if (prompt) answer(scratch, prompt, draft);
  return scratch.recorded.map(({ fact }) => fact).filter((fact) => fact.kind !== 'answered');
}

function tallyView(game: GameContext, { countsHands, label }: Offer, draft: Draft): TallyView | null {
  if (!countsHands) return null;
  const result = game.state.today.pointing
    ? { votesFor: draft.hands, votesAgainst: 0, eliminates: false, swungBy: [] }
    : countVotes(game, handsIn(game, countsHands.against, draft));
  const { votesFor, votesAgainst, eliminates } = result;
  const why = phrasesFor(game, 'moderator', whySwung(result));
  return {
    target: countsHands.against,
    title: phraseOf(game, label),
    hands: draft.hands,
    maxHands: countsHands.most,
    voters: draft.players,
    watched: watchedVoters(game).map((id) => ({
      id,
      question: phraseOf(game, privately('defense.handUp', { player: id })),
      raised: draft.players.includes(id),
    })),
    votesFor,
    votesAgainst,
    eliminates,
    why: why.length > 0 ? paragraph(why) : null,
  };
}

function optionViews(game: GameSnapshot, { offers }: Prompt, chosen: Offer | undefined): OptionView[] {
  if (offers.length === 1 && offers[0]?.pick) return [];
  return offers
    .filter(({ tile }) => tile === undefined)
    .map((offer) => ({
      id: offer.id,
      label: phraseOf(game, offer.label),
      icon: offer.icon ?? null,
      needsInput: offer.pick !== undefined,
      chosen: offer === chosen,
      barred: offer.barred ? phraseOf(game, offer.barred) : null,
    }));
}

function gestureView(game: GameSnapshot, told: FactOf<'told'>): GestureView {
  const { icon, gesture } = gestureOf(game, told);
  const meaning = paragraph(meaningOf(told).map((sentence) => phraseOf(game, sentence)));
  return { icon, gesture: phraseOf(game, gesture), meaning };
}

export function promptView(
  game: GameContext,
  events: Game['events'],
  viewer: Viewer,
  { prompt, draft }: ShownStep,
): PromptView {
  const { kind } = prompt.step;
  const script = prompt.script();
  const chosen = chosenOffer(prompt, draft);
  const missing = unfinished(game, prompt, draft);
  const roleActs =
    kind === 'nightfall' || prompt.role !== undefined || (chosen?.role !== undefined && !missing);
  const facts = viewer === 'moderator' && roleActs ? rehearse(game, missing ? EMPTY_DRAFT : draft) : [];
  const told = facts.filter((fact) => fact.kind === 'told');
  const effects = facts.filter((fact) => fact.kind !== 'told').map((fact) => lineOf(game, fact));
  // Eliminate without Accuse is a vote all the same.
  const voting = kind === 'day' && chosen?.id === 'eliminate' ? reminders(game, 'vote') : [];
  const warnings =
    chosen?.id === 'eliminate' || chosen?.id === 'most' ? warningsAbout(game, draft.players) : [];
  const cover = viewer !== 'moderator' && script.cover ? { text: [script.cover] } : null;
  const pick = chosen?.countsHands ? undefined : (chosen ?? pickingOffers(prompt, draft)[0])?.pick;
  const confirmLabel =
    chosen?.confirmLabel?.(draft) ?? (takenOffer(prompt, draft) ? publicly('button.next') : script.passLabel);
  const ask = whatToTap(game, prompt, draft);
  const dayAhead = kind === 'dawn' ? [...reminders(game, 'day'), ...reminders(game, 'vote')] : [];
  return {
    id: promptId(game, prompt),
    kind,
    role: prompt.role ?? null,
    title: phraseOf(game, script.title),
    icon: script.icon,
    progress: script.progress ?? null,
    say: phrasesFor(game, viewer, script.say),
    story: phrasesFor(game, viewer, inStory(game, events, script.say)),
    seconds: script.seconds ?? null,
    sayAfter: script.sayAfter ? phraseOf(game, script.sayAfter) : null,
    notes: linesFor(game, viewer, [...script.notes, ...voting, ...warnings, ...effects, cover]),
    covered: cover !== null,
    dayAhead: linesFor(game, viewer, dayAhead),
    signals: told.map(({ player, signal }) => ({ to: player, signal })),
    // At nightfall the notes already say whom to tap.
    gestures: kind === 'nightfall' ? [] : told.map((fact) => gestureView(game, fact)),
    options: optionViews(game, prompt, chosen),
    pick: pick ? { count: pick.count, picked: draft.players.length } : null,
    tally: chosen ? tallyView(game, chosen, draft) : null,
    lastPicked: draft.players.at(-1) ?? null,
    decision: ask && { ask, pass: missing ? null : passLabel(game, prompt, draft, script.passLabel) },
    records: whatIsRecorded(game, prompt, draft),
    pretend: prompt.pretend === true,
    decoy: prompt.decoy === true,
    confirmLabel: phraseOf(game, confirmLabel),
    unfinished: missing && phraseOf(game, missing),
  };
}
