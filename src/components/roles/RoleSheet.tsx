import type { ReactElement, ReactNode } from 'react';
import { PixelRatio, StyleSheet } from 'react-native';
import { rulingsFor } from '../../data/rulings';
import type { Role } from '../../data/types';
import { roleScript, type RoleScript } from '../../engine';
import { PRINTED_SETS } from '../../engine/catalog';
import { signed } from '../../engine/deck';
import { cardName, roleDescription, t, words } from '../../services/words';
import { colors, space, teamColors } from '../../theme';
import { RoleCard } from '../cards';
import {
  Icon,
  newSheetSwitch,
  ReadAloudCard,
  Row,
  SecretCard,
  Section,
  Sheet,
  SheetSlot,
  Tag,
  Text,
} from '../kit';

/** A role's page of the guide, over whatever is on screen. */
export const rolePage = newSheetSwitch<Role>();

interface Props {
  role: Role;
  footer?: ReactNode;
  onClose: () => void;
}

const CARD_WIDTH = 124;

/** Mounted once, at the root. */
export function RoleSheetHost(): ReactElement {
  return <SheetSlot of={rolePage}>{(role) => <RoleSheet role={role} onClose={rolePage.close} />}</SheetSlot>;
}

function setsOf(role: Role): string {
  if (role.custom) return t('roleScreens.customRole');
  return PRINTED_SETS.filter((set) => role.setIds.includes(set.id))
    .map((set) => t(set.label))
    .join(' · ');
}

export function RoleSheet({ role, footer, onClose }: Props): ReactElement {
  const script = roleScript(role);
  const rulings = rulingsFor(role.id);
  return (
    <Sheet title={cardName(role)} subtitle={setsOf(role)} footer={footer} onClose={onClose}>
      <Row wrap gap={space.lg} style={styles.portrait}>
        <RoleCard aria-hidden role={role} width={CARD_WIDTH} />
        <Text color={colors.text} style={styles.description}>
          {roleDescription(role)}
        </Text>
      </Row>
      <Row wrap gap={6}>
        <Tag icon="flag-variant" label={t(`team.${role.team}`)} color={teamColors[role.team]} />
        <Tag icon="scale-balance" label={t('roleScreens.weightIs', { weight: signed(role.weight) })} />
        <Tag icon="speedometer" label={t(`roleScreens.effort.${role.difficulty}`)} />
      </Row>
      <Section title={t('roleScreens.whenItWakes')}>
        <Point icon="weather-night" text={words(script.wakes)} />
      </Section>
      {script.calls.map((call, at) => (
        <Call key={at} {...call} />
      ))}
      {rulings.length > 0 && (
        <Section title={t('roleScreens.rulings')} hint={t('roleScreens.rulingsHint')}>
          {rulings.map((ruling) => (
            <Point key={ruling} icon="gavel" text={t(ruling)} />
          ))}
        </Section>
      )}
    </Sheet>
  );
}

function Call({ say, signal }: RoleScript['calls'][number]): ReactElement | null {
  const hint = (
    <SecretCard compact>
      <Text>{words(signal)}</Text>
    </SecretCard>
  );
  if (say === null) return hint;
  return (
    <ReadAloudCard words={words(say)} compact>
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
  portrait: { justifyContent: 'center' },
  // With large text it goes under the card.
  description: {
    flex: 1,
    minWidth: 140 * Math.min(PixelRatio.getFontScale(), 2),
    fontSize: 17,
    lineHeight: 23,
  },
  point: { alignItems: 'flex-start', paddingHorizontal: space.xs },
  bullet: { marginTop: 2 },
  fill: { flex: 1 },
});
