import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { EmptyState, IconButton, Pill, Screen, useWhenIdle } from '../../components/kit';
import { EMBLEMS } from '../../data/emblems';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { GameListing } from '../../services/storage/types';
import { t } from '../../services/words';
import { usePastGames } from '../../stores/pastGames';
import { loadPeople, refreshPeople, usePeople } from '../../stores/people';
import { useSeating } from '../../stores/seating';
import { GameList } from './GameList';
import { NextStep } from './NextStep';
import { readGameTab } from './savedGames';

/** Read whenever the screen comes into view, and null until it first does: nothing is drawn under a board. */
function useGamesInView(): GameListing[] | null {
  const [seen, setSeen] = useState(false);
  useWhenIdle(loadPeople);
  useFocusEffect(
    useCallback(() => {
      void readGameTab().then(() => setSeen(true));
      // For the screens that open from here.
      void refreshPeople();
    }, []),
  );
  return usePastGames((store) => (seen ? store.games : null));
}

export function GameHomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const games = useGamesInView();
  const settingUp = useSeating((store) => store.seating !== null);
  const anyPeople = usePeople((people) => people.directory.everyone.length > 0);

  if (!games) return <Screen title={t('games.title')} />;
  const empty = games.length === 0 && !settingUp;
  const help = {
    label: t('games.help'),
    icon: 'help-circle-outline',
    onPress: () => navigation.navigate('HowToModerate'),
  };
  return (
    <Screen
      title={t('games.title')}
      scroll={empty}
      actions={!empty && <IconButton {...help} />}
      footer={<NextStep games={games} anyPeople={anyPeople} />}
    >
      {empty ? (
        <EmptyState icon={EMBLEMS.moon} title={t('games.none')} message={t('games.noneDetail')}>
          <Pill {...help} />
          {anyPeople && (
            <Pill
              icon={EMBLEMS.people}
              label={t('people.title')}
              onPress={() => navigation.navigate('People')}
            />
          )}
        </EmptyState>
      ) : (
        <GameList games={games} settingUp={settingUp} anyPeople={anyPeople} />
      )}
    </Screen>
  );
}
