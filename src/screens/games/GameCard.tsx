import { memo, type ReactElement } from 'react';
import { phaseTitle } from '../../engine';
import { phrase } from '../../engine/messages';
import { isNameless } from '../../engine/names';
import type { Directory } from '../../engine/people';
import { dateFormats } from '../../services/dates';
import type { GameListing } from '../../services/storage/types';
import { t, words } from '../../services/words';
import { usePeople } from '../../stores/people';
import { colors } from '../../theme';
import { lookOf } from '../board/phases';
import { tableCaption } from '../seating';
import { EntryCard } from './EntryCard';
import { askToDeleteGame, useOpenGame } from './savedGames';
import { WINNERS, type Emblem } from './winners';

function emblemOf({ phase, round, winner, headline }: GameListing): Emblem {
  if (headline) {
    const look = winner ? WINNERS[winner] : { icon: 'flag-checkered', color: colors.muted };
    return { ...look, label: words(headline) };
  }
  return { label: words(phaseTitle(phase, round)), icon: lookOf(phase).icon, color: colors.cream };
}

const MOST_NAMES = 4;

/** "Ada, Ben, Cy, and 8 others", by the names that they have today. Nothing, where no winner has a name. */
function winnersLine({ winners }: GameListing, { byId }: Directory): string[] {
  const named = winners
    .map(({ name, personId }) => byId.get(personId ?? '')?.name ?? name)
    .filter((name) => !isNameless(name));
  if (named.length === 0) return [];
  const names = named.slice(0, winners.length > MOST_NAMES ? MOST_NAMES - 1 : MOST_NAMES);
  const count = winners.length - names.length;
  return [
    t('games.winners', { names: count > 0 ? [...names, phrase('games.moreWinners', { count })] : names }),
  ];
}

export const GameCard = memo(function GameCard({
  game,
  next,
}: {
  game: GameListing;
  next: boolean;
}): ReactElement {
  const openGame = useOpenGame();
  const directory = usePeople((people) => people.directory);
  const table = tableCaption(game.deckName, game.playerCount);
  const over = game.phase === 'over';
  // A finished game stands under its evening's date.
  const time = dateFormats()[over ? 'time' : 'dateAndTime'].format(new Date(game.startedAt));
  return (
    <EntryCard
      emblem={emblemOf(game)}
      details={
        over ? [...winnersLine(game, directory), t('games.tableAndTime', { table, time })] : [table, time]
      }
      next={next}
      onOpen={() => openGame(game.id)}
      onDelete={() => askToDeleteGame(game.id, over ? 'finished' : 'unfinished')}
    />
  );
});
