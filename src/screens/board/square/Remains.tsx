// Who is gone, and which cards are left.
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FittedText, roleTint } from '../../../components/cards';
import { Icon, Row, Section, Text, useScreenfulFirst } from '../../../components/kit';
import { EMBLEMS } from '../../../data/emblems';
import type { CardCount } from '../../../data/types';
import { accountsForTheLiving, phaseTitle, type BoardView, type Grave } from '../../../engine';
import { forTable } from '../../../services/words';
import { colors, goldRim, maxTextScale, radius, shaded, space, tints } from '../../../theme';

const { t, words, roleName, playerName } = forTable;

const MOST_IN_A_ROW = 4;
/** With more graves and kinds of card than this, the cards' names are set smaller. */
const FEW = 10;
/** More kinds of card than this leave room above them for only one row of graves. */
const MANY_ROLES = 12;
const ROLES_IN_VIEW = 24;

function epitaphOf({ role, team, life, phase, round }: Grave): string {
  if (role) return roleName(role);
  if (team) return t(`team.${team}`);
  return life === 'left' ? t('square.goneHome') : words(phaseTitle(phase, round));
}

function Stone({ grave, width }: { grave: Grave; width: number }): ReactElement {
  const { name, role, team } = grave;
  const { ink } = tints[role ? roleTint(role) : (team ?? 'dead')];
  const height = Math.min(Math.round(width * 0.9), 150);
  const line = { width: width - space.md, largest: height };
  return (
    <View accessible style={[styles.stone, { width, height }]}>
      <Icon name={role?.icon ?? EMBLEMS.grave} size={Math.round(height * 0.32)} color={ink} />
      <FittedText {...line} bold height={height * 0.32}>
        {playerName(name)}
      </FittedText>
      <FittedText {...line} height={height * 0.21} color={ink}>
        {epitaphOf(grave)}
      </FittedText>
    </View>
  );
}

interface GravesProps {
  title: string;
  graves: readonly Grave[];
  /** The width of each. */
  stone: number;
}

function Graves({ title, graves, stone }: GravesProps): ReactElement | null {
  if (graves.length === 0) return null;
  return (
    <Section title={title}>
      <Row wrap role="group" aria-label={title}>
        {graves.map((grave) => (
          <Stone key={grave.id} grave={grave} width={stone} />
        ))}
      </Row>
    </Section>
  );
}

function RolesInPlay({ board }: { board: BoardView }): ReactElement | null {
  const isHarmless = ({ role }: CardCount): number => Number(role.team === 'village');
  const roles = useScreenfulFirst(
    [...board.rolesInPlay].sort((a, b) => isHarmless(a) - isHarmless(b)),
    ROLES_IN_VIEW,
  );
  if (roles.length === 0) return null;
  const title = t(accountsForTheLiving(board) ? 'square.stillAmongYou' : 'square.notYetSeen');
  const few = board.rolesInPlay.length + board.graveyard.length <= FEW;
  return (
    <Section title={title}>
      <Row wrap gap={6} role="group" aria-label={title}>
        {roles.map(({ role, count }) => (
          <View key={role.id} style={styles.role}>
            <Icon name={role.icon} size={few ? 26 : 20} color={tints[roleTint(role)].ink} />
            <Text
              variant={few ? 'heading' : 'strong'}
              maxFontSizeMultiplier={maxTextScale.title}
              style={styles.roleName}
            >
              {count > 1 ? t('square.copies', { role, count }) : roleName(role)}
            </Text>
          </View>
        ))}
      </Row>
    </Section>
  );
}

export function Remains({ board, width }: { board: BoardView; width: number }): ReactElement {
  const columns = board.graveyard.length < MOST_IN_A_ROW ? MOST_IN_A_ROW - 1 : MOST_IN_A_ROW;
  const stone = Math.floor((width + space.sm) / columns - space.sm);
  // Any more would push the roles out of sight, so they go below them.
  const newest = columns * (board.rolesInPlay.length > MANY_ROLES ? 1 : 2);
  const graves = useScreenfulFirst([...board.graveyard].reverse(), newest);
  return (
    <>
      <Graves title={t('square.graveyard')} graves={graves.slice(0, newest)} stone={stone} />
      <RolesInPlay board={board} />
      <Graves title={t('square.olderGraves')} graves={graves.slice(newest)} stone={stone} />
    </>
  );
}

const styles = StyleSheet.create({
  stone: {
    ...shaded(tints.dead),
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.sm,
    borderTopLeftRadius: space.huge,
    borderTopRightRadius: space.huge,
  },
  role: {
    ...goldRim,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.xl,
    backgroundColor: colors.well,
  },
  roleName: { flexShrink: 1 },
});
