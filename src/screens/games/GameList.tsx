import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { List, Section } from '../../components/kit';
import type { GameListing } from '../../services/storage/types';
import { t } from '../../services/words';
import { usePastGames } from '../../stores/pastGames';
import { GUTTER, space } from '../../theme';
import { GameCard } from './GameCard';
import { SetUpCard } from './SetUpCard';
import { useGameToResume } from './useGameToResume';
import { WinsCard } from './WinsCard';

type Entry = GameListing | 'inProgress' | 'past';

const CARD_HEIGHT = 90;

function entriesOf(games: readonly GameListing[], settingUp: boolean): Entry[] {
  const unfinished: Entry[] = games.filter((game) => game.phase !== 'over');
  const finished: Entry[] = games.slice(unfinished.length);
  if (settingUp || unfinished.length > 0) unfinished.unshift('inProgress');
  if (finished.length > 0) finished.unshift('past');
  return [...unfinished, ...finished];
}

export function GameList({
  games,
  settingUp,
}: {
  games: readonly GameListing[];
  settingUp: boolean;
}): ReactElement {
  const resumeId = useGameToResume(games);
  const showMore = usePastGames((store) => store.showMore);

  function contentOf(entry: Entry): ReactElement {
    if (typeof entry !== 'string') return <GameCard game={entry} next={entry.id === resumeId} />;
    return (
      <Section title={t(`games.${entry}`)}>
        {entry === 'past' ? <WinsCard /> : <SetUpCard next={resumeId === undefined} />}
      </Section>
    );
  }

  return (
    <List
      data={entriesOf(games, settingUp)}
      extraData={resumeId}
      keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.id)}
      getItemType={(entry) => (typeof entry === 'string' ? entry : 'game')}
      renderItem={({ item }) => <View style={styles.entry}>{contentOf(item)}</View>}
      estimatedItemSize={CARD_HEIGHT}

      onEndReached={showMore}
      onEndReachedThreshold={1.5}
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginLeft: -GUTTER, marginRight: -GUTTER },
  entry: { paddingHorizontal: GUTTER, paddingVertical: space.xs },
});
