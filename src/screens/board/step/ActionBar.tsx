import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, textRoom } from '../../../components/kit';
import { t } from '../../../services/words';
import { space } from '../../../theme';
import { UndoButton } from '../UndoButton';
import type { Action } from './actions';

interface Props {
  main: Action;
  side: Action | null;
  canUndo: boolean;
  onPageBack: (() => void) | null;
  narrow: boolean;
}

const SHORT_LABEL = 7;
const GAP = 6;
const wait = (): void => {};

/** Enough for a button of two lines, so that it never changes. */
export function actionBarHeight(): number {
  return Math.ceil(textRoom(38)) + 14 + 2 * space.sm;
}

/** The small button's place is kept even when empty, so that a blind press never finds No choice there. */
export function ActionBar({ main, side, canUndo, onPageBack, narrow }: Props): ReactElement {
  const waiting = !main.onPress;
  const cramped = narrow && !main.wide;
  const small = cramped && main.label.length > SHORT_LABEL;
  const sideWidth = Math.max(textRoom(84), narrow ? 0 : 102);
  return (
    <View role="group" aria-label={t('board.nextStep')} style={[styles.bar, { height: actionBarHeight() }]}>
      <UndoButton enabled={canUndo} onPageBack={onPageBack} />
      {/* Hidden rather than made anew, since it comes and goes with every other tap. */}
      <Button
        small
        snug
        cautious
        tone="quiet"
        label={side?.label ?? ''}
        prepare={side?.prepare}
        onPress={side?.onPress ?? wait}
        style={side ? { width: sideWidth } : styles.absent}
      />
      <Button
        flex={1}
        small={small}
        snug={narrow || waiting}
        oneLine={!cramped || main.tone !== undefined}
        label={main.label}
        detail={cramped && textRoom(1) > 1 ? undefined : main.detail}
        tone={waiting ? 'waiting' : main.tone}
        locked={waiting}
        prepare={main.prepare}
        onPress={main.onPress ?? wait}
        style={!side && !main.wide && { marginLeft: sideWidth + GAP }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: GAP, paddingVertical: space.sm },
  absent: { display: 'none' },
});
