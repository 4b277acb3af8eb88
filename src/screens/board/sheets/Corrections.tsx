import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pill, Row, textRoom } from '../../../components/kit';
import type { TileView } from '../../../engine/view/types';
import { hideSecrets, openSheet, type BoardSheet, type Ruling } from '../../../stores/board';
import { colors } from '../../../theme';

interface Offer {
  label: string;
  icon: string;
  color?: string;
  sheet: BoardSheet;
}

function forecastOf(ruling: Ruling): BoardSheet {
  return { kind: 'ruling', ruling };
}

/** These name roles, or forecast what a role sets off. */
function secretOffers({ seat, life }: TileView): Offer[] {
  const ofLife: Offer[] =
    life === 'alive'
      ? [
          {
            label: 'Gone home',
            icon: 'exit-run',
            sheet: forecastOf({ type: 'sendHome', seat, quietly: false }),
          },
          {
            label: 'Eliminate',
            icon: 'skull',
            color: colors.red,
            sheet: forecastOf({ type: 'eliminate', seat, quietly: false }),
          },
        ]
      : [
          {
            label: 'Revive',
            icon: 'heart-pulse',
            color: colors.green,
            sheet: forecastOf({ type: 'revive', seat }),
          },
        ];
  return [
    { label: 'Change role', icon: 'cards', sheet: { kind: 'changeRole', seat } },
    { label: 'Swap roles', icon: 'swap-horizontal', sheet: { kind: 'swapRoles', seat } },
    ...ofLife,
  ];
}

export function Corrections({ tile, veiled }: { tile: TileView; veiled: boolean }): ReactElement {
  const { seat } = tile;
  const offers: Offer[] = [
    { label: 'Rename', icon: 'pencil', sheet: { kind: 'rename', seat } },
    { label: 'Add a note', icon: 'note-plus', sheet: { kind: 'note', seat } },
    ...(veiled ? [] : secretOffers(tile)),
  ];
  return (
    <Row wrap>
      {offers.map(({ label, icon, color = colors.cream, sheet }) => (
        <Pill
          key={label}
          label={label}
          icon={icon}
          iconColor={color}
          onPress={() => openSheet(sheet)}
          style={styles.half}
        />
      ))}
      {veiled && (
        <Pill
          label="Show secrets for more"
          icon="eye-lock"
          iconColor={colors.cream}
          onPress={() => hideSecrets(false)}
          style={styles.half}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: textRoom(130), minWidth: '40%' } });
