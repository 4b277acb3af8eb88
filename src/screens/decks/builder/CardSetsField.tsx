import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkRow, Notice, Pill, Row, RowLabel, RowsCard } from '../../../components/kit';
import { CARD_SETS } from '../../../data/catalog';
import { counted } from '../../../engine/wording';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useBox } from '../../../stores/box';
import { useOwnedSets } from '../../../stores/ownedSets';
import { space } from '../../../theme';

export function CardSetsField(): ReactElement {
  const navigation = useAppNavigation();
  const { ownedSetIds, refusal, setOwned } = useOwnedSets();
  const limits = useBox((store) => Object.keys(store.box).length);

  return (
    <RowsCard>
      <View role="group" aria-label="Card sets" style={styles.sets}>
        <RowLabel label="Card sets" />
        <Notice text={refusal} />
        <Row wrap>
          {CARD_SETS.map(({ id, name }) => {
            const owned = ownedSetIds.includes(id);
            return (
              <Pill
                key={id}
                label={name}
                icon={owned ? 'check-bold' : 'plus'}
                selected={owned}
                onPress={() => setOwned(id, !owned)}
              />
            );
          })}
        </Row>
      </View>
      <LinkRow
        label="My box"
        value={limits > 0 ? counted(limits, 'limit') : 'No limits'}
        onPress={() => navigation.navigate('MyBox')}
      />
    </RowsCard>
  );
}

const styles = StyleSheet.create({ sets: { gap: space.sm, paddingVertical: space.md } });
