import { counted } from '../../wording';
import { holdings, reminders } from '../listeners';
import { who, whoAll } from '../phrases';
import type { Table } from '../powers';
import { absentees, whyAway } from '../seats';
import { beginDusk } from '../stages';
import { holderKey } from '../state';
import { accuse, countVotes, eliminationsLeft, spare, voteOut, votesNeeded, watchedVoters } from '../votes';
import { offerOf, livingPick } from './offers';
import type { Offer, Prompt } from './prompt';

/** A power that works from the grave is a rule of the table, so it is offered once for all its holders. */
function dayPowers(table: Table): Offer[] {
  const offers = new Map<string, Offer>();
  for (const { self, role, power, active } of holdings(table, 'dayChoice')) {
    if (!active || !power.dayChoice || (!power.posthumous && absentees(table).includes(self))) continue;
    const offer = offerOf({ table, self, role }, power.dayChoice);
    const id = power.posthumous ? role.id : holderKey(role.id, self);
    const label = power.posthumous ? offer.label : `${who(self)}: ${offer.label}`;
    if (!offer.barred)
      offers.set(id, { ...offer, id, label, role, icon: role.icon, confirmLabel: () => 'Confirm' });
  }
  return [...offers.values()];
}

function endDay(table: Table): Offer {
  return {
    id: 'end-day',
    label: 'End day',
    icon: 'weather-night',
    confirmLabel: () => 'End day',
    act: () => beginDusk(table),
  };
}

function nameOne(
  table: Table,
  id: string,
  label: string,
  icon: string,
  act: (table: Table, seat: number) => void,
): Offer {
  return {
    id,
    label,
    icon,
    barred: eliminationsLeft(table) > 0 ? null : 'The village has had its vote today.',
    pick: livingPick(table, 1, true, (seat) => whyAway(table, seat)),
    confirmLabel: (seats) => `${label} ${whoAll(seats)}`.trim(),
    act: (seats) => seats.forEach((seat) => act(table, seat)),
  };
}

function invitation(table: Table): string {
  const { round, today } = table.state;
  if (eliminationsLeft(table) === 0) return 'The village has spoken, and the day is done.';
  if (today.eliminations > 0) return 'The village may vote out another player today.';
  if (today.verdicts > 0) return 'The floor is open again.';
  return round === 1
    ? 'Talk it over; the dead stay silent. To accuse someone, point and say so. If another player agrees, we vote.'
    : 'Talk it over. Whom do you accuse today?';
}

function discussion(table: Table): Prompt {
  const { news, asides } = table.state;
  return {
    kind: 'day',
    steps: [],
    title: 'Discussion',
    icon: 'forum',
    say: [...news, invitation(table)],
    notes: [...asides, ...reminders(table, 'day')],
    carriesNews: true,
    offers: [
      nameOne(table, 'accuse', 'Accuse', 'hand-pointing-right', accuse),
      nameOne(table, 'eliminate', 'Eliminate', 'skull', voteOut),
      endDay(table),
      ...dayPowers(table),
    ],
    passLabel: 'End day',
    pass: () => beginDusk(table),
  };
}

function tally(table: Table, accused: number): Offer {
  const watched = watchedVoters(table);
  return {
    id: 'tally',
    label: 'Count votes',
    icon: 'hand-back-right',
    countsHands: true,
    pick: livingPick(table, watched.length, false, (seat) =>
      watched.includes(seat) ? null : `${who(seat)}’s hand counts like any other.`,
    ),
    confirmLabel: (raised, hands) =>
      `${countVotes(table, hands, raised).eliminates ? 'Eliminate' : 'Spare'} ${who(accused)}`,
    act(raised, hands) {
      const { votesFor, votesAgainst, eliminates } = countVotes(table, hands, raised);
      const text = `The vote on ${who(accused)} was ${votesFor} to ${votesAgainst}.`;
      table.record({ kind: 'remark', seat: null, text, icon: 'hand-back-right' });
      (eliminates ? voteOut : spare)(table, accused);
    },
  };
}

function defense(table: Table, accused: number): Prompt {
  const { news, asides } = table.state;
  return {
    kind: 'defense',
    steps: [],
    title: `${who(accused)} is accused`,
    icon: 'gavel',
    say: [...news, `${who(accused)}, make your defense.`],
    sayAfter: `Hands up to eliminate. It takes ${counted(votesNeeded(table), 'vote')}.`,
    notes: [...asides, ...reminders(table, 'vote')],
    carriesNews: true,
    offers: [
      { id: 'spare', label: 'Spare', icon: 'hand-heart', act: () => spare(table, accused) },
      { id: 'eliminate', label: 'Eliminate', icon: 'skull', act: () => voteOut(table, accused) },
      tally(table, accused),
      endDay(table),
      ...dayPowers(table),
    ],
    demand: 'Give the verdict first.',
    passLabel: 'Confirm',
  };
}

export function dayPrompt(table: Table): Prompt {
  const { accused } = table.state.today;
  return accused === null ? discussion(table) : defense(table, accused);
}
