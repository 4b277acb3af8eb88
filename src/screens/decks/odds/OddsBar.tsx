import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Tag, Text } from '../../../components/kit';
import type { Winner } from '../../../engine';
import { winShares, type SimulatedGame } from '../../../engine/bots';
import { t } from '../../../services/words';
import { GAMES_TO_JUDGE } from '../../../stores/simulations';
import { colors, maxTextScale, space, winnerColors } from '../../../theme';
import { wholePercents } from './percents';

const WINNERS = Object.keys(winnerColors) as Winner[];
const SIDES = ['werewolf', 'village'] as const;

/** Each side's color grows from its own end as games finish, until the two meet. */
export function OddsBar({ games }: { games: readonly SimulatedGame[] }): ReactElement {
  const shares = winShares(games);
  const filled = Math.min(1, games.length / GAMES_TO_JUDGE);
  const percents = wholePercents(shares);
  const percentOf = (winner: Winner): number => percents[winner] ?? 0;
  const labelOf = (winner: Winner): string => t(`odds.share.${winner}`, { percent: percentOf(winner) });
  const widthOf = (winner: Winner): number =>
    (shares[winner] ?? 0) * filled + (winner === 'nobody' ? 1 - filled : 0);
  const others = WINNERS.slice(1, -1).filter((winner) => percentOf(winner) > 0);
  return (
    <>
      <Row wrap style={styles.bar}>
        <View style={styles.parts}>
          {WINNERS.filter((winner) => widthOf(winner) > 0).map((winner) => (
            <View
              key={winner}
              style={{ flexGrow: 100 * widthOf(winner), backgroundColor: winnerColors[winner] }}
            />
          ))}
        </View>
        {SIDES.map((side) => (
          <Text key={side} variant="label" color={colors.ink} maxFontSizeMultiplier={maxTextScale.title}>
            {games.length > 0 ? labelOf(side) : t(`team.${side}`)}
          </Text>
        ))}
      </Row>
      {others.length > 0 && (
        <Row wrap gap={space.xs} style={styles.others}>
          {others.map((winner) => (
            <Tag key={winner} label={labelOf(winner)} color={winnerColors[winner]} />
          ))}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 30,
    rowGap: 0,
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: space.md,
    borderRadius: 15,
    overflow: 'hidden',
  },
  parts: { position: 'absolute', inset: 0, flexDirection: 'row' },
  others: { justifyContent: 'center' },
});
