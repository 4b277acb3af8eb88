import { memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';
import { IconButton, Row, Text, textRoom } from '../../components/kit';
import { ClockPill } from '../../components/timer';
import { phaseTitle, type BoardView } from '../../engine';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useSaving } from '../../services/storage/saveQueue';
import { t, words } from '../../services/words';
import { useBoard } from '../../stores/board';
import { colors, fitText, fonts, GUTTER, tints, TOUCH } from '../../theme';
import { readGameTab } from '../games/savedGames';
import { opening } from './handlers';
import { SecretsButton } from './SecretsButton';
import { useShownBoard } from './useShownBoard';

/** It never changes, or the seats would move. */
export const BANNER_HEIGHT = 52;
const BUTTONS = 3 * TOUCH + 68;
const DOT = ' · ';

/** The killers, then the rest. Null while any card is unknown. */
function sidesOf({ tiles }: BoardView): [killers: string, others: string] | null {
  const living = tiles.filter(({ life }) => life === 'alive');
  if (living.some(({ role }) => role === null)) return null;
  const wolves = living.filter(({ wolf }) => wolf).length;
  const vampires = wolves > 0 ? 0 : living.filter(({ team }) => team === 'vampire').length;
  return [
    vampires > 0 ? t('board.vampires', { count: vampires }) : t('board.wolves', { count: wolves }),
    t('board.others', { count: living.length - wolves - vampires }),
  ];
}

function headcount({ alive, day }: BoardView): string {
  const votes = day?.votesNeeded;
  return votes ? t('board.aliveAndVotes', { alive, votes }) : t('board.alive', { alive });
}

interface TitleProps {
  title: string;
  /** In red, before the rest. */
  warning: string | null;
  count: string;
  width: number;
}

const Titles = memo(function Titles({ title, warning, count, width }: TitleProps): ReactElement {
  const sized = (text: string, largest: number): { fontSize: number } => ({
    fontSize: fitText(text, { width, lines: 1, largest, smallest: 9 }).fontSize,
  });
  const small = sized(warning ? warning + DOT + count : count, Math.min(15, Math.round(textRoom(13))));
  return (
    <View style={styles.titles}>
      <Text
        variant="title"
        role="heading"
        numberOfLines={1}
        allowFontScaling={false}
        style={sized(title, 26)}
      >
        {title}
      </Text>
      <Text variant="caption" color={colors.soft} numberOfLines={1} allowFontScaling={false} style={small}>
        {warning && (
          <NativeText allowFontScaling={false} style={[styles.warning, small]}>
            {warning}
          </NativeText>
        )}
        {warning && DOT}
        <NativeText allowFontScaling={false} style={small}>
          {count}
        </NativeText>
      </Text>
    </View>
  );
});

function Standing({ width }: { width: number }): ReactElement {
  const board = useShownBoard();
  const peeking = useBoard((state) => state.peeking);
  const unsaved = useSaving((saving) => saving.unsaved);
  const sides = !unsaved && (board.eyesClosed || peeking) ? sidesOf(board) : null;
  const [warning, count] = sides ?? [unsaved ? t('board.unsaved') : null, headcount(board)];
  return <Titles title={words(phaseTitle(board.phase, board.round))} {...{ warning, count, width }} />;
}

/** On a narrow phone its outer buttons move into the gutters. */
export function Banner({ width, narrow }: { width: number; narrow: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const gap = narrow ? 2 : 6;
  return (
    <Row gap={gap} style={[styles.banner, narrow && styles.wide]}>
      <IconButton
        bare={narrow}
        color={colors.text}
        icon="chevron-left"
        label={t('common.back')}
        prepare={() => void readGameTab()}
        onPress={() => navigation.popTo('GameHome')}
      />
      <Standing width={width + (narrow ? 2 * GUTTER : 0) - BUTTONS - 4 * gap} />
      <ClockPill {...opening({ kind: 'clock' })} />
      <SecretsButton />
      <IconButton
        bare={narrow}
        color={colors.text}
        icon="dots-vertical"
        label={t('board.menu')}
        {...opening({ kind: 'menu' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { height: BANNER_HEIGHT, paddingTop: 4 },
  wide: { marginHorizontal: -GUTTER },
  titles: { flex: 1 },
  warning: { fontFamily: fonts.strong, color: tints.werewolf.ink },
});
