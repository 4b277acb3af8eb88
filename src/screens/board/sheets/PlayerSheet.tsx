import { Fragment, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, Pill, Row, RowLabel, RowsCard, Section, Sheet, Text } from '../../../components/kit';
import { Face } from '../../../components/players/Face';
import { RoleRow } from '../../../components/roles';
import { TEAM_NAMES } from '../../../data/catalog';
import { playerView, storyOf } from '../../../engine';
import type { Badge } from '../../../engine/view/types';
import { closeSheet, closeSheets, useBoard } from '../../../stores/board';
import { useSettings } from '../../../stores/settings';
import { colors, space } from '../../../theme';
import { lookOf } from '../phases';
import { StoryLine, tintOf } from '../StoryLine';
import { isRing } from '../table/layout';
import { LIFE_NAMES } from '../table/tileLabel';
import { veilLog } from '../veil';
import { Corrections } from './Corrections';
import type { PlayerProps } from './types';

const LONGEST_STORY = 20;

export function PlayerSheet(props: PlayerProps): ReactElement {
  const { seat, name, photoId, life, team, badges } = props.tile;
  const running = props.board.phase !== 'over';
  const inRing = useSettings(({ boardLayout }) => isRing(boardLayout, props.board.tiles.length));

  function standHere(): void {
    useBoard.setState({ standingAt: seat });
    closeSheets();
  }

  return (
    <Sheet
      title={name}
      subtitle={[`Seat ${seat + 1}`, LIFE_NAMES[life], team && TEAM_NAMES[team]].filter(Boolean).join(' · ')}
      leading={<Face name={name} seat={seat} photoId={photoId} size={52} />}
      onClose={closeSheet}
    >
      <Marks badges={badges} />
      <Roles {...props} />
      {running && <Corrections tile={props.tile} veiled={props.board.veiled} />}
      {running && inRing && (
        <Pill label="I’m standing here" icon="map-marker" iconColor={colors.cream} onPress={standHere} />
      )}
      <Story {...props} />
    </Sheet>
  );
}

function Marks({ badges }: { badges: readonly Badge[] }): ReactElement | null {
  if (badges.length === 0) return null;
  return (
    <Card role="group" aria-label="Marks">
      {badges.map(({ kind, icon, team, label, explanation }) => (
        <Row key={kind} gap={space.md}>
          <Icon name={icon} size={24} color={tintOf(team)} />
          <RowLabel label={label} hint={explanation} style={styles.fill} />
        </Row>
      ))}
    </Card>
  );
}

function Roles({ game, tile: { seat, role } }: PlayerProps): ReactElement | null {
  if (!role) return null;
  const { dealtRole, gainedRoles } = playerView(game, seat);
  return (
    <RowsCard>
      <RoleRow role={role} showDescription />
      {dealtRole && <RoleRow role={dealtRole} note="The card that was dealt" />}
      {gainedRoles.map((gained) => (
        <RoleRow key={gained.id} role={gained} note="An ability gained in play" />
      ))}
    </RowsCard>
  );
}

function Story({ game, board: { veiled }, tile: { seat } }: PlayerProps): ReactElement | null {
  const story = useMemo(
    () => (veiled ? veilLog(game, storyOf(game, seat)) : storyOf(game, seat)),
    [game, seat, veiled],
  );
  if (story.length === 0) return null;
  const latest = story
    .slice(-LONGEST_STORY)
    .map((line) => ({ line, when: `${lookOf(line.phase).name} ${line.round}` }));
  return (
    <Section
      title="Story"
      hint={story.length > LONGEST_STORY ? 'Earlier events are in the game log.' : undefined}
    >
      <Card>
        {latest.map(({ line, when }, index) => (
          <Fragment key={line.seq}>
            {when !== latest[index - 1]?.when && <Text variant="caption">{when}</Text>}
            <StoryLine line={line} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
