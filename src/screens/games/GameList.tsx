import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { List, Section, Text } from '../../components/kit';
import { dateFormats, isTonight } from '../../services/dates';
import type { GameListing } from '../../services/storage/types';
import { t } from '../../services/words';
import { usePastGames } from '../../stores/pastGames';
import { colors, GUTTER, space } from '../../theme';
import { GameCard } from './GameCard';
import { entriesOf, type Entry } from './listEntries';
import { PeopleLinks } from './PeopleLinks';
import { useGameToResume } from './savedGames';
import { SetUpCard } from './SetUpCard';
import { WinsCard } from './WinsCard';

interface Props {
  games: readonly GameListing[];
  settingUp: boolean;
  anyPeople: boolean;
}

const CARD_HEIGHT = 90;

export function GameList({ games, ...shown }: Props): ReactElement {
  const resumeId = useGameToResume(games, shown.settingUp);
  const showMore = usePastGames((store) => store.showMore);

  function contentOf(entry: Entry): ReactElement {
    switch (entry.kind) {
      case 'people':
        return <PeopleLinks />;
      case 'game':
        return <GameCard game={entry.game} next={entry.key === resumeId} />;
      case 'evening':
        return (
          <Text variant="label" role="heading" aria-level={3} color={colors.soft} style={styles.evening}>
            {isTonight(entry.key) ? t('people.tonight') : dateFormats().evening.format(new Date(entry.key))}
          </Text>
        );
      default:
        return (
          <Section title={t(`games.${entry.kind}`)}>
            {entry.kind === 'past' ? <WinsCard /> : <SetUpCard next={resumeId === undefined} />}
          </Section>
        );
    }
  }

  return (
    <List
      data={entriesOf(games, shown)}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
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
  evening: { paddingHorizontal: space.xs, paddingTop: space.sm },
});
