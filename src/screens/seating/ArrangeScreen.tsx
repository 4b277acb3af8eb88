import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useDeferredValue, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useHiddenFromAppSwitcher } from '../../components/display';
import {
  EmptyState,
  LikelySheet,
  Pill,
  Preload,
  Row,
  Screen,
  Section,
  Text,
  textRoom,
  useIsOpen,
  useSheetSwitch,
} from '../../components/kit';
import { rolePage } from '../../components/roles/RoleSheet';
import { isDealtByApp, type Seating } from '../../engine/seating';
import { t } from '../../services/words';
import { useSeating } from '../../stores/seating';
import { colors, GUTTER, space } from '../../theme';
import { BeginBar } from './BeginBar';
import { endSwap, useCardSwap } from './cardSwap';
import { CardTools } from './CardTools';
import { DEALS, tableCaption } from './deals';
import { DealSwitch } from './DealSwitch';
import { DeckNotices } from './DeckNotices';
import { HouseRuleChips } from './HouseRuleChips';
import { LastPlayersButton } from './LastPlayersButton';
import { NameSuggestions } from './NameSuggestions';
import { PlayersSheet } from './PlayersSheet';
import { PullListSheet } from './PullListSheet';
import { discardSetUp } from './questions';
import { SeatList } from './SeatList';
import { SpareCardNote } from './SpareCardNote';
import { SwapBar } from './SwapBar';
import { useGameTab } from './useGameTab';
import { useNameEntry } from './useNameEntry';
import { Walk } from './Walk';

/** Room above the keyboard for the field's error, or for the next seat. */
const KEYBOARD_CLEARANCE = 76;

function Steps({ mode }: Pick<Seating, 'mode'>): ReactElement {
  const pullList = useSheetSwitch();
  return (
    <Row wrap>
      <Text variant="caption" color={colors.soft} style={[styles.steps, { flexBasis: textRoom(150) }]}>
        {t(mode === 'scan' ? 'seating.scanHint' : `seating.${mode}Steps`)}
      </Text>
      {mode !== 'noCards' && (
        <Pill icon="format-list-checks" label={t('seating.pullList')} {...pullList.opening()} />
      )}
      <LikelySheet of={pullList}>
        <PullListSheet onClose={pullList.close} />
      </LikelySheet>
    </Row>
  );
}

function UnderSeats({ mode, roleIds, timing }: Pick<Seating, 'mode' | 'roleIds' | 'timing'>): ReactElement {
  const show = useGameTab();

  async function discard(): Promise<void> {
    if (await discardSetUp()) show();
  }

  return (
    <>
      <SpareCardNote />
      {isDealtByApp(mode) && <CardTools faceDown={mode === 'noCards'} />}
      <Section title={t('seating.houseRules')}>
        <HouseRuleChips roleIds={roleIds} timing={timing} />
      </Section>
      <Pill
        icon="trash-can-outline"
        label={t('seating.discardSetUp')}
        onPress={discard}
        style={styles.discard}
      />
    </>
  );
}

function SetUpForm({ seating }: { seating: Seating }): ReactElement {
  // A role's sheet may be held up to its player, so the deal must not show around it.
  const roleShown = useIsOpen(rolePage);
  const entry = useNameEntry();
  // It is mostly below the fold, so the seats are drawn first.
  const later = useDeferredValue<Seating | null>(seating, null);
  const { mode } = seating;
  useHiddenFromAppSwitcher(isDealtByApp(mode));
  useEffect(() => endSwap, [mode]);
  useFocusEffect(useCallback(() => endSwap, []));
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
        <Steps mode={mode} />
        <DeckNotices />
        <LastPlayersButton />
      </View>
      <View>
        <NameSuggestions seats={seating.seats} entry={entry} />
      </View>
      <View style={styles.block}>
        <SeatList seating={seating} entry={entry} />
        {later && <UnderSeats mode={later.mode} roleIds={later.roleIds} timing={later.timing} />}
      </View>
    </KeyboardAwareScrollView>
  );
}

/** Every way to deal but scanning. All of it is saved as it is entered, so leaving loses nothing. */
export function ArrangeScreen(): ReactElement {
  const seating = useSeating((store) => store.seating);
  const swapping = useCardSwap((swap) => swap.open);
  const players = useSheetSwitch();

  function editPlayers(): void {
    // Seats may move, so nothing may point at one.
    endSwap();
    players.open();
  }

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
      actions={<Pill icon="account-multiple" label={t('seating.players')} onPress={editPlayers} />}
      footer={swapping ? <SwapBar /> : <BeginBar />}
    >
      <SetUpForm seating={seating} />
      <LikelySheet of={players}>
        <PlayersSheet onClose={players.close} />
      </LikelySheet>
      {seating.mode === 'noCards' && (
        <Preload open={seating.walkAt !== null}>
          <Walk seating={seating} seat={seating.walkAt ?? 0} />
        </Preload>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  scroller: { flex: 1, marginHorizontal: -GUTTER },
  steps: { flexGrow: 1, paddingLeft: space.xs },
  discard: { alignSelf: 'center', marginTop: space.md },
  unseen: { opacity: 0 },
  block: { gap: 10, paddingHorizontal: GUTTER, paddingTop: 2, paddingBottom: space.sm },
});
