import type { ReactElement } from 'react';
import { phaseTitle } from '../../engine';
import type { GameListing } from '../../services/storage/types';
import { words } from '../../services/words';
import { colors } from '../../theme';
import { lookOf } from '../board/phases';
import { tableCaption } from '../seating';
import { askToDeleteGame } from './askToDeleteGame';
import { EntryCard } from './EntryCard';
import { startTimeFormat } from './startTime';
import { useOpenGame } from './useOpenGame';
import { WINNERS, type Emblem } from './winners';

function emblemOf({ phase, round, winner, headline }: GameListing): Emblem {
  if (headline) {
    const look = winner ? WINNERS[winner] : { icon: 'flag-checkered', color: colors.muted };
    return { ...look, label: words(headline) };
  }
  return { label: words(phaseTitle(phase, round)), icon: lookOf(phase).icon, color: colors.cream };
}

export function GameCard({ game, next }: { game: GameListing; next: boolean }): ReactElement {
  const openGame = useOpenGame();
  const started = startTimeFormat().format(new Date(game.startedAt));
  return (
    <EntryCard
      emblem={emblemOf(game)}
      details={[tableCaption(game.deckName, game.playerCount), started]}
      next={next}
      onOpen={() => openGame(game.id)}
      onDelete={() => askToDeleteGame(game.id, game.phase === 'over' ? 'finished' : 'unfinished')}
    />
  );
}
