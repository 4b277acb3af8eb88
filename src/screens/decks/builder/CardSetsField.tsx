import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkRow, Notice, Pill, Row, RowLabel, RowsCard } from '../../../components/kit';
import { SettingSwitch } from '../../../components/settings/SettingSwitch';
import { useOwnedSets } from '../../../components/settings/useOwnedSets';
import { CARD_SETS } from '../../../data/catalog';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { t } from '../../../services/words';
import { useCollection } from '../../../stores/collection';
import { useSettings } from '../../../stores/settings';
import { space } from '../../../theme';

export function CardSetsField(): ReactElement {
  const navigation = useAppNavigation();
  const { ownedSetIds, refusal, setOwned } = useOwnedSets();
  const limits = Object.keys(useCollection().box).length;
  const noCards = useSettings((settings) => settings.noCards);

  const boxSwitch = (
    <SettingSwitch setting="noCards" label={t('seating.withoutCards')} hint={t('seating.withoutCardsHint')} />
  );
  if (noCards) return <RowsCard>{boxSwitch}</RowsCard>;
  return (
    <RowsCard>
      {boxSwitch}
      <View role="group" aria-label={t('decks.cardSets')} style={styles.sets}>
        <RowLabel label={t('decks.cardSets')} />
        <Notice text={refusal} />
        <Row wrap>
          {CARD_SETS.map(({ id, label }) => {
            const owned = ownedSetIds.includes(id);
            return (
              <Pill
                key={id}
                label={t(label)}
                icon={owned ? 'check-bold' : 'plus'}
                selected={owned}
                onPress={() => setOwned(id, !owned)}
              />
            );
          })}
        </Row>
      </View>
      <LinkRow
        label={t('roleScreens.myBox')}
        value={t('decks.limits', { count: limits })}
        onPress={() => navigation.navigate('MyBox')}
      />
    </RowsCard>
  );
}

const styles = StyleSheet.create({ sets: { gap: space.sm, paddingVertical: space.md } });
