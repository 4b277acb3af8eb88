import { useState, type ReactElement } from 'react';
import { EmptyState, IconButton, Pill, Screen } from '../../components/kit';
import { EMBLEMS } from '../../data/emblems';
import { t } from '../../services/words';
import { AddPersonSheet } from './AddPersonSheet';
import { PeopleGrid } from './PeopleGrid';
import { useDirectory } from './useFigures';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function PeopleScreen(): ReactElement {
  const navigation = useAppNavigation();
  const everyone = useDirectory()?.everyone;
  const [adding, setAdding] = useState<string | null>(null);
  if (!everyone) return <Screen back scroll={false} title={t('people.title')} />;

  const add = { icon: 'account-plus', label: t('people.add'), onPress: () => setAdding('') };
  const empty = everyone.length === 0;
  return (
    <Screen
      back
      scroll={empty}
      title={t('people.title')}
      subtitle={t('people.count', { count: everyone.length })}
      actions={!empty && <IconButton {...add} />}
    >
      {empty ? (
        <EmptyState icon={EMBLEMS.people} title={t('people.none')} message={t('people.noneDetail')}>
          <Pill {...add} />
        </EmptyState>
      ) : (
        <PeopleGrid
          people={everyone}
          onPress={({ id }) => navigation.navigate('Person', { personId: id })}
          onAdd={setAdding}
        />
      )}
      {adding !== null && <AddPersonSheet initial={adding} onClose={() => setAdding(null)} />}
    </Screen>
  );
}
