import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoleCard } from '../../../components/cards';
import { Card, Icon, Row, RowLabel, RowsCard, Sheet, Text, textRoom } from '../../../components/kit';
import { Face } from '../../../components/players/Face';
import { rolePage, RoleRow } from '../../../components/roles';
import type { Badge } from '../../../engine';
import { playerName, roleDescription, roleName, t, words } from '../../../services/words';
import { closeSheet } from '../../../stores/board';
import { space } from '../../../theme';
import { tintOf } from '../StoryLine';
import { Corrections, TableActions } from './PlayerActions';
import { Story, Votes } from './PlayerHistory';
import type { PlayerProps } from './types';

const CARD_WIDTH = 120;

export function PlayerSheet(props: PlayerProps): ReactElement {
  const { seat, name, photoId, life, badges } = props.tile;
  return (
    <Sheet
      title={playerName(name)}
      subtitle={[t('board.seat', { seat }), t(`board.life.${life}`)].join(' · ')}
      leading={<Face name={name} seat={seat - 1} photoId={photoId} size={52} />}
      onClose={closeSheet}
    >
      <HeldCard {...props} />
      <OtherRoles {...props} />
      <Marks badges={badges} />
      {props.board.phase !== 'over' && <TableActions {...props} />}
      {props.board.viewer === 'moderator' && <Corrections {...props} />}
      <Votes {...props} />
      <Story {...props} />
    </Sheet>
  );
}

/** It takes the color of the side that they are on now. */
function HeldCard({ tile: { role, team } }: PlayerProps): ReactElement | null {
  if (!role || !team) return null;
  return (
    <Row wrap gap={space.lg}>
      <RoleCard
        role={role}
        width={CARD_WIDTH}
        tint={team === role.team ? undefined : team}
        aria-label={roleName(role)}
        {...rolePage.opening(role)}
      />
      <View style={styles.about}>
        <Text variant="strong" color={tintOf(team)}>
          {t('board.side', { team: t(`team.${team}`) })}
        </Text>
        <Text>{roleDescription(role)}</Text>
      </View>
    </Row>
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

function OtherRoles({ tile: { dealtRole, gainedRoles } }: PlayerProps): ReactElement | null {
  if (!dealtRole && gainedRoles.length === 0) return null;
  return (
    <RowsCard>
      {dealtRole && <RoleRow role={dealtRole} note={t('board.dealtCard')} />}
      {gainedRoles.map((gained) => (
        <RoleRow key={gained.id} role={gained} note={t('board.gainedAbility')} />
      ))}
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  about: { flexGrow: 1, flexShrink: 1, flexBasis: textRoom(150), gap: space.xs },
});
