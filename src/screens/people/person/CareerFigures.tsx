import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP, RoleCard } from '../../../components/cards';
import {
  Card,
  Icon,
  Row,
  Section,
  ShareBar,
  Text,
  useScreenfulFirst,
  useSize,
} from '../../../components/kit';
import { readableSpread, rolePage } from '../../../components/roles';
import { EMBLEMS } from '../../../data/emblems';
import type { Career } from '../../../engine/people';
import { t } from '../../../services/words';
import { useRoleIndex } from '../../../stores/customRoles';
import { colors, maxTextScale, space, teamColors } from '../../../theme';

function Figure({ icon, label, count }: { icon: string; label: string; count: number }): ReactElement {
  return (
    <Card accessible role="img" aria-label={t('people.figure', { label, count })} style={styles.figure}>
      <Icon name={icon} size={24} color={colors.cream} />
      <Text variant="title" maxFontSizeMultiplier={maxTextScale.title}>
        {count}
      </Text>
      <Text variant="caption" center maxFontSizeMultiplier={maxTextScale.control}>
        {label}
      </Text>
    </Card>
  );
}

function Side({ team, wins, games }: Career['sides'][number]): ReactElement {
  const name = t(`team.${team}`);
  return (
    <View
      accessible
      role="img"
      aria-label={t('people.side', { team: name, wins, games })}
      style={styles.side}
    >
      <Text variant="strong" color={teamColors[team]}>
        {name}
      </Text>
      <Text variant="caption">{t('people.share', { wins, games })}</Text>
      <ShareBar share={wins / games} color={teamColors[team]} style={styles.bar} />
    </View>
  );
}

function RolesHeld({ roles }: Pick<Career, 'roles'>): ReactElement {
  const index = useRoleIndex();
  const [size, measured] = useSize();
  const shown = useScreenfulFirst(roles, 12);
  return (
    <View {...measured} style={styles.spread}>
      {shown.map(({ roleId, count }, place) => {
        const role = index.get(roleId);
        return (
          size &&
          role && (
            <RoleCard
              key={place}
              role={role}
              count={count}
              width={readableSpread(size.width).width}
              aria-label={t('people.roleHeld', { role, count })}
              {...rolePage.opening(role)}
            />
          )
        );
      })}
    </View>
  );
}

export function CareerFigures({
  career: { games, wins, firstDeaths, sides, roles },
}: {
  career: Career;
}): ReactElement {
  return (
    <>
      <Row style={styles.figures}>
        <Figure icon={EMBLEMS.cards} label={t('people.games')} count={games} />
        <Figure icon={EMBLEMS.trophy} label={t('people.wins')} count={wins} />
        <Figure icon={EMBLEMS.grave} label={t('people.firstToDie')} count={firstDeaths} />
      </Row>
      {games === 0 ? (
        <Text center>{t('people.noResultsDetail')}</Text>
      ) : (
        <>
          <Section title={t('people.winsBySide')}>
            <Card style={styles.sides}>
              {sides.map((side) => (
                <Side key={side.team} {...side} />
              ))}
            </Card>
          </Section>
          <Section title={t('people.rolesHeld')}>
            <RolesHeld roles={roles} />
          </Section>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'stretch' },
  figure: { flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: space.xs, paddingVertical: 10 },
  sides: { gap: space.md },
  side: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  bar: { width: '100%' },
  spread: { flexDirection: 'row', flexWrap: 'wrap', gap: CARD_GAP },
});
