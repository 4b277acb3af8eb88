import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, ChipStrip, Row, Text } from '../../components/kit';
import { isOver } from '../../engine';
import { beginProblem, nextStop, spareCardOf, unseenSeats } from '../../engine/seating';
import { t, words } from '../../services/words';
import { useLiveGame } from '../../stores/liveGame';
import { useSeating } from '../../stores/seating';
import { beginGame, savedDeckUpdate } from '../../stores/setUpChanges';
import { colors, maxTextScale } from '../../theme';
import { TimeButton } from '../pacing/TimeButton';
import { BeginSheet } from './BeginSheet';
import { HouseRuleChips } from './HouseRuleChips';
import { useGameTab } from './useGameTab';

/** Time and Begin for the set-up in progress. Scanning has no other room for the house rules. */
export function BeginBar(): ReactElement | null {
  const seating = useSeating((store) => store.seating);
  const setsGameAside = useLiveGame(({ inPlay }) => inPlay !== null && !isOver(inPlay));
  const [checking, setChecking] = useState(false);
  const show = useGameTab();
  if (!seating) return null;

  function begin(updateSavedDeck: boolean): void {
    setChecking(false);
    if (beginGame({ updateSavedDeck })) show('Board');
  }

  const problem = beginProblem(seating);
  const changedDeck = savedDeckUpdate(seating);
  // Scanning keeps roles off the screen, so the spare card may not have been seen yet.
  const needsCheck = changedDeck !== null || (seating.mode === 'scan' && spareCardOf(seating) !== null);
  const { roleIds, timing } = seating;
  const unseen = unseenSeats(seating).length;
  const remark =
    (problem && words(problem)) ||
    (timing && timing.players !== roleIds.length && t('pacing.otherTable', { count: timing.players })) ||
    (setsGameAside && t('seating.gameSetAside')) ||
    (seating.mode === 'noCards' && t('seating.cardsToShow', { count: unseen }));
  const next =
    unseen > 0
      ? {
          label: t('seating.showCards'),
          onPress: () => useSeating.getState().walkTo(nextStop(seating)),
        }
      : { label: t('seating.begin'), onPress: () => (needsCheck ? setChecking(true) : begin(false)) };
  return (
    <>
      {seating.mode === 'scan' && (
        <ChipStrip label={t('seating.houseRules')}>
          <HouseRuleChips roleIds={roleIds} timing={timing} />
        </ChipStrip>
      )}
      {remark && (
        <Text
          variant="caption"
          color={colors.cream}
          center
          aria-live="polite"
          maxFontSizeMultiplier={maxTextScale.control}
        >
          {remark}
        </Text>
      )}
      <Row style={styles.buttons}>
        <TimeButton roleIds={roleIds} timing={timing} disabled={problem !== null} />
        <Button {...next} flex={1} disabled={problem !== null} />
      </Row>
      {checking && (
        <BeginSheet deckName={changedDeck?.name} onBegin={begin} onClose={() => setChecking(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { alignItems: 'stretch' } });
