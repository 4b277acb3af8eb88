import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Pill, Row, textRoom } from '../../../components/kit';
import type { TileView } from '../../../engine/view/types';
import { t } from '../../../services/words';
import { hideSecrets, openSheet, type BoardSheet, type GameCorrection } from '../../../stores/board';
import { colors } from '../../../theme';

interface Offer {
  label: string;
  icon: string;
  color?: string;
  sheet: BoardSheet;
}

function forecastOf(correction: GameCorrection): BoardSheet {
  return { kind: 'correction', correction };
}

/** These name roles, or forecast what a role sets off. */
function secretOffers({ id: player, life }: TileView): Offer[] {
  const ofLife: Offer[] =
    life === 'alive'
      ? [
          {
            label: t('board.goneHome'),
            icon: 'exit-run',
            sheet: forecastOf({ type: 'sendHome', player, quietly: false }),
          },
          {
            label: t('board.eliminate'),
            icon: 'skull',
            color: colors.red,
            sheet: forecastOf({ type: 'eliminate', player, quietly: false }),
          },
        ]
      : [
          {
            label: t('board.revive'),
            icon: 'heart-pulse',
            color: colors.green,
            sheet: forecastOf({ type: 'revive', player }),
          },
        ];
  return [
    { label: t('board.changeRole'), icon: 'cards', sheet: { kind: 'changeRole', player } },
    { label: t('board.swapRoles'), icon: 'swap-horizontal', sheet: { kind: 'swapRoles', player } },
    ...ofLife,
  ];
}

export function Corrections({ tile, hidden }: { tile: TileView; hidden: boolean }): ReactElement {
  const player = tile.id;
  const offers: Offer[] = [
    { label: t('board.rename'), icon: 'pencil', sheet: { kind: 'rename', player } },
    { label: t('board.addNote'), icon: 'note-plus', sheet: { kind: 'note', player } },
    ...(hidden ? [] : secretOffers(tile)),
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
      {hidden && (
        <Pill
          label={t('board.showSecretsForMore')}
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
