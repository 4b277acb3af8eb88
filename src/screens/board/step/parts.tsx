// The pieces that a step's script is made of, by night and by day.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, SecretCard, Text } from '../../../components/kit';
import type { Phrase } from '../../../engine/messages/phrase';
import type { BoardView, GestureView, LineView } from '../../../engine/view/types';
import { t, words } from '../../../services/words';
import { colors, fonts, radius, space } from '../../../theme';
import { LineText, SMALL_PRINT } from '../StoryLine';

/** A speech longer than this is set small, wherever it is. */
export const LONG_SPEECH = 130;

export function Speech({ words: speech, compact }: { words: string; compact: boolean }): ReactElement | null {
  if (speech === '') return null;
  return (
    <Text variant="speech" style={(compact || speech.length > LONG_SPEECH) && styles.smallSpeech}>
      {t('board.quoted', { speech })}
    </Text>
  );
}

/** Words whose turn has not come yet. */
export function LaterSpeech({ line }: { line: Phrase | null }): ReactElement | null {
  if (!line) return null;
  return (
    <Text variant="caption" {...SMALL_PRINT}>
      {t('board.then')}{' '}
      <Text {...SMALL_PRINT} style={styles.later}>
        {t('board.quoted', { speech: line })}
      </Text>
    </Text>
  );
}

export function PrivateNotes({
  lines,
  viewer,
}: {
  lines: readonly LineView[];
  viewer: BoardView['viewer'];
}): ReactElement | null {
  if (viewer === 'table') {
    return (
      <Text variant="caption" {...SMALL_PRINT}>
        {lines[0] ? words(lines[0].text) : t('board.peek')}
      </Text>
    );
  }
  if (lines.length === 0) return null;
  return (
    <SecretCard compact style={styles.notes}>
      {lines.map((line, index) => (
        <LineText key={index} small line={line} />
      ))}
    </SecretCard>
  );
}

/** Every answer has the same color and size, and is never spoken unasked: either would tell the table. */
export function Signals({ signals }: { signals: readonly GestureView[] }): ReactElement[] {
  return signals.map(({ icon, gesture, meaning }, index) => (
    <Row key={index} role="status" aria-live="off" gap={space.md} style={styles.signal}>
      <Icon name={icon} size={38} color={colors.cream} />
      <View style={styles.fill}>
        <Text variant="title" {...SMALL_PRINT} color={colors.cream} style={styles.gesture}>
          {words(gesture)}
        </Text>
        <Text variant="label" {...SMALL_PRINT} color={colors.soft}>
          {words(meaning)}
        </Text>
      </View>
      <Icon name="lock" size={16} color={colors.soft} />
    </Row>
  ));
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  smallSpeech: { fontSize: 18, lineHeight: 22 },
  later: { fontFamily: fonts.speech, fontSize: 15, lineHeight: 19 },
  notes: { paddingVertical: 6 },
  signal: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.cream,
    borderRadius: radius.md,
    backgroundColor: colors.secret,
  },
  gesture: { fontSize: 23, lineHeight: 27 },
});
