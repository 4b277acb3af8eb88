import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pill, Row } from '../../../components/kit';
import type { Deck } from '../../../data/types';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { t } from '../../../services/words';
import { useBuilder } from '../../../stores/builder';
import { useDecks } from '../../../stores/decks';
import { colors, space } from '../../../theme';
import { confirmDelete } from '../questions';

export function DeckActions({ deck }: { deck: Deck }): ReactElement {
  const navigation = useAppNavigation();
  const openBuilder = useBuilder((builder) => builder.open);

  function edit(): void {
    openBuilder(deck);
    navigation.navigate('DeckBuilder');
  }

  function duplicate(): void {
    useDecks.getState().duplicate(deck);
    navigation.popToTop();
  }

  return (
    <Row wrap gap={6}>
      <Pill icon="pencil" label={t('decks.edit')} onPress={edit} style={styles.action} />
      <Pill icon="content-copy" label={t('decks.duplicate')} onPress={duplicate} style={styles.action} />
      <Pill
        icon="trash-can-outline"
        iconColor={colors.red}
        label={t('common.delete')}
        onPress={() => confirmDelete(deck)}
        style={styles.action}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: space.sm } });
