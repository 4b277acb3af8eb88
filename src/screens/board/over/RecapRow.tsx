import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardStyle, Icon, Row, Text } from '../../../components/kit';
import type { LineView, RecapChapter } from '../../../engine';
import { forTable } from '../../../services/words';
import { colors, space } from '../../../theme';
import { lookOf } from '../phases';
import { StoryLine } from '../StoryLine';

export interface RecapLine {
  chapter: RecapChapter;
  line: LineView;
  place: number;
}

/** A night at a large table is several screens long, so the list takes it a line at a time. */
export function recapLines(chapters: readonly RecapChapter[]): RecapLine[] {
  return chapters.flatMap((chapter) => chapter.lines.map((line, place) => ({ chapter, line, place })));
}

/** One slice of its chapter's card. The card's ends are pushed out of sight, except at the chapter's own. */
export function RecapRow({ chapter: { title, phase, lines }, line, place }: RecapLine): ReactElement {
  const first = place === 0;
  const last = place === lines.length - 1;
  return (
    <View style={[styles.slice, first && styles.first, last && styles.last]}>
      <View style={[cardStyle, styles.card, first && styles.cardTop, last && styles.cardFoot]} />
      {first && (
        <Row gap={10}>
          <Icon name={lookOf(phase).icon} color={colors.cream} />
          <Text variant="eyebrow" role="heading" aria-level={3}>
            {forTable.words(title)}
          </Text>
        </Row>
      )}
      <StoryLine aloud line={line} />
    </View>
  );
}

const styles = StyleSheet.create({
  slice: { overflow: 'hidden', gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  first: { paddingTop: space.lg },
  last: { paddingBottom: space.lg + space.sm },
  card: { position: 'absolute', left: 0, right: 0, top: -space.huge, bottom: -space.huge },
  cardTop: { top: 0 },
  cardFoot: { bottom: space.sm },
});
