import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Appear, Icon, IconButton, Row, Text } from '../../components/kit';
import { ClockPill } from '../../components/timer';
import { phaseTitle } from '../../engine';
import type { Phase } from '../../engine/game/record';
import { useSaving } from '../../services/storage/saveQueue';
import { t, words } from '../../services/words';
import { openSheet } from '../../stores/board';
import { colors, space } from '../../theme';
import { lookOf } from './phases';
import { SecretsButton } from './SecretsButton';
import { useShownBoard } from './useShownBoard';

interface Props {
  phase: Phase;
  round: number;
  alive: number;
  votes: number | undefined;
  /** Leaves the log to the menu. */
  narrow: boolean;
}

/** Its height never changes, or the seats would move. */
const PhaseBanner = memo(function PhaseBanner({ phase, round, alive, votes, narrow }: Props): ReactElement {
  const unsaved = useSaving((saving) => saving.unsaved);
  const { icon } = lookOf(phase);
  return (
    <Row gap={space.xs} style={styles.banner}>
      {!narrow && (
        <Appear key={phase} motion="turn" style={styles.emblem}>
          <Icon name={icon} size={30} color={colors.cream} />
        </Appear>
      )}
      <View style={styles.titles}>
        <Text
          variant="title"
          role="heading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.1}
          style={unsaved && styles.squeezed}
        >
          {words(phaseTitle(phase, round))}
        </Text>
        <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit maxFontSizeMultiplier={1.2}>
          {votes === undefined ? t('board.alive', { alive }) : t('board.aliveAndVotes', { alive, votes })}
        </Text>
        {unsaved && (
          <Row role="status" gap={space.xs}>
            <Icon name="content-save-alert" size={13} color={colors.red} />
            <Text variant="tiny" color={colors.red} maxFontSizeMultiplier={1.1}>
              {t('board.unsaved')}
            </Text>
          </Row>
        )}
      </View>
      <ClockPill />
      <SecretsButton />
      {!narrow && <LogButton />}
      <IconButton icon="dots-vertical" label={t('board.menu')} onPress={() => openSheet({ kind: 'menu' })} />
    </Row>
  );
});

export function Banner({ narrow }: Pick<Props, 'narrow'>): ReactElement {
  const { phase, round, alive, day } = useShownBoard();
  return (
    <PhaseBanner
      phase={phase}
      round={round}
      alive={alive}
      votes={day?.votesNeeded ?? undefined}
      narrow={narrow}
    />
  );
}

export function LogButton(): ReactElement {
  return <IconButton icon="script-text" label={t('board.log')} onPress={() => openSheet({ kind: 'log' })} />;
}

const styles = StyleSheet.create({
  banner: { height: 60, paddingTop: space.xs },
  emblem: { marginRight: space.xs },
  titles: { flex: 1 },
  squeezed: { fontSize: 19, lineHeight: 22 },
});
