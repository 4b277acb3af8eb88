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
  /** Takes Undo's place past a reading's first page. */
  onPageBack: (() => void) | null;
  narrow: boolean;
}

const SHORT_LABEL = 6;
const wait = (): void => {};

/** Enough for a button of two lines, so that it never changes. */
export function actionBarHeight(): number {
  return Math.ceil(textRoom(38)) + 14 + 2 * space.sm;
}

export function ActionBar({ main, side, canUndo, onPageBack, narrow }: Props): ReactElement {
  const waiting = !main.onPress;
  const cramped = narrow && side !== null;
  return (
    <View role="group" aria-label={t('board.nextStep')} style={[styles.bar, { height: actionBarHeight() }]}>
      {onPageBack ? (
        <Button iconOnly icon="chevron-left" label={t('board.pageBack')} tone="quiet" onPress={onPageBack} />
      ) : (
        <UndoButton enabled={canUndo} />
      )}
      {side && (
        <Button
          small
          cautious
          tone="quiet"
          label={side.label}
          onPress={side.onPress ?? wait}
          style={{ width: Math.max(textRoom(84), narrow ? 0 : 102) }}
        />
      )}
      <Button
        flex={1}
        small={cramped && main.label.length > SHORT_LABEL}
        oneLine={!cramped || main.tone !== undefined}
        label={main.label}
        detail={cramped ? undefined : main.detail}
        tone={waiting ? 'waiting' : main.tone}
        locked={waiting}
        onPress={main.onPress ?? wait}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { flexDirection: 'row', gap: 6, paddingVertical: space.sm } });
