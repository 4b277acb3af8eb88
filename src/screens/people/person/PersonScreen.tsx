import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pill, Screen } from '../../../components/kit';
import { careerOf, type Person } from '../../../engine/people';
import type { ScreenProps } from '../../../navigation/useAppNavigation';
import type { Figures } from '../../../services/storage/types';
import { t } from '../../../services/words';
import { colors, radius, space } from '../../../theme';
import { PersonFace } from '../PersonFace';
import { useDirectory, useFigures } from '../useFigures';
import { CareerFigures } from './CareerFigures';
import { EditPersonSheet } from './EditPersonSheet';

function Page({ person }: { person: Person }): ReactElement {
  const career = useFigures(
    useCallback((figures: Figures) => figures.rolesOf(person).then(careerOf), [person]),
  );
  const [editing, setEditing] = useState(false);
  return (
    <Screen
      back
      title={person.name}
      actions={<Pill label={t('people.edit')} onPress={() => setEditing(true)} />}
    >
      <View style={styles.portrait}>
        <PersonFace person={person} size={104} />
      </View>
      {career && <CareerFigures career={career} />}
      {editing && (
        <EditPersonSheet
          person={person}
          anyGames={Boolean(career?.games)}
          onClose={() => setEditing(false)}
        />
      )}
    </Screen>
  );
}

export function PersonScreen({ route, navigation }: ScreenProps<'Person'>): ReactElement {
  const directory = useDirectory();
  const person = directory?.byId.get(route.params.personId);
  const forgotten = directory !== null && !person;
  useEffect(() => {
    if (forgotten) navigation.goBack();
  }, [forgotten, navigation]);
  return person ? <Page person={person} /> : <Screen back scroll={false} title={t('people.title')} />;
}

const styles = StyleSheet.create({
  portrait: {
    alignSelf: 'center',
    marginVertical: space.sm,
    borderWidth: 3,
    borderColor: colors.brass,
    borderRadius: radius.round,
    boxShadow: `0 0 14px ${colors.rim}`,
  },
});
