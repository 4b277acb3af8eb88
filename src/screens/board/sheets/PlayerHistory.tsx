import { Fragment, useMemo, type ReactElement } from 'react';
import { Card, Section, Text, useScreenfulFirst } from '../../../components/kit';
import { EMBLEMS } from '../../../data/emblems';
import { phaseTitle, playerOf, storyFor, votingRecord, type PlayerId } from '../../../engine';
import { phrase } from '../../../engine/messages';
import { t, words } from '../../../services/words';
import { StoryLine } from '../StoryLine';
import type { PlayerProps } from './types';

const LONGEST_STORY = 20;
/** Under the card and the buttons. */
const LINES_IN_VIEW = 8;

const VOTE_ICONS = { votedAgainst: EMBLEMS.hand, votesFrom: EMBLEMS.accused };

export function Votes({ game, board: { viewer }, tile: { id } }: PlayerProps): ReactElement | null {
  const days = useMemo(() => votingRecord(game, viewer, id), [game, viewer, id]);
  if (days.length === 0) return null;

  function line(kind: keyof typeof VOTE_ICONS, players: readonly PlayerId[]): ReactElement | null {
    if (players.length === 0) return null;
    const text = phrase(`corrections.${kind}`, {
      names: players.map((player) => playerOf(game, player).name),
    });
    return <StoryLine line={{ icon: VOTE_ICONS[kind], team: null, text, outcome: null }} />;
  }

  return (
    <Section title={t('corrections.votes')}>
      <Card>
        {days.map(({ round, votedAgainst, votesFrom }) => (
          <Fragment key={round}>
            <Text variant="caption">{words(phaseTitle('day', round))}</Text>
            {line('votedAgainst', votedAgainst)}
            {line('votesFrom', votesFrom)}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

export function Story({ game, board: { viewer }, tile: { id } }: PlayerProps): ReactElement | null {
  const story = useMemo(() => storyFor(game, viewer, id), [game, viewer, id]);
  const latest = useScreenfulFirst(story.slice(-LONGEST_STORY), LINES_IN_VIEW).map((line) => ({
    line,
    when: words(phaseTitle(line.phase, line.round)),
  }));
  if (story.length === 0) return null;
  return (
    <Section
      title={t('board.story')}
      hint={story.length > LONGEST_STORY ? t('board.earlierInLog') : undefined}
    >
      <Card>
        {latest.map(({ line, when }, index) => (
          <Fragment key={line.index}>
            {when !== latest[index - 1]?.when && <Text variant="caption">{when}</Text>}
            <StoryLine line={line} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
