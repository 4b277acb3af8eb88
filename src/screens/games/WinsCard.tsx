import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Row, Text } from '../../components/kit';
import type { Winner } from '../../engine';
import { t } from '../../services/words';
import { usePastGames } from '../../stores/pastGames';
import { radius, space } from '../../theme';
import { WINNERS } from './winners';

const ALWAYS_SHOWN: readonly Winner[] = ['village', 'werewolf'];

export function WinsCard(): ReactElement | null {
  const wins = usePastGames((store) => store.wins);
  const teams = (Object.keys(WINNERS) as Winner[])
    .map((winner) => ({
      winner,
      count: wins[winner] ?? 0,
      ...WINNERS[winner],
      label: t(WINNERS[winner].name),
    }))
    .filter(({ winner, count }) => count > 0 || ALWAYS_SHOWN.includes(winner));
  const winning = teams.filter(({ count }) => count > 0);
  if (winning.length === 0) return null;

  return (
    <Card role="group" aria-label={t('games.wins')} style={styles.card}>
      <Row wrap>
        {teams.map(({ label, icon, color, count }) => (
          <View
            key={label}
            accessible
            role="img"
            aria-label={t('games.winsOf', { team: label, count })}
            style={styles.team}
          >
            <Row gap={6}>
              <Icon name={icon} color={color} />
              <Text variant="title">{count}</Text>
            </Row>
            <Text variant="caption">{label}</Text>
          </View>
        ))}
      </Row>
      <Row gap={2} style={styles.bar}>
        {winning.map(({ label, color, count }) => (
          <View key={label} style={[styles.share, { flex: count, backgroundColor: color }]} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  team: { flexGrow: 1, minWidth: '28%', alignItems: 'center' },
  bar: { borderRadius: radius.round, overflow: 'hidden' },
  share: { height: 8, minWidth: 4 },
});
