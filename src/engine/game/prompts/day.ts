import { aloud, publicly, type Message, type Speech } from '../../messages/message';
import { roleContext, type GameContext } from '../context';
import { holdings, reminders, warningsAbout } from '../listeners';
import { news, privateNotes } from '../narration/news';
import { paceBonus } from '../pace';
import { isAway, voters, whyAway } from '../players';
import { mayBeBitten } from '../publicKnowledge';
import type { PlayerId } from '../record';
import { beginDusk } from '../stages';
import {
  accuse,
  eliminationsLeft,
  handsIn,
  holdBallot,
  isVoteOwed,
  spare,
  voteOut,
  votesNeeded,
} from '../votes';
import { countVotes } from '../weighing';
import { endInDraw, isStalled } from '../winning';
import { livingPick, offerOf } from './offers';
import { pointingPrompt, voterPick } from './pointing';
import { tableStep, type Offer, type Prompt } from './prompt';

/** The day's own options. Any other is a day power. */
export const DAY_OPTIONS = [
  'accuse',
  'eliminate',
  'spare',
  'tally',
  'point',
  'most',
  'draw',
  'end-day',
] as const;
export type DayOption = (typeof DAY_OPTIONS)[number];

type DayOffer = Offer & { id: DayOption };

/** A power that works from the grave is a rule of the table, so it is offered once for all its holders. */
function dayPowers(game: GameContext): Offer[] {
  const offers = new Map<string, Offer>();
  for (const { self, role, power, active } of holdings(game, 'dayChoice')) {
    if (!active || !power.dayChoice || (!power.posthumous && isAway(game, self))) continue;
    const offer = offerOf({ ...roleContext(game, self, role), setOffBy: null }, power.dayChoice);
    const id = power.posthumous ? role.id : `${role.id}@${self}`;
    if (!offer.barred)
      offers.set(id, { ...offer, id, role, icon: role.icon, confirmLabel: () => publicly('button.confirm') });
  }
  return [...offers.values()];
}

function endDay(game: GameContext): DayOffer {
  const label = publicly('day.end');
  return {
    id: 'end-day',
    label,
    icon: 'weather-night',
    confirmLabel: () => label,
    act: () => beginDusk(game),
  };
}

function everyonePoints({ setup }: GameContext): boolean {
  return setup.rules.voting === 'plurality';
}

function whyNoVote(game: GameContext): Message | null {
  return eliminationsLeft(game) > 0 ? null : publicly('barred.voted');
}

function point(game: GameContext): DayOffer {
  return {
    id: 'point',
    label: publicly('pointing.title'),
    icon: 'gesture-tap',
    barred: whyNoVote(game),
    act: () => game.record({ kind: 'pointing', runoff: [] }),
  };
}

function draw(game: GameContext): DayOffer {
  const label = publicly('day.draw');
  return { id: 'draw', label, icon: 'handshake', confirmLabel: () => label, act: () => endInDraw(game) };
}

function invitation(game: GameContext): Speech[] {
  const { round, today } = game.state;
  if (eliminationsLeft(game) === 0) return [aloud('day.done')];
  if (today.verdicts > 0 && isVoteOwed(game)) return [aloud('day.voteOwed')];
  if (today.eliminations > 0) return [aloud('day.another')];
  if (today.verdicts > 0) return [aloud('day.floorOpen')];
  const usual = round === 1 ? 'day.firstTalk' : 'day.talk';
  return [
    aloud(everyonePoints(game) ? 'day.talkThenPoint' : usual),
    ...(paceBonus(game) ? [aloud('day.extraVote')] : []),
  ];
}

function discussion(game: GameContext): Prompt {
  const barred = whyNoVote(game);
  const stalled = isStalled(game);
  const pick = livingPick(game, 1, true, (player) => whyAway(game, player));
  const nameOne = (id: 'accuse' | 'eliminate', icon: string, act: typeof accuse): DayOffer => ({
    id,
    label: publicly(`day.${id}`),
    icon,
    barred,
    pick,
    confirmLabel: ({ players: [player] }) =>
      player === undefined ? publicly(`day.${id}`) : publicly(`day.${id}Player`, { player }),
    act: (given) => given.players.forEach((player) => act(game, player)),
  });
  return {
    step: tableStep('day'),
    script: () => ({
      title: publicly('day.title'),
      icon: 'forum',
      say: [...news(game), ...invitation(game), ...(stalled ? [aloud('day.stalled')] : [])],
      notes: [...privateNotes(game), ...reminders(game, 'day')],
      ...(mayBeBitten(game) && !barred && { cover: publicly('day.recordAccusations') }),
      passLabel: publicly('day.end'),
    }),
    carriesNews: true,
    offers: [
      nameOne('accuse', 'hand-pointing-right', accuse),
      nameOne('eliminate', 'skull', voteOut),
      ...(everyonePoints(game) ? [point(game)] : []),
      ...(stalled ? [draw(game)] : []),
      endDay(game),
      ...dayPowers(game),
    ],
    pass: () => beginDusk(game),
  };
}

function tally(game: GameContext, player: PlayerId): DayOffer {
  const voting = voters(game);
  return {
    id: 'tally',
    label: publicly('day.tally'),
    icon: 'hand-back-right',
    countsHands: { against: player, most: voting.length },
    pick: voterPick(game, voting),
    confirmLabel(draft) {
      const { eliminates } = countVotes(game, handsIn(game, player, draft));
      return publicly(eliminates ? 'day.eliminatePlayer' : 'day.sparePlayer', { player });
    },
    act: (draft) => holdBallot(game, handsIn(game, player, draft)),
  };
}

function verdicts(game: GameContext, accused: PlayerId): DayOffer[] {
  return [
    { id: 'spare', label: publicly('day.spare'), icon: 'hand-heart', act: () => spare(game, accused) },
    { id: 'eliminate', label: publicly('day.eliminate'), icon: 'skull', act: () => voteOut(game, accused) },
    everyonePoints(game) ? point(game) : tally(game, accused),
  ];
}

function defense(game: GameContext, player: PlayerId): Prompt {
  return {
    step: tableStep('defense'),
    script: () => ({
      title: publicly('defense.title', { player }),
      icon: 'gavel',
      say: [...news(game), aloud('defense.speak', { player })],
      ...(!everyonePoints(game) && { sayAfter: aloud('defense.vote', { count: votesNeeded(game) }) }),
      notes: [...privateNotes(game), ...reminders(game, 'vote'), ...warningsAbout(game, [player])],
      passLabel: publicly('button.confirm'),
    }),
    carriesNews: true,
    offers: [...verdicts(game, player), endDay(game), ...dayPowers(game)],
    demand: publicly('defense.verdictFirst'),
  };
}

export function dayPrompt(game: GameContext): Prompt {
  const { accused, pointing } = game.state.today;
  if (pointing) return pointingPrompt(game, pointing, endDay(game));
  return accused === null ? discussion(game) : defense(game, accused);
}
