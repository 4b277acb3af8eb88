import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type Role as AriaRole } from 'react-native';
import { VILLAGER_ID } from '../../data/catalog';
import type { Role } from '../../data/types';
import { signed } from '../../engine/deck';
import { roleName, t } from '../../services/words';
import { chosenRim, colors, fonts, type TintName } from '../../theme';
import { Icon } from '../kit';
import { isOrnate } from './measures';
import { PlayingCard, type PlayingCardProps } from './PlayingCard';

interface Props extends Omit<PlayingCardProps, 'icon' | 'tint' | 'role'> {
  role: Role;
  /** Its team's, unless given. A card that a player is shown takes `secret`. */
  tint?: TintName;
  showWeight?: boolean;
  /** More than one is a stack. */
  count?: number;
  pinned?: boolean;
  chosen?: boolean;
  /** What it is to a screen reader, if not a button. */
  ariaRole?: AriaRole;
}

export function roleTint({ id, team }: Pick<Role, 'id' | 'team'>): TintName {
  return id === VILLAGER_ID ? 'plain' : team;
}

/** A role, at any size. `title` puts a player's name in place of the role's. */
export const RoleCard = memo(function RoleCard(props: Props): ReactElement {
  const {
    role,
    tint = roleTint(role),
    title = roleName(role),
    showWeight,
    count = 1,
    pinned,
    chosen,
    ariaRole,
    style,
    children,
    ...card
  } = props;
  // Inside a large card's frame.
  const inset = isOrnate(card.width) && { margin: card.width * 0.1 };
  return (
    <PlayingCard
      {...card}
      role={ariaRole ?? (card.onPress && 'button')}
      icon={role.icon}
      tint={tint}
      title={title}
      style={[count > 1 && styles.stack, chosen && chosenRim, style]}
    >
      {showWeight && (
        <Text allowFontScaling={false} style={[styles.weight, inset]}>
          {signed(role.weight)}
        </Text>
      )}
      {count > 1 && (
        <Text allowFontScaling={false} style={[styles.count, inset]}>
          {t('art.copies', { count })}
        </Text>
      )}
      {pinned && <Icon name="pin" size={13} color={colors.ink} style={styles.pin} />}
      {children}
    </PlayingCard>
  );
});

const mark = {
  position: 'absolute',
  top: 4,
  fontFamily: fonts.strong,
  fontSize: 12,
  lineHeight: 17,
} as const;
const badge = { borderRadius: 10, overflow: 'hidden', textAlign: 'center' } as const;

const styles = StyleSheet.create({
  // The card beneath is two shadows: its face, and its rim.
  stack: { boxShadow: `4px 4px 0 -1px ${colors.well}, 4px 4px 0 0 ${colors.brass}` },
  weight: { ...mark, left: 7, color: colors.soft },
  count: {
    ...mark,
    ...badge,
    right: 4,
    paddingHorizontal: 5,
    fontFamily: fonts.heavy,
    color: colors.ink,
    backgroundColor: colors.cream,
  },
  pin: { ...badge, position: 'absolute', top: -8, width: 20, lineHeight: 20, backgroundColor: colors.orange },
});
