import { Fragment, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, Icon, Pill, Row, RowLabel, RowsCard, Section, Sheet, Text } from '../../../components/kit';
import { Face } from '../../../components/players/Face';
import { RoleRow } from '../../../components/roles';
import { phaseTitle, storyFor } from '../../../engine';
import type { Badge } from '../../../engine/view/types';
import { t, words } from '../../../services/words';
import { closeSheet, closeSheets, useBoard } from '../../../stores/board';
import { useSettings } from '../../../stores/settings';
import { colors, space } from '../../../theme';
import { OwnCardButton } from '../show/ShowCardButton';
import { StoryLine, tintOf } from '../StoryLine';
import { isRing } from '../table/layout';
import { Corrections } from './Corrections';
import type { PlayerProps } from './types';

const LONGEST_STORY = 20;

export function PlayerSheet(props: PlayerProps): ReactElement {
  const { seat, name, photoId, life, team, badges } = props.tile;
  const running = props.board.phase !== 'over';
  const inRing = useSettings(({ boardLayout }) => isRing(boardLayout, props.board.tiles.length));

  function standHere(): void {
    useBoard.setState({ standingAt: seat - 1 });
    closeSheets();
  }

  return (
    <Sheet
      title={name}
      subtitle={[t('board.seat', { seat }), t(`board.life.${life}`), team && t(`team.${team}`)]
        .filter(Boolean)
        .join(' · ')}
      leading={<Face name={name} seat={seat - 1} photoId={photoId} size={52} />}
      onClose={closeSheet}
    >
      <Marks badges={badges} />
      <Roles {...props} />
      {running && <OwnCardButton game={props.game} player={props.tile.id} />}
      {running && <Corrections tile={props.tile} hidden={props.board.viewer === 'table'} />}
      {running && inRing && (
        <Pill label={t('board.standHere')} icon="map-marker" iconColor={colors.cream} onPress={standHere} />
      )}
      <Story {...props} />
    </Sheet>
  );
}

function Marks({ badges }: { badges: readonly Badge[] }): ReactElement | null {
  if (badges.length === 0) return null;
  return (
    <Card role="group" aria-label={t('board.marks')}>
      {badges.map(({ kind, icon, team, label, explanation }) => (
        <Row key={kind} gap={space.md}>
          <Icon name={icon} size={24} color={tintOf(team)} />
          <RowLabel label={words(label)} hint={words(explanation)} style={styles.fill} />
        </Row>
      ))}
    </Card>
  );
}

function Roles({ tile: { role, dealtRole, gainedRoles } }: PlayerProps): ReactElement | null {
  if (!role) return null;
  return (
    <RowsCard>
      <RoleRow role={role} showDescription />
      {dealtRole && <RoleRow role={dealtRole} note={t('board.dealtCard')} />}
      {gainedRoles.map((gained) => (
        <RoleRow key={gained.id} role={gained} note={t('board.gainedAbility')} />
      ))}
    </RowsCard>
  );
}

function Story({ game, board: { viewer }, tile: { id } }: PlayerProps): ReactElement | null {
  const story = useMemo(() => storyFor(game, viewer, id), [game, viewer, id]);
  if (story.length === 0) return null;
  const latest = story
    .slice(-LONGEST_STORY)
    .map((line) => ({ line, when: words(phaseTitle(line.phase, line.round)) }));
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

const styles = StyleSheet.create({ fill: { flex: 1 } });
