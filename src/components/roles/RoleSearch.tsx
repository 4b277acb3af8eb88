import { Fragment, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { TEAMS, type Role, type Team } from '../../data/types';
import { searchRoles } from '../../engine/catalog';
import { t, words } from '../../services/words';
import { space } from '../../theme';
import { Pill, SearchBox, Text } from '../kit';
import { ChipFilter } from './ChipFilter';

interface Props {
  roles: readonly Role[];
  /** A further filter, which the caller has already applied to `roles`. */
  filter?: { chips: ReactNode; value: string | null; clear: () => void };
  /** Draws the matches. They come best first once something is `typed`. */
  children: (found: Role[], typed: boolean) => ReactElement;
}

/** A search box, team chips and the roles that pass both. It fills its parent. */
export function RoleSearch({ roles, filter, children }: Props): ReactElement {
  const [query, setQuery] = useState('');
  const [team, setTeam] = useState<Team | null>(null);
  // Filters that are off give their room to the matches while the keyboard is up.
  const typing = useKeyboardState((keyboard) => keyboard.isVisible);
  const found = useMemo(
    () =>
      searchRoles(
        roles.filter((role) => team === null || role.team === team),
        query,
        words,
      ),
    [roles, team, query],
  );
  const teams = TEAMS.filter((each) => each === team || roles.some((role) => role.team === each));

  function showAll(): void {
    setQuery('');
    setTeam(null);
    filter?.clear();
  }

  return (
    <View style={styles.search}>
      <SearchBox label={t('roleScreens.search')} value={query} onChangeText={setQuery} />
      {(!typing || filter?.value !== null) && filter?.chips}
      {(!typing || team !== null) && (
        <ChipFilter
          label={t('roleScreens.team')}
          options={teams.map((value) => ({ value, label: t(`team.${value}`) }))}
          value={team}
          onChange={setTeam}
        />
      )}
      {found.length === 0 ? (
        // At the top, so that it shows above the keyboard.
        <View style={styles.nothing}>
          <Text variant="heading" role="status" center>
            {t('roleScreens.noMatch')}
          </Text>
          <Pill label={t('roleScreens.showAll')} icon="filter-remove" onPress={showAll} />
        </View>
      ) : (
        // A new search starts at the top.
        <Fragment key={`${query}/${team}/${filter?.value}`}>{children(found, query.trim() !== '')}</Fragment>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  search: { flex: 1, gap: space.sm },
  nothing: { alignItems: 'center', gap: space.md, paddingTop: space.xxl },
});
