import { useFocusEffect } from '@react-navigation/native';
import { use, useCallback, useDeferredValue, useState, type ReactElement } from 'react';
import { EmptyState, IconButton, Pill, Preloaded, Screen, useWhenIdle } from '../../components/kit';
import { EMBLEMS } from '../../data/emblems';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import type { GameListing } from '../../services/storage/types';
import { t } from '../../services/words';
import { usePastGames } from '../../stores/pastGames';
import { refreshPeople, usePeople } from '../../stores/people';
import { useSeating } from '../../stores/seating';
import { GameList } from './GameList';
import { NextStep } from './NextStep';
import { readGameTab } from './savedGames';

/** Read as the screen is preloaded and whenever it comes into view. Null until then. */
function useGamesInView(): GameListing[] | null {
  const [isRead, setRead] = useState(false);
  const read = useCallback(() => {
    void readGameTab().then(() => setRead(true));
    // For the screens that open from here.
    void refreshPeople();
  }, []);
  // The first taps after a start belong to the game that lies over this screen.
  const covered = useAppNavigation().getState().index > 0;
  useWhenIdle(read, use(Preloaded), covered);
  useFocusEffect(read);
  return usePastGames((store) => (isRead ? store.games : null));
}

export function GameHomeScreen(): ReactElement {
  const navigation = useAppNavigation();
  const games = useGamesInView();
  // A new set-up opens its own screen, which is drawn first.
  const settingUp = useDeferredValue(useSeating((store) => store.seating !== null));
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
