import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Row, SecretCard, Text } from '../../../components/kit';
import { quoted } from '../../../services/words';
import { colors, fonts, radius } from '../../../theme';
import { SMALL_PRINT } from '../StoryLine';
import { GESTURE_TYPE, SMALL_TYPE, speechType, type Page } from './pages';
import type { Gesture, Note } from './script';

const Speech = memo(function Speech(props: { speech: string; size: number; live?: boolean }): ReactElement {
  return (
    <Text variant="speech" aria-live={props.live ? 'polite' : undefined} style={speechType(props.size)}>
      {quoted(props.speech)}
    </Text>
  );
});

/** Every answer has the same color and size, and is never spoken unasked: either would tell the table. */
const Signal = memo(function Signal({ icon, title, text }: Gesture): ReactElement {
  return (
    <Row role="status" aria-live="off" gap={10} style={styles.signal}>
      <Icon name={icon} size={34} color={colors.cream} />
      <View style={styles.fill}>
        <Text variant="title" {...SMALL_PRINT} color={colors.cream} style={styles.gesture}>
          {title}
        </Text>
        {text !== '' && (
          <Text {...SMALL_PRINT} style={styles.small}>
            {text}
          </Text>
        )}
      </View>
    </Row>
  );
});

const NoteLine = memo(function NoteLine({ text, outcome }: Note): ReactElement {
  return (
    <Text {...SMALL_PRINT} style={styles.small}>
      {text}
      {outcome !== null && (
        <Text variant="label" {...SMALL_PRINT}>
          {' '}
          {outcome}
        </Text>
      )}
    </Text>
  );
});

interface Props {
  page: Page;
  size: number;
  /** A screen reader says the speech as it comes. */
  live: boolean;
}

/** Each part keeps its place from step to step, so that a tap changes words and makes few views. */
export function PageText({ page, size, live }: Props): ReactElement {
  const { speech, gestures, notes, hint, later, closing } = page;
  return (
    <>
      {speech !== '' && <Speech speech={speech} size={size} live={live} />}
      {gestures.map(({ icon, title, text }, index) => (
        <Signal key={index} icon={icon} title={title} text={text} />
      ))}
      {notes.length > 0 && (
        <SecretCard compact style={styles.notes}>
          {notes.map(({ text, outcome }, index) => (
            <NoteLine key={index} text={text} outcome={outcome} />
          ))}
        </SecretCard>
      )}
      {hint !== '' && (
        <Text {...SMALL_PRINT} style={styles.small}>
          {hint}
        </Text>
      )}
      {later !== '' && (
        <Text {...SMALL_PRINT} style={styles.later}>
          {later}
        </Text>
      )}
      {closing !== '' && <Speech speech={closing} size={size} />}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  small: SMALL_TYPE,
  gesture: GESTURE_TYPE,
  later: { ...SMALL_TYPE, fontFamily: fonts.speech },
  notes: { paddingVertical: 6 },
  signal: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.cream,
    borderRadius: radius.md,
    backgroundColor: colors.secret,
  },
});
