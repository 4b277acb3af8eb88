import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pill, Row } from '../../../components/kit';
import type { Deck } from '../../../data/types';
import { copyName } from '../../../engine/deck';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useBuilder } from '../../../stores/builder';
import { useDecks } from '../../../stores/decks';
import { colors, space } from '../../../theme';
import { confirmDelete } from '../confirmDelete';

export function DeckActions({ deck }: { deck: Deck }): ReactElement {
  const navigation = useAppNavigation();
  const { decks, save } = useDecks();
  const openBuilder = useBuilder((builder) => builder.open);

  function edit(): void {
    openBuilder(deck);
    navigation.navigate('DeckBuilder');
  }

  function duplicate(): void {
    const takenNames = decks.map(({ name }) => name);
    save({ ...deck, name: copyName(deck.name, takenNames) });
    navigation.popToTop();
  }

  return (
    <Row wrap gap={6}>
      <Pill icon="pencil" label="Edit" onPress={edit} style={styles.action} />
      <Pill icon="content-copy" label="Duplicate" onPress={duplicate} style={styles.action} />
      <Pill
        icon="trash-can-outline"
        iconColor={colors.red}
        label="Delete"
        onPress={() => confirmDelete(deck)}
        style={styles.action}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: space.sm } });
