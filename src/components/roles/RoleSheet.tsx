import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TEAM_NAMES } from '../../data/catalog';
import { rulingsFor } from '../../data/rulings';
import type { Difficulty, Role } from '../../data/types';
import { roleScript } from '../../engine';
import { PRINTED_SETS } from '../../engine/catalog';
import { signed } from '../../engine/deck';
import type { RoleScript } from '../../engine/view/types';
import { colors, space, teamColors } from '../../theme';
import { Icon, ReadAloudCard, Row, SecretCard, Section, Sheet, Tag, Text } from '../kit';
import { RoleMedal } from './RoleIcon';
import { hideRole, useShownRole } from './shownRole';

const EFFORT: Record<Difficulty, string> = {
  easy: 'Easy to run',
  medium: 'Takes some care',
  hard: 'Hard to run',
};

/** Mounted once, at the root. */
export function RoleSheetHost(): ReactElement | null {
  const { role } = useShownRole();
  return role && <RoleSheet role={role} />;
}

function setsOf(role: Role): string {
  if (role.custom) return 'Custom role';
  return PRINTED_SETS.filter((set) => role.setIds.includes(set.id))
    .map((set) => set.name)
    .join(' · ');
}

function RoleSheet({ role }: { role: Role }): ReactElement {
  const script = roleScript(role);
  const rulings = rulingsFor(role.id);
  return (
    <Sheet title={role.name} subtitle={setsOf(role)} leading={<RoleMedal role={role} />} onClose={hideRole}>
      <Row wrap gap={6}>
        <Tag icon="flag-variant" label={TEAM_NAMES[role.team]} color={teamColors[role.team]} />
        <Tag icon="scale-balance" label={`Weight ${signed(role.weight)}`} />
        <Tag icon="speedometer" label={EFFORT[role.difficulty]} />
      </Row>
      <Text color={colors.text} style={styles.description}>
        {role.description}
      </Text>
      <Section title="When it wakes">
        <Point icon="weather-night" text={script.wakes} />
      </Section>
      {script.calls.map((call) => (
        <Call key={call.say ?? call.signal} {...call} />
      ))}
      {rulings.length > 0 && (
        <Section title="Our rulings" hint="Where the card leaves it open">
          {rulings.map((ruling) => (
            <Point key={ruling} icon="gavel" text={ruling} />
          ))}
        </Section>
      )}
    </Sheet>
  );
}

function Call({ say, signal }: RoleScript['calls'][number]): ReactElement | null {
  const hint = signal ? (
    <SecretCard compact>
      <Text>{signal}</Text>
    </SecretCard>
  ) : null;
  if (say === null) return hint;
  return (
    <ReadAloudCard words={say} compact>
      {hint}
    </ReadAloudCard>
  );
}

function Point({ icon, text }: { icon: string; text: string }): ReactElement {
  return (
    <Row style={styles.point}>
      <Icon name={icon} size={18} color={colors.muted} style={styles.bullet} />
      <Text style={styles.fill}>{text}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: space.xs, fontSize: 18, lineHeight: 25 },
  point: { alignItems: 'flex-start', paddingHorizontal: space.xs },
  bullet: { marginTop: 2 },
  fill: { flex: 1 },
});
