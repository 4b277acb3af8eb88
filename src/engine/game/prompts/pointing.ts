// The vote in which everyone points at once.
import { aloud, publicly, type Message } from '../../messages/message';
import type { GameContext } from '../context';
import type { Hands } from '../facts';
import { reminders, warningsAbout } from '../listeners';
import { news, privateNotes } from '../narration/news';
import { inSeatOrder, voters, whyAway } from '../players';
import type { PlayerId } from '../record';
import type { Pointing } from '../state';
import { explainSwing, handsIn, spare, standingCounts, voteOut } from '../votes';
import { countPointing, whySwung } from '../weighing';
import { livingPick } from './offers';
import { tableStep, type Offer, type PlayerPick, type Prompt } from './prompt';

/** A pick among those who have a vote, and have not given it to someone else. */
export function voterPick(
  game: GameContext,
  voting: readonly PlayerId[],
  given: readonly Hands[] = [],
): PlayerPick {
  return livingPick(game, voting.length, false, (player) => {
    if (!voting.includes(player)) return publicly('barred.noVote', { player });
    const other = given.find((count) => count.voters.includes(player));
    return other ? publicly('barred.pointsElsewhere', { player, target: other.accused }) : null;
  });
}

function resultLabel({ runoff }: Pointing, [player, ...tied]: readonly PlayerId[]): Message {
  if (player === undefined) return publicly('pointing.close');
  if (tied.length === 0) return publicly('day.eliminatePlayer', { player });
  return publicly(runoff.length === 0 ? 'pointing.holdRunoff' : 'pointing.spareTied');
}

function decide(game: GameContext, { runoff }: Pointing, most: PlayerId[]): void {
  if (most.length > 1 && runoff.length === 0) return game.record({ kind: 'pointing', runoff: most });
  for (const player of most) (most.length === 1 ? voteOut : spare)(game, player);
}

/** For each player, a count of those who point at them. */
function tallies(game: GameContext, candidates: PlayerPick, counts: readonly Hands[]): Offer[] {
  const voting = voters(game);
  return game.state.chairs.map((player) => {
    const others = counts.filter(({ accused }) => accused !== player);
    const most = Math.max(
      0,
      others.reduce((left, { hands }) => left - hands, voting.length),
    );
    return {
      id: `tally@${player}`,
      tile: player,
      label: publicly('pointing.who', { player }),
      barred: candidates.barred(player, []),
      countsHands: { against: player, most },
      pick: { ...voterPick(game, voting, others), count: most },
      confirmLabel: ({ hands }) => publicly('pointing.count', { player, count: hands }),
      act: (draft) => game.record({ kind: 'pointedAt', count: handsIn(game, player, draft) }),
    };
  });
}

export function pointingPrompt(game: GameContext, pointing: Pointing, endDay: Offer): Prompt {
  const { runoff } = pointing;
  const isRunoff = runoff.length > 0;
  const counts = standingCounts(game);
  const result = countPointing(game, counts);
  const candidates = livingPick(game, game.state.chairs.length, false, (player) =>
    isRunoff && !runoff.includes(player) ? publicly('barred.notInRunoff', { player }) : whyAway(game, player),
  );
  const call = isRunoff ? aloud('pointing.again', { players: runoff }) : aloud('pointing.call');
  const most: Offer = {
    id: 'most',
    label: publicly('pointing.most'),
    icon: 'podium',
    pick: candidates,
    confirmLabel: ({ players }) => resultLabel(pointing, players),
    act: ({ players }) => decide(game, pointing, inSeatOrder(game, players)),
  };
  return {
    step: tableStep('day'),
    script: () => ({
      title: publicly(isRunoff ? 'pointing.runoff' : 'pointing.title'),
      icon: 'hand-pointing-right',
      say: [...news(game), counts.length === 0 ? call : aloud('pointing.hold')],
      notes: [
        ...privateNotes(game),
        ...reminders(game, 'vote'),
        ...warningsAbout(game, result.most),
        { text: whySwung(result), icon: 'scale-balance' },
      ],
      passLabel: resultLabel(pointing, result.most),
    }),
    carriesNews: true,
    offers: [most, endDay, ...tallies(game, candidates, counts)],
    ...(counts.length === 0 && { demand: publicly('pointing.countFirst') }),
    pass() {
      explainSwing(game, result);
      if (result.most.length > 0) decide(game, pointing, result.most);
      else for (const { accused } of counts) spare(game, accused);
    },
  };
}
