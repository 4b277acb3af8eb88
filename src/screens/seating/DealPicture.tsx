import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardBack, RoleCard } from '../../components/cards';
import { Icon } from '../../components/kit';
import { BUNDLED_ROLES, roleOf, SEER_ID, VILLAGER_ID, WEREWOLF_ID } from '../../data/catalog';
import type { DealMode } from '../../engine';
import { colors, radius, tints } from '../../theme';
import { DEALS } from './deals';

const CARD = 46;
const VILLAGER = roleOf(BUNDLED_ROLES, VILLAGER_ID);
const SEER = roleOf(BUNDLED_ROLES, SEER_ID);
const WEREWOLF = roleOf(BUNDLED_ROLES, WEREWOLF_ID);

function Parts({ mode }: { mode: DealMode }): ReactElement {
  const { icon, tint } = DEALS[mode];
  switch (mode) {
    case 'quick':
      return (
        <>
          <RoleCard role={VILLAGER} width={CARD} style={styles.left} />
          <RoleCard role={SEER} width={CARD} style={styles.right} />
          <RoleCard role={WEREWOLF} width={CARD} />
        </>
      );
    case 'noCards':
      return (
        <View style={styles.phone}>
          <RoleCard role={SEER} tint="secret" width={38} />
        </View>
      );
    case 'scan':
      return (
        <>
          <Icon name="crop-free" size={104} color={tints[tint].ink} style={styles.frame} />
          <CardBack width={40} style={styles.tilted} />
        </>
      );
    case 'rollCall':
      return (
        <>
          <CardBack width={CARD} style={styles.left} />
          <Icon name={icon} size={66} color={tints[tint].ink} style={styles.hand} />
        </>
      );
  }
}

/** A way to deal, drawn with the app's own cards. */
export function DealPicture({ mode }: { mode: DealMode }): ReactElement {
  return (
    <View aria-hidden style={styles.picture}>
      <Parts mode={mode} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: 108, height: 84, alignItems: 'center', justifyContent: 'center' },
  left: { position: 'absolute', left: 6, top: 15, transform: [{ rotate: '-14deg' }] },
  right: { position: 'absolute', right: 6, top: 15, transform: [{ rotate: '14deg' }] },
  tilted: { transform: [{ rotate: '8deg' }] },
  frame: { position: 'absolute' },
  hand: { alignSelf: 'flex-end' },
  phone: {
    width: 52,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2.5,
    borderColor: colors.soft,
    borderRadius: radius.md,
    backgroundColor: colors.abyss,
    boxShadow: `0 0 18px ${colors.rimBright}`,
    transform: [{ rotate: '-8deg' }],
  },
});
