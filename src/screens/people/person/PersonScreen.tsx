import { use, useCallback, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Preloaded, Screen } from '../../../components/kit';
import { careerOf, type Person } from '../../../engine/people';
import type { ScreenProps } from '../../../navigation/useAppNavigation';
import type { Figures } from '../../../services/storage/types';
import { t } from '../../../services/words';
import { colors, radius, space } from '../../../theme';
import { PersonFace } from '../PersonFace';
import { useDirectory, useFigures } from '../useFigures';
import { CareerFigures } from './CareerFigures';
import { EditPersonButton } from './EditPersonButton';

function Page({ person }: { person: Person }): ReactElement {
  const read = useCallback(
    async (figures: Figures) => ({ id: person.id, career: careerOf(await figures.rolesOf(person)) }),
    [person],
  );
  const latest = useFigures(read);
  const isTheirs = latest?.id === person.id;
  return (
    <Screen
      back
      title={person.name}
      actions={<EditPersonButton person={person} anyGames={isTheirs && latest.career.games > 0} />}
    >
      <View style={styles.portrait}>
        <PersonFace person={person} size={104} />
      </View>
      {latest && (
        <View
          collapsable={false}
          aria-hidden={!isTheirs}
          style={[styles.figures, !isTheirs && styles.unseen]}
        >
          <CareerFigures career={latest.career} />
        </View>
      )}
    </Screen>
  );
}

export function PersonScreen({ route, navigation }: ScreenProps<'Person'>): ReactElement {
  const directory = useDirectory();
  // It is preloaded with anyone, and the one who was chosen is drawn in their place.
  const preloaded = use(Preloaded);
  const person = preloaded ? directory?.everyone[0] : directory?.byId.get(route.params.personId);
  const forgotten = directory !== null && !person && !preloaded;
  useEffect(() => {
    if (forgotten) navigation.goBack();
  }, [forgotten, navigation]);
  return person ? <Page person={person} /> : <Screen back scroll={false} title={t('people.title')} />;
}

const styles = StyleSheet.create({
  figures: { gap: space.md },
  unseen: { opacity: 0, pointerEvents: 'none' },
  portrait: {
    alignSelf: 'center',
    marginVertical: space.sm,
    borderWidth: 3,
    borderColor: colors.brass,
    borderRadius: radius.round,
    boxShadow: `0 0 14px ${colors.rim}`,
  },
});
