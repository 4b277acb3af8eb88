import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedText, OwnCard, ShownCard } from '../../../components/cards';
import { Icon, Row, Text } from '../../../components/kit';
import type { Size } from '../../../data/types';
import type { ShownFace, ShownPlayer } from '../../../engine';
import { forTable } from '../../../services/words';
import { colors, radius, space, tints } from '../../../theme';

const { t, words, roleName, playerName } = forTable;
const { ink } = tints.secret;

function PlayerLine({ name, seat, role, width, height }: ShownPlayer & Size): ReactElement {
  const mark = Math.round(Math.min(height * 0.72, width * 0.18));
  const room = width - mark - space.md;
  const line = { width: room, center: false };
  return (
    <Row gap={space.md} style={[{ height }, role && { width }]}>
      {role ? (
        <Icon name={role.icon} size={mark} color={ink} />
      ) : (
        <Text
          variant="title"
          center
          color={ink}
          allowFontScaling={false}
          style={[styles.seat, { width: mark, fontSize: mark * 0.5, lineHeight: mark - 2 }]}
        >
          {seat}
        </Text>
      )}
      <View>
        <FittedText {...line} bold height={height * (role ? 0.54 : 0.9)} largest={width * 0.22}>
          {playerName(name)}
        </FittedText>
        {role && (
          <FittedText {...line} height={height * 0.4} largest={width * 0.1} color={ink}>
            {roleName(role)}
          </FittedText>
        )}
      </View>
    </Row>
  );
}

function Players({
  icon,
  players,
  width,
  height,
}: { icon?: string; players: ShownPlayer[] } & Size): ReactElement {
  const emblem = icon ? Math.round(width * (players.length > 3 ? 0.32 : 0.5)) : 0;
  const line = {
    width,
    height: Math.floor(Math.min(height / 5, (height - emblem - space.md) / players.length)),
  };
  return (
    <>
      {icon && <Icon name={icon} size={emblem} color={ink} style={styles.emblem} />}
      <View>
        {players.map((player) => (
          <PlayerLine key={player.seat} {...player} {...line} />
        ))}
      </View>
      {players.length === 0 && (
        <FittedText {...line} bold largest={width * 0.2}>
          {t('show.nobody')}
        </FittedText>
      )}
    </>
  );
}

function Half({
  side,
  count,
  width,
}: {
  side: 'left' | 'right';
  count: number;
  width: number;
}): ReactElement {
  return (
    <View accessible style={[styles.half, { width }]}>
      <Icon name={`arrow-${side}-bold`} size={width * 0.6} color={ink} />
      <FittedText bold width={width * 0.86} height={width * 1.3} largest={width}>
        {String(count)}
      </FittedText>
      <FittedText width={width * 0.94} height={width * 0.5} largest={width * 0.18} color={ink}>
        {t(`show.${side}`)}
      </FittedText>
    </View>
  );
}

export function SignalCard({ face }: { face: ShownFace }): ReactElement {
  const around = { lead: words(face.lead), detail: face.detail && words(face.detail) };
  switch (face.kind) {
    case 'answer':
      return <ShownCard {...around} icon={face.icon} title={words(face.title)} />;
    case 'own':
      return <OwnCard {...around} name={face.name} role={face.role} team={face.team} />;
    case 'players':
      return (
        <ShownCard {...around}>
          {(room) => <Players icon={face.icon} players={face.players} {...room} />}
        </ShownCard>
      );
    case 'numbers':
      return (
        <ShownCard {...around}>
          {({ width }) => (
            <Row gap={0}>
              <Half side="left" count={face.left} width={width / 2} />
              <Half side="right" count={face.right} width={width / 2} />
            </Row>
          )}
        </ShownCard>
      );
  }
}

const styles = StyleSheet.create({
  emblem: { marginBottom: space.md },
  seat: { borderWidth: 1, borderColor: colors.rimBright, borderRadius: radius.round },
  half: { alignItems: 'center' },
});
