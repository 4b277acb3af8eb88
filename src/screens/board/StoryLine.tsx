import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text } from '../../components/kit';
import type { Team } from '../../data/types';
import type { LineView } from '../../engine';
import { forTable, words } from '../../services/words';
import { colors, fonts, maxTextScale, teamColors } from '../../theme';

export function tintOf(team: Team | null): string {
  return team ? teamColors[team] : colors.cream;
}

/** Keeps the lesser lines of a step card from outgrowing its speech. */
export const SMALL_PRINT = { maxFontSizeMultiplier: maxTextScale.control };

interface Props {
  line: LineView;
  /** In the table's language. */
  aloud?: boolean;
}

export function StoryLine({ line, aloud }: Props): ReactElement {
  const say = aloud ? forTable.words : words;
  return (
    <Row gap={10} style={styles.row}>
      <Icon name={line.icon} color={tintOf(line.team)} />
      <Text style={styles.text}>
        {say(line.text)}
        {line.outcome ? <Text style={styles.outcome}> {say(line.outcome)}</Text> : null}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  text: { flexShrink: 1, minWidth: 0 },
  outcome: { fontFamily: fonts.strong, color: colors.text },
});
