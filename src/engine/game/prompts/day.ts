import { aloud, privately, publicly, type Speech } from '../../messages/message';
import { roleContext, type GameContext } from '../context';
import { holdings, reminders } from '../listeners';
import { news, privateNotes } from '../narration/news';
import { isAway, voters, whyAway } from '../players';
import type { PlayerId } from '../record';
import { beginDusk } from '../stages';
import { accuse, countVotes, eliminationsLeft, holdBallot, spare, voteOut, votesNeeded } from '../votes';
import { livingPick, offerOf } from './offers';
import { tableStep, type Answer, type Offer, type Prompt } from './prompt';

/** The options that every day has. Any other is a day power. */
export const DAY_OPTIONS = ['accuse', 'eliminate', 'spare', 'tally', 'end-day'] as const;
export type DayOption = (typeof DAY_OPTIONS)[number];

type DayOffer = Offer & { id: DayOption };

/** A power that works from the grave is a rule of the table, so it is offered once for all its holders. */
function dayPowers(game: GameContext): Offer[] {
  const offers = new Map<string, Offer>();
  for (const { self, role, power, active } of holdings(game, 'dayChoice')) {
    if (!active || !power.dayChoice || (!power.posthumous && isAway(game, self))) continue;
    const offer = offerOf(roleContext(game, self, role), power.dayChoice);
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

function invitation(game: GameContext): Speech {
  const { round, today } = game.state;
  if (eliminationsLeft(game) === 0) return aloud('day.done');
  if (today.eliminations > 0) return aloud('day.another');
  if (today.verdicts > 0) return aloud('day.floorOpen');
  return aloud(round === 1 ? 'day.firstTalk' : 'day.talk');
}

function discussion(game: GameContext): Prompt {
  const barred = eliminationsLeft(game) > 0 ? null : publicly('barred.voted');
  const pick = livingPick(game, 1, true, (player) => whyAway(game, player));
  const nameOne = (
    id: 'accuse' | 'eliminate',
    icon: string,
    act: (player: PlayerId, given: Answer) => void,
  ): DayOffer => ({
    id,
    label: publicly(`day.${id}`),
    icon,
    barred,
    pick,
    confirmLabel: ({ players: [player] }) =>
      player === undefined ? publicly(`day.${id}`) : publicly(`day.${id}Player`, { player }),
    act: (given) => given.players.forEach((player) => act(player, given)),
  });
  return {
    step: tableStep('day'),
    script: () => ({
      title: publicly('day.title'),
      icon: 'forum',
      say: [...news(game), invitation(game)],
      notes: [...privateNotes(game), ...reminders(game, 'day')],
      passLabel: publicly('day.end'),
    }),
    carriesNews: true,
    offers: [
      nameOne('accuse', 'hand-pointing-right', (player, { accuser = null }) => accuse(game, player, accuser)),
      nameOne('eliminate', 'skull', (player) => voteOut(game, player)),
      endDay(game),
      ...dayPowers(game),
    ],
    pass: () => beginDusk(game),
  };
}

function verdicts(game: GameContext, accused: PlayerId): DayOffer[] {
  const voting = voters(game);
  return [
    { id: 'spare', label: publicly('day.spare'), icon: 'hand-heart', act: () => spare(game, accused) },
    { id: 'eliminate', label: publicly('day.eliminate'), icon: 'skull', act: () => voteOut(game, accused) },
    {
      id: 'tally',
      label: publicly('day.tally'),
      icon: 'hand-back-right',
      countsHands: true,
      pick: livingPick(game, voting.length, false, (player) =>
        voting.includes(player) ? null : privately('barred.noVote', { player }),
      ),
      confirmLabel: (draft) =>
        publicly(countVotes(game, draft).eliminates ? 'day.eliminatePlayer' : 'day.sparePlayer', {
          player: accused,
        }),
      act: (draft) => holdBallot(game, accused, draft),
    },
  ];
}

function defense(game: GameContext, player: PlayerId): Prompt {
  return {
    step: tableStep('defense'),
    script: () => ({
      title: publicly('defense.title', { player }),
      icon: 'gavel',
      say: [...news(game), aloud('defense.speak', { player })],
      sayAfter: aloud('defense.vote', { count: votesNeeded(game) }),
      notes: [...privateNotes(game), ...reminders(game, 'vote')],
      passLabel: publicly('button.confirm'),
    }),
    carriesNews: true,
    offers: [...verdicts(game, player), endDay(game), ...dayPowers(game)],
    demand: publicly('defense.verdictFirst'),
  };
}

export function dayPrompt(game: GameContext): Prompt {
  const { accused } = game.state.today;
  return accused === null ? discussion(game) : defense(game, accused);
}
