import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { EmptyState, IconButton, Screen, Text } from '../../components/kit';
import { useShownRole } from '../../components/roles/shownRole';
import type { Seating } from '../../engine/seating/types';
import { services } from '../../services';
import { t } from '../../services/words';
import { useSeating } from '../../stores/seating';
import { colors, GUTTER, space } from '../../theme';
import { BeginBar } from './BeginBar';
import { DEALS, tableCaption } from './deals';
import { DealSwitch } from './DealSwitch';
import { DeckNotices } from './DeckNotices';
import { LastPlayersButton } from './LastPlayersButton';
import { NameSuggestions } from './NameSuggestions';
import { PlayersSheet } from './PlayersSheet';
import { PullListSheet } from './PullListSheet';
import { SeatList } from './SeatList';
import { SetUpActions } from './SetUpActions';
import { SpareCardNote } from './SpareCardNote';
import { useNameEntry } from './useNameEntry';

/** Room above the keyboard for the field's error, or for the next seat. */
const KEYBOARD_CLEARANCE = 76;

function Table({ seating }: { seating: Seating }): ReactElement {
  // A role's sheet may be held up to its player, so the deal must not show around it.
  const roleShown = useShownRole(({ role }) => role !== null);
  const entry = useNameEntry();
  const stacked = seating.mode === 'quick';
  useEffect(() => (stacked ? services().display.hideFromAppSwitcher() : undefined), [stacked]);

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
      // The past names stay in view, above the keyboard.
      stickyHeaderIndices={[1]}
      style={[styles.scroller, roleShown && styles.unseen]}
    >
      <View style={styles.block}>
        <DealSwitch />
        <Text variant="caption" color={colors.soft} center>
          {t(stacked ? 'seating.quickSteps' : 'seating.rollCallSteps')}
        </Text>
        <DeckNotices />
        <LastPlayersButton />
      </View>
      <View>
        <NameSuggestions seats={seating.seats} entry={entry} />
      </View>
      <View style={styles.block}>
        <SeatList seats={seating.seats} entry={entry} />
        <SpareCardNote />
        <SetUpActions canShuffle={stacked} />
      </View>
    </KeyboardAwareScrollView>
  );
}

/** Quick Play and the roll call. All of it is saved as it is entered, so leaving loses nothing. */
export function ArrangeScreen(): ReactElement {
  const seating = useSeating((store) => store.seating);
  const [sheet, setSheet] = useState<'pullList' | 'players' | null>(null);

  if (!seating) {
    return (
      <Screen title={t('seating.newGame')} back>
        <EmptyState icon="cards" title={t('seating.nothingToDeal')} message={t('seating.chooseDeck')} />
      </Screen>
    );
  }
  return (
    <Screen
      back
      scroll={false}
      title={t(DEALS[seating.mode].label)}
      subtitle={tableCaption(seating.deckName, seating.seats.length)}
      actions={
        <>
          <IconButton
            icon="format-list-checks"
            label={t('seating.pullList')}
            onPress={() => setSheet('pullList')}
          />
          <IconButton
            icon="account-multiple-plus"
            label={t('seating.players')}
            onPress={() => setSheet('players')}
          />
        </>
      }
      footer={<BeginBar />}
    >
      <Table seating={seating} />
      {sheet === 'pullList' && <PullListSheet onClose={() => setSheet(null)} />}
      {sheet === 'players' && <PlayersSheet onClose={() => setSheet(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1, marginHorizontal: -GUTTER },
  unseen: { opacity: 0 },
  block: { gap: 10, paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: space.sm },
});
