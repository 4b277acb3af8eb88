import type { ReactElement } from 'react';
import { ask } from '../../components/kit';
import type { GameListing } from '../../services/storage/types';
import { usePastGames } from '../../stores/pastGames';
import { colors } from '../../theme';
import { lookOf } from '../board/phases';
import { tableCaption } from '../seating';
import { EntryCard } from './EntryCard';
import { startTimeFormat } from './startTime';
import { useOpenGame } from './useOpenGame';
import { WINNERS, type Emblem } from './winners';

function emblemOf({ phase, round, winner, headline }: GameListing): Emblem {
  if (phase === 'over') {
    const look = winner ? WINNERS[winner] : { icon: 'flag-checkered', color: colors.muted };
    return { ...look, label: headline ?? 'Game over' };
  }
  const { name, icon } = lookOf(phase);
  return { label: `${name} ${round}`, icon, color: colors.cream };
}

async function deleteGame({ id, phase }: GameListing): Promise<void> {
  const sure = await ask({
    title: phase === 'over' ? 'Delete this game?' : 'Delete this unfinished game?',
    message: 'Its log and photos go with it. This can’t be undone.',
    confirmLabel: 'Delete',
    danger: true,
  });
  if (sure) await usePastGames.getState().remove(id);
}

export function GameCard({ game, next }: { game: GameListing; next: boolean }): ReactElement {
  const openGame = useOpenGame();
  const started = startTimeFormat().format(new Date(game.startedAt));
  return (
    <EntryCard
      emblem={emblemOf(game)}
      details={[tableCaption(game.deckName, game.playerCount), started]}
      next={next}
      deleteLabel={`Delete game of ${started}`}
      onOpen={() => openGame(game.id)}
      onDelete={() => deleteGame(game)}
    />
  );
}
