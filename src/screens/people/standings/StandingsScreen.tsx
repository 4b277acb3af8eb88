import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, EmptyState, Icon, List, RowLabel, Screen, Segmented } from '../../../components/kit';
import { EMBLEMS } from '../../../data/emblems';
import { unluckiest, type Directory, type Standing } from '../../../engine/people';
import { t } from '../../../services/words';
import { useGroups } from '../../../stores/groups';
import { colors, space } from '../../../theme';
import { GroupChips, useGroupChoice } from '../GroupChips';
import { useDirectory, useLastTable } from '../useFigures';
import { Podium } from './Podium';
import { STANDING_ROW_HEIGHT, StandingRow } from './StandingRow';
import { useStandings, type Period } from './useStandings';

function Unluckiest({ places }: { places: readonly Standing[] }): ReactElement {
  const unlucky = unluckiest(places);
  return (
    <View style={styles.foot}>
      {unlucky[0] && (
        <Card style={styles.unlucky}>
          <Icon name={EMBLEMS.grave} size={34} color={colors.cream} />
          <RowLabel
            label={t('people.unluckiest', { names: unlucky.map(({ person }) => person.name) })}
            hint={t('people.firstToDieIn', { count: unlucky[0].firstDeaths })}
            style={styles.words}
          />
        </Card>
      )}
    </View>
  );
}

function Places({ places }: { places: readonly Standing[] }): ReactElement {
  // A tie that has no room on the podium stays off it, since only the alphabet could break it.
  const onPodium = places.slice(0, 3).filter(({ wins, place }) => wins > 0 && place !== places[3]?.place);
  const rest = places.slice(onPodium.length);
  return (
    <List
      data={rest}
      keyExtractor={(_, at) => String(at)}
      renderItem={({ item, index }) => (
        <StandingRow
          standing={item}
          tied={item.place === rest[index - 1]?.place}
          first={index === 0}
          last={index === rest.length - 1}
        />
      )}
      ListHeaderComponent={
        places.length > 0 ? (
          <Podium places={onPodium} />
        ) : (
          <EmptyState
            icon={EMBLEMS.trophy}
            title={t('people.noResults')}
            message={t('people.noResultsDetail')}
          />
        )
      }
      ListFooterComponent={<Unluckiest places={places} />}
      estimatedItemSize={STANDING_ROW_HEIGHT}
      showsVerticalScrollIndicator={false}
    />
  );
}

function Standings({ directory, lastTable }: { directory: Directory; lastTable: string[] }): ReactElement {
  const anyGroups = useGroups((store) => store.groups.size > 0);
  const { groupId, circle, choose } = useGroupChoice(lastTable);
  const [period, setPeriod] = useState<Period | null>(null);
  const standings = useStandings(directory, circle, period);
  return (
    <Screen
      back
      scroll={false}
      title={t('people.standings')}
      subtitle={standings ? t('people.gameCount', { count: standings.games }) : undefined}
    >
      {anyGroups && <GroupChips groupId={groupId} choose={choose} />}
      {standings && (
        <>
          <Segmented
            hideLabel
            label={t('people.period')}
            options={[
              { value: 'evening', label: t(standings.tonight ? 'people.tonight' : 'people.lastTime') },
              { value: 'allTime', label: t('people.allTime') },
            ]}
            value={period ?? standings.period}
            onChange={setPeriod}
          />
          <Places places={standings.places} />
        </>
      )}
    </Screen>
  );
}

export function StandingsScreen(): ReactElement {
  const directory = useDirectory();
  const lastTable = useLastTable();
  return directory && lastTable ? (
    <Standings directory={directory} lastTable={lastTable} />
  ) : (
    <Screen back scroll={false} title={t('people.standings')} />
  );
}

const styles = StyleSheet.create({
  foot: { paddingVertical: space.md },
  unlucky: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, minWidth: 0 },
});
