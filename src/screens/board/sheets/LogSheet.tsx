import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, List, Pill, Row, Sheet, Tap, Text, useScreenfulFirst } from '../../../components/kit';
import { logFor, type LogEntry } from '../../../engine';
import { paragraph } from '../../../engine/messages';
import { t, words } from '../../../services/words';
import { closeSheet } from '../../../stores/board';
import { colors, space, TOUCH } from '../../../theme';
import { StoryLine } from '../StoryLine';
import { askToRewind, backLabel } from './rewinding';
import type { GameProps } from './types';

const ROW_HEIGHT = 56;
const SCREENFUL = 30;

/** The latest phase first, each still told in order. */
function latestFirst(log: readonly LogEntry[]): LogEntry[] {
  const phases: LogEntry[][] = [];
  for (const entry of log) {
    if (entry.heading) phases.push([]);
    phases.at(-1)?.push(entry);
  }
  return phases.reverse().flat();
}

export function LogSheet({ game, board: { viewer } }: GameProps): ReactElement {
  const entries = useMemo(() => latestFirst(logFor(game, viewer)), [game, viewer]);
  // The list works out a place for every row that it is given, in view or not.
  const listed = useScreenfulFirst(entries, SCREENFUL);
  return (
    <Sheet
      fill
      title={t('board.log')}
      subtitle={viewer === 'table' ? t('withheld.title') : t('board.tapToRewind')}
      onClose={closeSheet}
    >
      <List
        data={listed}
        keyExtractor={({ index }) => String(index)}
        getItemType={({ heading }) => (heading ? 'heading' : 'line')}
        renderItem={({ item }) => (item.heading ? <PhaseRow entry={item} /> : <EventRow entry={item} />)}
        estimatedItemSize={ROW_HEIGHT}
        ListFooterComponent={entries.length === 1 ? <Text>{t('board.emptyLog')}</Text> : null}
      />
    </Sheet>
  );
}

function PhaseRow({ entry }: { entry: LogEntry }): ReactElement {
  return (
    <Row wrap style={styles.phase}>
      <Icon name={entry.icon} color={colors.cream} />
      <Text variant="heading" role="heading" aria-level={3} style={styles.title}>
        {words(entry.text)}
      </Text>
      {entry.actionId !== null && <Pill label={backLabel(entry)} onPress={() => askToRewind(entry)} />}
    </Row>
  );
}

function EventRow({ entry }: { entry: LogEntry }): ReactElement {
  if (entry.actionId === null) {
    return (
      <View style={styles.event}>
        <View style={styles.fill}>
          <StoryLine line={entry} />
        </View>
      </View>
    );
  }
  const line = words(paragraph(entry.outcome ? [entry.text, entry.outcome] : [entry.text]));
  return (
    <Tap
      aria-label={entry.withdrawn ? t('corrections.withdrawnLine', { line }) : line}
      accessibilityHint={t('board.rewindHint')}
      onPress={() => askToRewind(entry)}
      style={styles.event}
    >
      <View style={styles.fill}>
        {entry.withdrawn ? (
          <Row gap={10}>
            <Icon name="cancel" color={colors.muted} />
            <Text color={colors.muted} style={styles.withdrawn}>
              {line}
            </Text>
          </Row>
        ) : (
          <StoryLine line={entry} />
        )}
      </View>
      <Icon name="history" size={18} color={colors.secretLine} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  phase: { paddingTop: space.md, paddingBottom: space.sm },
  withdrawn: { flex: 1, textDecorationLine: 'line-through' },
  title: { flexGrow: 1 },
  event: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
  },
});
