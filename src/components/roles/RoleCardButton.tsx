import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Role } from '../../data/types';
import { signed } from '../../engine/deck';
import { t } from '../../services/words';
import { colors } from '../../theme';
import { cardShape, RoleCard } from '../cards';
import { Tap, type PressHandlers } from '../kit';
import { cardLabel } from './roleLabels';

interface Props extends PressHandlers {
  role: Role;
  width: number;
  count?: number;
  pinned?: boolean;
}

/** A card with its weight. The target lies over it, so that voice control knows it by the role's name alone. */
export function RoleCardButton({ onPress, prepare, ...face }: Props): ReactElement {
  const { role, width, count = 1, pinned } = face;
  const card = cardLabel(role, count);
  return (
    <View>
      <RoleCard aria-hidden showWeight {...face} />
      <Tap
        aria-label={pinned ? t('decks.pinnedCard', { card }) : card}
        accessibilityHint={t('roleScreens.weightIs', { weight: signed(role.weight) })}
        prepare={prepare}
        onPress={onPress}
        style={[StyleSheet.absoluteFill, { borderRadius: cardShape(width).borderRadius }]}
        pressedStyle={styles.pressed}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pressed: { backgroundColor: colors.orangeWash } });
