import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pill, Row, Text, textRoom } from '../../../components/kit';
import { signed, suggestedTarget } from '../../../engine/deck';
import { t, words } from '../../../services/words';
import { useBuilder } from '../../../stores/builder';
import { usePastGames } from '../../../stores/pastGames';
import { colors, space } from '../../../theme';

/** Shows only while one side keeps winning the moderator's games, and the target is still 0. */
export function TargetSuggestion(): ReactElement | null {
  const games = usePastGames((history) => history.games);
  const isEven = useBuilder((builder) => builder.draft.targetBalance === 0);
  useEffect(() => void usePastGames.getState().refresh(), []);
  const suggestion = suggestedTarget(games?.map(({ winner }) => winner) ?? []);
  if (!suggestion || !isEven) return null;
  const { targetBalance, why } = suggestion;
  return (
    <Row wrap style={styles.row}>
      <Text variant="caption" color={colors.cream} style={[styles.why, { flexBasis: textRoom(150) }]}>
        {words(why)}
      </Text>
      <Pill
        label={t('decks.useTarget', { target: signed(targetBalance) })}
        onPress={() => useBuilder.getState().change({ targetBalance })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: space.sm }, why: { flexGrow: 1, flexShrink: 1 } });
